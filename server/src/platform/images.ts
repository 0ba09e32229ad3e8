import type { IncomingMessage } from 'node:http';
import getRawBody from 'raw-body';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from './refusal.ts';

export interface ImageLimits {
  megabytes: number;
  megapixels: number;
}

const SIGNATURES = { jpeg: /^\xff\xd8\xff/, png: /^\x89PNG/, webp: /^RIFF.{4}WEBP/s };

const tooLarge = ({ megabytes, megapixels }: ImageLimits): Refusal =>
  new Refusal(413, 'image_too_large', {
    en: `The picture is too large. The limit is ${megabytes} MB and ${megapixels} megapixels.`,
    ja: `画像が大きすぎます。上限は${megabytes}MB、${megapixels * 100}万画素です。`,
  });

const unreadable = (): Refusal =>
  new Refusal(415, 'image_unreadable', {
    en: 'This is not a whole JPEG, PNG or WebP picture.',
    ja: '画像を読み込めません。JPEG、PNG、WebPの画像を使ってください。',
  });

/** Reads a request's body into memory. One that declares or reaches too large a size is not read further. */
export async function readImageBody(request: IncomingMessage, limits: ImageLimits): Promise<Buffer> {
  const options = { limit: limits.megabytes * 1e6, length: request.headers['content-length'] };
  return getRawBody(request, options).catch((error: { status?: number }) => {
    throw error.status === 413 ? tooLarge(limits) : (error as Error);
  });
}

/**
 * Checks someone's picture and runs `work` on it, turned upright. Only the header is read before the
 * limits are applied. Damage further in shows when `work` decodes it, and is refused as well.
 */
export async function withUntrustedImage<T>(
  bytes: Buffer,
  limits: ImageLimits,
  work: (image: Sharp, facts: { width: number; height: number; format: string }) => Promise<T>,
): Promise<T> {
  if (bytes.length > limits.megabytes * 1e6) throw tooLarge(limits);
  // sharp would also parse SVG, TIFF and more, so the format is settled before it sees a byte.
  const head = bytes.toString('latin1', 0, 12);
  if (!Object.values(SIGNATURES).some((signature) => signature.test(head))) throw unreadable();
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  try {
    const { autoOrient, format } = await image.metadata();
    if (autoOrient.width * autoOrient.height > limits.megapixels * 1e6) throw tooLarge(limits);
    return await work(image, { ...autoOrient, format });
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
