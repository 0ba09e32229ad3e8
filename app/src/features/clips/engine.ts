import { readFootage, type Footage } from '@surf/core/footage';
import type { LocalFile } from './device/files';
import { sourceOf } from './device/source';

export { makeThumbnail } from './device/thumbnail';
export { runInTurn } from './queue/run-in-turn';

export const inspectFile = (file: LocalFile): Promise<Footage> => readFootage(sourceOf(file), file.name);
