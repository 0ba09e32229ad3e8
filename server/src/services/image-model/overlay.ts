import sharp, { type OverlayOptions } from 'sharp';
import type { Box, Size } from './raster/plane.ts';

const svgOf = (elements: string, { width, height }: Size, view: Box): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="${view.x} ${view.y} ${view.width} ${view.height}" preserveAspectRatio="none">${elements}</svg>`);

/** SVG elements in the scene's pixels, as a layer for a picture of `size`. It is cut to the ink, which at 4K saves 0.2 s. */
export async function overlayOf(elements: string, scene: Size, size: Size): Promise<OverlayOptions> {
  const { info } = await sharp(svgOf(elements, scene, { ...scene, x: 0, y: 0 }))
    .trim({ background: '#0000', threshold: 0, lineArt: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [x, y] = [-(info.trimOffsetLeft ?? 0), -(info.trimOffsetTop ?? 0)];
  const [across, down] = [size.width / scene.width, size.height / scene.height];
  const [left, top] = [Math.floor(x * across), Math.floor(y * down)];
  const width = Math.min(size.width, Math.ceil((x + info.width) * across)) - left;
  const height = Math.min(size.height, Math.ceil((y + info.height) * down)) - top;
  const view = { x: left / across, y: top / down, width: width / across, height: height / down };
  return { input: svgOf(elements, { width, height }, view), left, top };
}
