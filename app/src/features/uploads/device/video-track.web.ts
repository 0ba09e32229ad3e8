import { AS_STORED, readHeaders, readShown, type Presentation, type Shown } from '@surf/core/footage';
import { ALL_FORMATS, BlobSource, Input, type InputVideoTrack } from 'mediabunny';
import { blobOf } from './blobs.web';
import { readRange, type LocalFile } from './files';

/** A track, and the part of it that the file says to show. */
export interface Picture {
  track: InputVideoTrack;
  spans: Shown['spans'];
  /** In the stored frame's pixels. */
  crop: { x: number; y: number; width: number; height: number } | null;
}

async function cropOf(track: InputVideoTrack, { aperture }: Presentation): Promise<Picture['crop']> {
  if (!aperture) return null;
  const { width, height, offsetX, offsetY } = aperture.stored;
  // A decoded frame has one colour sample for two pixels, and can be cut only between those.
  const even = (length: number): number => 2 * Math.floor(Math.max(0, length) / 2);
  return {
    x: even(((await track.getCodedWidth()) - width) / 2 + offsetX),
    y: even(((await track.getCodedHeight()) - height) / 2 + offsetY),
    width: even(width),
    height: even(height),
  };
}

/** Opens the file's picture for `work`. This browser may be unable to decode it. */
export async function withPicture<Result>(
  file: LocalFile,
  work: (picture: Picture) => Promise<Result>,
): Promise<Result> {
  const headers = await readHeaders({ size: file.size, read: (start, end) => readRange(file, start, end) });
  const presentation = headers.kind === 'mp4' ? headers.presentation : AS_STORED;
  if (headers.kind === 'mp4') headers.input.dispose();
  const input = new Input({ source: new BlobSource(blobOf(file)), formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error('The clip has no picture');
    const { spans } = await readShown(track, presentation);
    return await work({ track, spans, crop: await cropOf(track, presentation) });
  } finally {
    input.dispose();
  }
}
