import { chooseFiles } from '@/platform/choose-files.web';
import type * as Native from './track-files';

export const chooseTrackFiles: typeof Native.chooseTrackFiles = async () =>
  (await chooseFiles({ multiple: '' })).map((file) => ({
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  }));
