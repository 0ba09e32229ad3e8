import { parentPort } from 'node:worker_threads';
import type { ArtStyle } from '@surf/core/art';
import type { LetteringText } from '@surf/core/studio';
import type { Picture } from './raster/colour.ts';
import { readScene } from './scene/scene.ts';
import { duotone } from './styles/duotone.ts';
import { midCentury } from './styles/mid-century.ts';
import { minimal } from './styles/minimal.ts';
import { pastel } from './styles/pastel.ts';
import type { Artwork, Style } from './styles/style.ts';
import { ukiyoE } from './styles/ukiyo-e.ts';

export interface Commission {
  frame: Picture;
  /** The frame at the size of a scene. */
  study: Picture;
  style: ArtStyle;
  lettering?: LetteringText;
}

/** The share of the work that is done, or the result. */
export type Report = number | Artwork;

const styles: Record<ArtStyle, Style> = {
  'ukiyo-e': ukiyoE,
  'mid-century': midCentury,
  pastel,
  minimal,
  duotone,
};

parentPort?.on('message', ({ frame, study, style, lettering }: Commission) => {
  const scene = readScene(study, frame);
  parentPort?.postMessage(0.5 satisfies Report);
  const artwork = styles[style](scene, frame, lettering);
  parentPort?.postMessage(artwork satisfies Report, [artwork.picture.rgb.buffer as ArrayBuffer]);
});
