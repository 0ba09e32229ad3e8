import { CustomSource, Input, MP4, QTFF, type MetadataTags } from 'mediabunny';
import type { Position } from '../common/index.ts';
import { listBoxes, readCreationMs } from './boxes.ts';
import { inBlocks, latin1, viewOf, type FileBytes } from './bytes.ts';
import { readPresentation, type Presentation } from './presentation.ts';
import { hiddenStartS } from './shown.ts';
import type { CameraTags } from './tag-rules.ts';

type RawTags = NonNullable<MetadataTags['raw']>;

const FIRST_BOXES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip', 'pnot'];
/** Ten minutes at 240 fps index in about 4 MB. The index is read into memory. */
const MAX_INDEX_BYTES = 64 * 1024 ** 2;
/** The maker notes of Nikon, Fujifilm, Pentax, Olympus and Kodak, whose clocks have no zone. */
const LOCAL_CLOCK_NOTES = ['NCDT', 'FFMV', 'MVTG', 'PENT', 'OLYM', 'TAGS'];

function text(value: RawTags[string] | undefined): string | undefined {
  if (value instanceof Uint8Array) return latin1(value);
  return typeof value === 'string' ? value : undefined;
}

function float(value: RawTags[string] | undefined): number | undefined {
  const bytes = value && typeof value === 'object' && 'data' in value ? value.data : value;
  if (bytes instanceof Uint8Array && bytes.length === 4) return viewOf(bytes).getFloat32(0);
  return Number(text(value)) || undefined;
}

function iso6709(value: string | undefined): Position | undefined {
  const [, lat, lon] = /^([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)/.exec(value ?? '') ?? [];
  return lat && lon ? { lat: Number(lat), lon: Number(lon) } : undefined;
}

/** 3GPP's box: flags, a language, a name ending in NUL, a role, then longitude and latitude as 16.16. */
function loci(value: RawTags[string] | undefined): Position | undefined {
  if (!(value instanceof Uint8Array)) return undefined;
  const at = value.indexOf(0, 6) + 2;
  if (at < 8 || at + 8 > value.length) return undefined;
  return { lon: viewOf(value).getInt32(at) / 65_536, lat: viewOf(value).getInt32(at + 4) / 65_536 };
}

const cameraTags = (raw: RawTags): CameraTags => ({
  position:
    iso6709(text(raw['com.apple.quicktime.location.ISO6709'] ?? raw['©xyz'] ?? raw.location)) ??
    loci(raw.loci),
  captureDate: text(raw['com.apple.quicktime.creationdate'] ?? raw.date ?? raw['©day']),
  android: 'com.android.version' in raw,
  captureFps: float(raw['com.android.capture.fps']),
  samsungCamera: 'smta' in raw,
  goProFirmware: text(raw.FIRM),
  localClock: LOCAL_CLOCK_NOTES.some((note) => note in raw),
});

export type Headers =
  | { kind: 'mp4'; input: Input; tags: CameraTags; presentation: Presentation }
  | { kind: 'cut-off' }
  /** Another container, or an MP4 that mediabunny cannot follow. */
  | { kind: 'other' };

/** Reads an MP4 or QuickTime file's tags without touching its frames. */
export async function readHeaders(file: FileBytes): Promise<Headers> {
  const { size } = file;
  const blocks = inBlocks(file);
  const boxes = await listBoxes(blocks, 0, size);
  if (!FIRST_BOXES.includes(boxes[0]?.type ?? '')) return { kind: 'other' };
  const moov = boxes.find((box) => box.type === 'moov');
  const media = boxes.filter((box) => box.type === 'mdat');
  if (!moov || media.length === 0 || [moov, ...media].some((box) => box.end > size))
    return { kind: 'cut-off' };
  if (moov.end - moov.start > MAX_INDEX_BYTES) return { kind: 'other' };

  const source = new CustomSource({
    getSize: () => size,
    read: (start, end) => file.read(start, end),
    prefetchProfile: 'fileSystem',
  });
  const input = new Input({ source, formats: [MP4, QTFF] });
  const metadata = await input.getMetadataTags().catch(() => null);
  if (!metadata) return { kind: 'other' };
  const containerMs = await readCreationMs(blocks, moov);
  const presentation = await readPresentation(blocks, boxes, moov);
  const track = (presentation.edits[0]?.fromS ?? 0) >= 1 ? await input.getPrimaryVideoTrack() : null;
  const trimmedS = track ? await hiddenStartS(track).catch(() => 0) : 0;
  return {
    kind: 'mp4',
    input,
    presentation,
    tags: { ...cameraTags(metadata.raw ?? {}), trimmedS, containerMs },
  };
}
