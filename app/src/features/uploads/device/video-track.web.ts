import { ALL_FORMATS, BlobSource, Input, type InputVideoTrack } from 'mediabunny';
import { blobOf } from './blobs.web';
import type { LocalFile } from './files';

/** Opens the file's picture for `work`, and rejects where this browser cannot decode it. */
export async function withVideoTrack<Result>(
  file: LocalFile,
  work: (track: InputVideoTrack) => Promise<Result>,
): Promise<Result> {
  const input = new Input({ source: new BlobSource(blobOf(file)), formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track || !(await track.canDecode())) throw new Error('This browser cannot decode the clip');
    return await work(track);
  } finally {
    input.dispose();
  }
}
