import type { Footage } from '@surf/core/footage';
import { chapterOf, chapterTime, type Take } from '@surf/core/footage/times';
import { kindOfName, longRecordingsAmong, proxiesAmong } from '@surf/core/uploads';
import { create } from 'zustand';
import { discardFile } from '../device/files';
import type { Picked, PickedFile } from '../device/picker';
import type { Why } from '../left-out/left-out';
import { loadEngine } from '../load-engine';

/** Reading a header is a dozen small reads in a row, so most of it is waiting. */
const READS_AT_ONCE = 25;

export const useReading = create<{ reading: { done: number; total: number } | null }>(() => ({
  reading: null,
}));

export interface Read {
  file: PickedFile;
  footage: Footage;
}

/** Kept while the app runs, since a recording's chapters may be chosen one at a time. */
const chapters: Take[] = [];

async function inspectAll(files: PickedFile[]): Promise<{ file: PickedFile; footage: Footage | null }[]> {
  const { inspectFile } = await loadEngine();
  const read = [];
  for (let done = 0; done < files.length; done += READS_AT_ONCE) {
    useReading.setState({ reading: { done, total: files.length } });
    const some = files.slice(done, done + READS_AT_ONCE);
    read.push(
      ...(await Promise.all(
        some.map(async (file) => ({ file, footage: await inspectFile(file).catch(() => null) })),
      )),
    );
  }
  for (const { file, footage } of read) {
    if (footage?.video && chapterOf(file.name))
      chapters.push({ fileName: file.name, time: footage, durationS: footage.video.durationS });
  }
  return read;
}

/** Sorts what was chosen into the clips that can be published, the recordings to cut, and the rest, each with its reason. */
export async function readCard(
  picked: Picked[],
): Promise<{ good: Read[]; long: Read[][]; left: { name: string; why: Why }[] }> {
  const left: { name: string; why: Why }[] = [];
  const leave = (file: PickedFile, why: Why): [] => {
    left.push({ name: file.path ?? file.name, why });
    discardFile(file);
    return [];
  };
  const files = picked.flatMap((file) => {
    if ('unopened' in file) {
      left.push({ name: file.unopened, why: 'unopened' });
      return [];
    }
    const kind = kindOfName(file.name);
    return kind === 'clip' ? file : leave(file, kind);
  });
  const inspected = (await inspectAll(files)).flatMap(({ file, footage }) => {
    if (!footage) return leave(file, 'unopened');
    const { sizeBytes, problem, video } = footage;
    return {
      file,
      footage,
      sizeBytes,
      problem,
      path: file.path ?? file.name,
      durationS: video?.durationS ?? 0,
    };
  });
  const long = longRecordingsAmong(inspected);
  const toCut = new Set(long.flat());
  const readable = inspected.flatMap((read) => {
    const { file, footage } = read;
    if (toCut.has(read)) return [];
    if (footage.problem) return leave(file, footage.problem);
    return {
      file,
      footage,
      name: file.name,
      stamp: footage.recordedStart ?? footage.wallClock,
      video: footage.video,
    };
  });
  const proxies = proxiesAmong(readable);
  const timed = ({ file, footage }: Read): Read => ({
    file,
    footage: { ...footage, ...chapterTime({ fileName: file.name, time: footage }, chapters) },
  });
  const good = readable.flatMap((read) => (proxies.has(read) ? leave(read.file, 'proxy') : timed(read)));
  return { good, long: long.map((parts) => parts.map(timed)), left };
}
