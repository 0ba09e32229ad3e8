import type { LetteringText } from '@surf/core/studio';
import type { Picture } from '../raster/colour.ts';
import type { Scene } from '../scene/scene.ts';

export interface Artwork {
  picture: Picture;
  /** SVG elements to lay over the picture, in the scene's pixels. */
  overlay: string;
}

/** Draws the scene at the size of `frame`. */
export type Style = (scene: Scene, frame: Picture, lettering?: LetteringText) => Artwork;
