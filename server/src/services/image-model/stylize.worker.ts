import type { ArtStyle } from '@surf/core/art';
import type { Detect } from '@surf/core/riders';
import type { LetteringText } from '@surf/core/studio';
import QuickLRU from 'quick-lru';
import { loadDetector, unlessMissing } from '../models/index.ts';
import { findPeople, loadPoseModel, type RiderHint } from '../poses/index.ts';
import type { Picture } from './raster/colour.ts';
import { readScene, type Scene } from './scene/scene.ts';
import { duotone } from './styles/duotone.ts';
import { midCentury } from './styles/mid-century.ts';
import { minimal } from './styles/minimal.ts';
import { pastel } from './styles/pastel.ts';
import type { Artwork, Style } from './styles/style.ts';
import { ukiyoE } from './styles/ukiyo-e.ts';
import { answerTasks } from '../models/thread.ts';

export interface Commission {
  frame: Picture;
  /** The frame at the size of a scene. */
  study: Picture;
  style: ArtStyle;
  lettering?: LetteringText;
  modelsDir: string;
  rider?: RiderHint;
  /** The footage's pixels to one of the frame's. */
  toFootage: number;
  /** The same for the same frame and rider. */
  key: string;
  isPreview: boolean;
}

const styles: Record<ArtStyle, Style> = {
  'ukiyo-e': ukiyoE,
  'mid-century': midCentury,
  pastel,
  minimal,
  duotone,
};

const readPose = await loadPoseModel();
const detectors = new Map<string, Detect | undefined>();
/** The previews of a frame and its picture come one after another, and share one scene. */
const previewed = new QuickLRU<string, Scene>({ maxSize: 2 });

async function study({ frame, study, modelsDir, rider, toFootage }: Commission): Promise<Scene> {
  const detect = detectors.get(modelsDir) ?? (await loadDetector(modelsDir).catch(unlessMissing));
  detectors.set(modelsDir, detect);
  return readScene(study, frame, await findPeople({ detect, readPose }, frame, rider), toFootage);
}

answerTasks<Commission, Artwork>(async (commission, report) => {
  const { frame, style, lettering, key, isPreview } = commission;
  const scene = previewed.get(key) ?? (await study(commission));
  if (isPreview) previewed.set(key, scene);
  else previewed.clear();
  report(0.5);
  const artwork = styles[style](scene, isPreview ? scene.study : frame, lettering);
  return [artwork, [artwork.picture.rgb.buffer as ArrayBuffer]];
});
