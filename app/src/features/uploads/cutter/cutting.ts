import type { FileTime } from '@surf/core/clips';
import { cutName, type Span } from '@surf/core/uploads';
import { openRecording, writeCut, type Recording } from '@surf/core/uploads/cutting';
import { readRange, type LocalFile } from '../device/files';
import { writeCutFile } from './device/cut-files';

export { openStills, unplayableCodec } from './device/stills';

export const openFiles = (files: LocalFile[]): Promise<Recording> =>
  openRecording(
    files.map((file) => ({ size: file.size, read: (start, end) => readRange(file, start, end) })),
  );

/** `onProgress` may throw, to stop. */
export const makeCut = (
  recording: Recording,
  recordingName: string,
  cut: Span & { time: FileTime },
  onProgress: (doneS: number) => void,
): Promise<LocalFile> =>
  writeCutFile(
    async (write) => cutName(recordingName, cut.startS) + (await writeCut(recording, cut, write, onProgress)),
  );
