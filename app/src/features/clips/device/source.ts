import { CustomSource, type Source } from 'mediabunny';
import { readRange, type LocalFile } from './files';

/** The file as mediabunny reads it: a range at a time. */
export const sourceOf = (file: LocalFile): Source =>
  new CustomSource({
    getSize: () => file.size,
    read: (start, end) => readRange(file, start, end),
    prefetchProfile: 'fileSystem',
  });
