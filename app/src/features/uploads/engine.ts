import { readFootage, type Footage } from '@surf/core/footage';
import { readRange, type LocalFile } from './device/files';

export { makeCut, openFiles, openStills, unplayableCodec } from './cutter/cutting';
export { makeThumbnail } from './device/thumbnail';
export { runInTurn } from './queue/run-in-turn';

export const inspectFile = (file: LocalFile): Promise<Footage> =>
  readFootage({ size: file.size, read: (start, end) => readRange(file, start, end) }, file.name);
