import sharp, { type Sharp } from 'sharp';
import type { Picture } from './raster/colour.ts';
import type { Size } from './raster/plane.ts';

// libvips would otherwise hold on to recent pictures: whole 4K frames, and clean-up photos.
sharp.cache(false);

/** The size of the same shape with about this many pixels. */
export function withArea({ width, height }: Size, pixels: number): Size {
  const scale = Math.sqrt(pixels / (width * height));
  return { width: Math.max(32, Math.round(width * scale)), height: Math.max(32, Math.round(height * scale)) };
}

/** Upright 8-bit sRGB at `size`, whatever the file holds. */
export async function decode(image: Sharp, size: Size): Promise<Picture> {
  const { data: rgb } = await image
    .clone()
    .autoOrient()
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: '#fff' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toUint8Array();
  return { ...size, rgb };
}
