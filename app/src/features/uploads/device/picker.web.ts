import { isHiddenName } from '@surf/core/uploads';
import { currentPosition } from '@/platform/position';
import { holdBlob } from './blobs.web';
import type * as Native from './picker';
import { secureRecording } from './recordings';

const onTouchScreen = window.matchMedia('(pointer: coarse)').matches;
export const canRecord: typeof Native.canRecord = onTouchScreen;
export const canChooseFolder: typeof Native.canChooseFolder = !onTouchScreen;

const hold = (file: File, path: string): Native.PickedFile => ({
  ...holdBlob(file, file.name),
  path: path || undefined,
});

function choose(attributes: Record<string, string>): Promise<Native.PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari fires no event on an input outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const files = [...(input.files ?? [])];
      resolve(
        files
          .filter((file) => !file.webkitRelativePath.split('/').slice(1).some(isHiddenName))
          .map((file) => hold(file, file.webkitRelativePath)),
      );
      input.remove();
    };
    input.click();
  });
}

export const chooseVideos: typeof Native.chooseVideos = () =>
  choose({ multiple: '', accept: 'video/*,.mts,.m2ts,.mkv' });

export const chooseFolder: typeof Native.chooseFolder = () =>
  canChooseFolder ? choose({ webkitdirectory: '' }) : chooseVideos();

export const recordVideo: typeof Native.recordVideo = async () => {
  const [file] = await choose({ accept: 'video/*', capture: 'environment' });
  const endedAt = new Date();
  return file
    ? [{ ...(await secureRecording(file)), capture: { endedAt, position: await currentPosition() } }]
    : [];
};

async function filesUnder(entry: FileSystemEntry): Promise<Native.Picked[]> {
  if (isHiddenName(entry.name)) return [];
  const path = entry.fullPath.slice(1);
  const found: Native.Picked[][] = [];
  try {
    if (entry.isFile)
      return [hold(await new Promise((ok, fail) => (entry as FileSystemFileEntry).file(ok, fail)), path)];
    const reader = (entry as FileSystemDirectoryEntry).createReader();
    // A folder comes a hundred entries at a time.
    for (;;) {
      const entries = await new Promise<FileSystemEntry[]>((ok, fail) => reader.readEntries(ok, fail));
      if (entries.length === 0) return found.flat();
      found.push(...(await Promise.all(entries.map(filesUnder))));
    }
  } catch {
    return [...found.flat(), { unopened: path }];
  }
}

export const watchDrops: typeof Native.watchDrops = ({ onHover, onDrop }) => {
  const watching = new AbortController();
  const on = (name: 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void): void =>
    window.addEventListener(
      name,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        handle(event);
      },
      { signal: watching.signal },
    );
  on('dragover', () => onHover(true));
  on('dragleave', (event) => onHover(event.relatedTarget !== null));
  on('drop', (event) => {
    onHover(false);
    const entries = [...(event.dataTransfer?.items ?? [])].flatMap((item) => item.webkitGetAsEntry() ?? []);
    onDrop(Promise.all(entries.map(filesUnder)).then((files) => files.flat()));
  });
  return () => watching.abort();
};

export const recoverRecording: typeof Native.recoverRecording = () => Promise.resolve(null);
