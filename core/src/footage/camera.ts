import type { MetadataTags } from 'mediabunny';
import { latin1, readBytes, type FileBytes } from './bytes.ts';

/** Which camera filmed a file, as far as the file can tell. */
export interface Camera {
  /** Equal for the files of one camera. It may hold a serial number, so it stays on the device. */
  key: string;
  name: string;
}

type RawTags = NonNullable<MetadataTags['raw']>;

const MAKE = ['com.apple.quicktime.make', 'com.android.manufacturer', '©mak', 'make'];
const MODEL = ['com.apple.quicktime.model', 'com.android.model', '©mod', '©mdl', 'model', 'CNMN', 'modl'];
/** GoPro's `CAME` is a hash of the serial number. */
const SERIAL = ['CAME', '©csn', 'SNum', 'serial_number'];
const NAME_LENGTH = 40;

const bytesAsText = (value: RawTags[string] | undefined): string =>
  value instanceof Uint8Array ? latin1(value) : typeof value === 'string' ? value : '';
const firstOf = (raw: RawTags, keys: string[]): string =>
  keys.map((key) => bytesAsText(raw[key])).find(Boolean) ?? '';
const printable = (text: string): string => text.replace(/[^ -~]/g, '').trim();

/** The part of a name that a camera keeps from clip to clip. A name that a person gave has none. */
function namingScheme(fileName: string): Camera | null {
  const name = fileName.slice(fileName.lastIndexOf('/') + 1).toUpperCase();
  if (/^(GOPR\d{4}|G[HLPSX][\dA-Z]{2}\d{4})/.test(name)) return { key: 'GoPro', name: 'GoPro' };
  if (/^DJI[_-]/.test(name)) return { key: 'DJI', name: 'DJI' };
  const [, letters, extension] = /^([A-Z]{0,4})[_-]?\d{4}.*(\.\w+)$/.exec(name) ?? [];
  return extension
    ? {
        key: `${letters}${extension}`,
        name: letters ? `${letters} (${extension.slice(1)})` : extension.slice(1),
      }
    : null;
}

/** Sony's XAVC files end in XML that names the body. */
async function sonyDevice(file: FileBytes): Promise<string> {
  const tail = await readBytes(file, Math.max(0, file.size - 4096), 4096);
  return /<Device [^>]*>/.exec(String.fromCharCode(...tail))?.[0] ?? '';
}

/** The serial number, else the make and model, else the way that the camera names its files. */
export async function readCamera(
  file: FileBytes,
  fileName: string,
  raw: RawTags = {},
): Promise<Camera | null> {
  const scheme = namingScheme(fileName);
  const device = scheme?.key === 'C.MP4' ? await sonyDevice(file) : '';
  const attribute = (name: string): string => new RegExp(`${name}="([^"]*)"`).exec(device)?.[1] ?? '';
  const encoder = firstOf(raw, ['©too', '©swr']);
  const make = printable(firstOf(raw, MAKE) || attribute('manufacturer') || ('FIRM' in raw ? 'GoPro' : ''));
  const model = printable(
    firstOf(raw, MODEL) || attribute('modelName') || (/^DJI/.test(encoder) ? encoder : ''),
  );
  const serial = firstOf(raw, SERIAL) || attribute('serialNo') || firstOf(raw, ['FIRM']);
  const name = (model.startsWith(make) ? model : `${make} ${model}`).trim().slice(0, NAME_LENGTH);
  return name || serial ? { key: `${name} ${serial}`, name: name || (scheme?.name ?? '') } : scheme;
}
