import { FitEncoder } from 'fit-file-parser/encoder';
import { fitTimestampToUnixMilliseconds } from 'fit-file-parser/raw';
import type { AddPoint } from './recording.ts';
import { trackRefusal } from './refusal.ts';

// The library's readers build an object for every field of every message, so a crafted megabyte costs
// them hundreds. This walks the same bytes in constant memory, and reads three fields.

const RECORD_MESSAGE = 20;
const FIELD = { lat: 0, lon: 1, timestamp: 253 };
/** Over twenty a second for twelve hours. A message can be one byte, so the file's size is no bound on the work. */
const MAX_MESSAGES = 1_000_000;
const NO_POSITION = 0x7fffffff;
const NO_TIME = 0xffffffff;
const DEGREES_PER_SEMICIRCLE = 180 / 2 ** 31;

interface Definition {
  isRecord: boolean;
  littleEndian: boolean;
  size: number;
  /** Where each four-byte field starts, by its number. */
  offsets: Map<number, number>;
}

export const isFit = (bytes: Buffer): boolean => bytes.toString('latin1', 8, 12) === '.FIT';

function readDefinition(
  data: DataView,
  start: number,
  hasDeveloperFields: boolean,
): [Definition, end: number] {
  const littleEndian = data.getUint8(start + 1) === 0;
  const isRecord = data.getUint16(start + 2, littleEndian) === RECORD_MESSAGE;
  const offsets = new Map<number, number>();
  let [at, size] = [start + 4, 0];
  for (const isNative of hasDeveloperFields ? [true, false] : [true]) {
    for (let fields = data.getUint8(at++); fields > 0; fields--, at += 3) {
      const width = data.getUint8(at + 1);
      if (isNative && width === 4) offsets.set(data.getUint8(at), size);
      size += width;
    }
  }
  return [{ isRecord, littleEndian, size, offsets }, at];
}

function readMessages(data: DataView, add: AddPoint, count: () => void): void {
  const definitions: (Definition | undefined)[] = [];
  let [at, time] = [0, NO_TIME];
  while (at < data.byteLength) {
    count();
    const header = data.getUint8(at++);
    const isCompressed = header >= 0x80;
    if (!isCompressed && header & 0x40) {
      [definitions[header & 15], at] = readDefinition(data, at, (header & 0x20) !== 0);
      continue;
    }
    const definition = definitions[isCompressed ? (header >> 5) & 3 : header & 15];
    if (!definition) throw trackRefusal('track_damaged');
    const { isRecord, littleEndian, size, offsets } = definition;
    const [stamp, lat, lon] = [offsets.get(FIELD.timestamp), offsets.get(FIELD.lat), offsets.get(FIELD.lon)];
    // A compressed header holds the low five bits of the time, which roll over.
    if (isCompressed) time += ((header & 31) - (time % 32) + 32) % 32;
    else if (stamp !== undefined) time = data.getUint32(at + stamp, littleEndian);
    if (isRecord && lat !== undefined && lon !== undefined) {
      const [y, x] = [data.getInt32(at + lat, littleEndian), data.getInt32(at + lon, littleEndian)];
      if (y !== NO_POSITION && x !== NO_POSITION)
        add({
          at: time < NO_TIME ? fitTimestampToUnixMilliseconds(time) : NaN,
          lat: y * DEGREES_PER_SEMICIRCLE,
          lon: x * DEGREES_PER_SEMICIRCLE,
        });
    }
    at += size;
  }
}

/** A file may be several FIT files, one after another. */
export function readFit(bytes: Buffer, add: AddPoint): void {
  let messages = 0;
  const count = (): void => {
    if (++messages > MAX_MESSAGES) throw trackRefusal('track_too_long');
  };
  for (let rest = bytes; isFit(rest);) {
    count();
    const [headerSize, dataSize] = [rest.readUInt8(0), rest.readUInt32LE(4)];
    const end = headerSize + dataSize;
    if (headerSize < 12 || end + 2 > rest.length) throw trackRefusal('track_damaged');
    readMessages(new DataView(rest.buffer, rest.byteOffset + headerSize, dataSize), add, count);
    if (rest.readUInt16LE(end) !== FitEncoder.calculateCRC(rest.subarray(0, end)))
      throw trackRefusal('track_damaged');
    rest = rest.subarray(end + 2);
  }
}
