import { childBox, contentsOf, listBoxes, type Box } from './boxes.ts';
import { latin1, viewOf, type FileBytes } from './bytes.ts';
import { readLogCurve, type LogCurve } from './log-curve.ts';

/** A stretch of the stored frames that is shown, at `rate` times their own speed. */
export interface Edit {
  fromS: number;
  durationS: number;
  rate: number;
}

/** A part of the picture, in stored pixels. The offsets lead from the picture's centre to its own. */
export interface Aperture {
  width: number;
  height: number;
  offsetX: number;
  offsetY: number;
}

/** How an MP4 or QuickTime file asks for its frames to be shown. mediabunny and ffmpeg each overlook some of it. */
export interface Presentation {
  /** Empty where every frame is shown. */
  edits: Edit[];
  /** The crop as stored, and once the picture is turned upright. */
  aperture: { stored: Aperture; upright: Aperture } | null;
  hdr: 'hlg' | 'pq' | null;
  log: LogCurve | null;
  /** The track was joined from parts that were encoded differently. */
  joined: boolean;
  /** False where the file was cut between keyframes. */
  opensOnKeyframe: boolean;
}

export const AS_STORED: Presentation = {
  edits: [],
  aperture: null,
  hdr: null,
  log: null,
  joined: false,
  opensOnKeyframe: true,
};

/** By ITU-T H.273. */
const HDR_TRANSFERS: Record<number, Presentation['hdr']> = { 16: 'pq', 18: 'hlg' };
/** The fixed fields of a video sample entry, which its boxes follow. */
const ENTRY_FIELDS_BYTES = 78;
const MAX_EDIT_LIST_BYTES = 1024 ** 2;

export async function videoTrackBox(file: FileBytes, moov: Box): Promise<Box | undefined> {
  for (const trak of await listBoxes(file, moov.start, moov.end)) {
    if (trak.type !== 'trak') continue;
    const handler = await contentsOf(file, await childBox(file, trak, 'mdia', 'hdlr'), 12);
    if (latin1(handler.subarray(8)) === 'vide') return trak;
  }
  return undefined;
}

/** Ticks a second, from `mvhd` or `mdhd`. */
async function timescaleOf(file: FileBytes, header: Box | undefined): Promise<number> {
  const bytes = await contentsOf(file, header, 24);
  return bytes.length === 24 ? viewOf(bytes).getUint32(bytes[0] === 1 ? 20 : 12) : 0;
}

async function readEdits(file: FileBytes, moov: Box, trak: Box): Promise<Edit[]> {
  const list = await contentsOf(file, await childBox(file, trak, 'edts', 'elst'), MAX_EDIT_LIST_BYTES);
  const movieTicks = await timescaleOf(file, await childBox(file, moov, 'mvhd'));
  const mediaTicks = await timescaleOf(file, await childBox(file, trak, 'mdia', 'mdhd'));
  if (list.length < 8 || !movieTicks || !mediaTicks) return [];
  const view = viewOf(list);
  const width = list[0] === 1 ? 8 : 4;
  const numberAt = (at: number): number =>
    width === 8 ? view.getInt32(at) * 2 ** 32 + view.getUint32(at + 4) : view.getInt32(at);
  const count = Math.min(view.getUint32(4), Math.floor((list.length - 8) / (2 * width + 4)));
  return Array.from({ length: count }, (_, place) => 8 + place * (2 * width + 4))
    .map((at) => ({
      durationS: numberAt(at) / movieTicks,
      fromS: numberAt(at + width) / mediaTicks,
      rate: view.getInt32(at + 2 * width) / 65_536,
    }))
    .filter(({ fromS }) => fromS >= 0); // The others are pauses that show nothing.
}

/** `clap` holds four fractions. One that crops nothing, or makes no sense, is as good as none. */
function apertureOf(clap: Uint8Array, entry: Uint8Array, tkhd: Uint8Array): Presentation['aperture'] {
  const matrixAt = tkhd[0] === 1 ? 52 : 40;
  if (clap.length < 32 || entry.length < 28 || tkhd.length < matrixAt + 20) return null;
  const fraction = (at: number): number => viewOf(clap).getInt32(at) / viewOf(clap).getInt32(at + 4);
  const [width, height] = [Math.round(fraction(0)), Math.round(fraction(8))];
  const [offsetX, offsetY] = [fraction(16) || 0, fraction(24) || 0];
  const [spareX, spareY] = [viewOf(entry).getUint16(24) - width, viewOf(entry).getUint16(26) - height];
  const fits = Math.abs(offsetX) <= (spareX + 1) / 2 && Math.abs(offsetY) <= (spareY + 1) / 2;
  if (!(width >= 2 && height >= 2 && Math.min(spareX, spareY) >= 0 && spareX + spareY > 0 && fits))
    return null;

  const [a = 1, b = 0, c = 0, d = 1] = [0, 4, 12, 16].map((at) =>
    Math.sign(viewOf(tkhd).getInt32(matrixAt + at)),
  );
  const upright = {
    ...(a === 0 ? { width: height, height: width } : { width, height }),
    offsetX: a * offsetX + c * offsetY,
    offsetY: b * offsetX + d * offsetY,
  };
  return { stored: { width, height, offsetX, offsetY }, upright };
}

export async function readPresentation(file: FileBytes, topBoxes: Box[], moov: Box): Promise<Presentation> {
  const trak = await videoTrackBox(file, moov);
  const stsd = trak && (await childBox(file, trak, 'mdia', 'minf', 'stbl', 'stsd'));
  const entries = stsd ? await listBoxes(file, stsd.start + 8, stsd.end) : [];
  const [entry] = entries;
  if (!trak || !entry) return AS_STORED;
  const extensions = await listBoxes(file, entry.start + ENTRY_FIELDS_BYTES, entry.end);
  const extension = (type: string): Promise<Uint8Array> =>
    contentsOf(
      file,
      extensions.find((box) => box.type === type),
      64,
    );
  const colr = await extension('colr');
  const statesColour = colr.length >= 8 && latin1(colr).startsWith('ncl');
  const tkhd = await contentsOf(file, await childBox(file, trak, 'tkhd'), 72);
  const keyframes = await contentsOf(file, await childBox(file, trak, 'mdia', 'minf', 'stbl', 'stss'), 12);
  const notes = [...extensions, ...topBoxes, ...(await listBoxes(file, moov.start, moov.end))];
  return {
    edits: await readEdits(file, moov, trak),
    aperture: apertureOf(await extension('clap'), await contentsOf(file, entry, 28), tkhd),
    hdr: (statesColour && HDR_TRANSFERS[viewOf(colr).getUint16(6)]) || null,
    log: await readLogCurve(file, notes),
    joined: entries.length > 1,
    opensOnKeyframe: keyframes.length < 12 || viewOf(keyframes).getUint32(8) <= 1,
  };
}
