import { readBytes, type FileBytes } from './bytes.ts';

/** An AVI's header, or the start of an AVCHD stream's first picture. */
const HEAD_BYTES = 64 * 1024;
const MONTHS = 'janfebmaraprmayjunjulaugsepoctnovdec';

const asText = (bytes: Uint8Array): string => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
const two = (part: string | number = 0): string => String(part).padStart(2, '0');

/** Canon writes `Mon Sep 10 20:52:00 2012`; others `2012:09:10 20:52:00` or `2012/ 9/10  8:52PM`, some only in Exif. */
function aviClock(head: string): string | undefined {
  const header = head.split('movi')[0] ?? '';
  const at = header.indexOf('IDIT');
  const text =
    at < 0 ? (/\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/.exec(header)?.[0] ?? '') : header.slice(at + 8, at + 48);
  const worded = /^\w{3} (\w{3}) +(\d\d?) (\d\d:\d\d:\d\d) (\d{4})/.exec(text);
  if (worded) {
    const [, month = '', day, time, year] = worded;
    return `${year}-${two(MONTHS.indexOf(month.toLowerCase()) / 3 + 1)}-${two(day)}T${time}`;
  }
  const digits = /^(\d{4})[-:/] ?(\d\d?)[-:/] ?(\d\d?)[/T ]+(\d\d?): ?(\d\d?)(?:: ?(\d\d?))? ?([AP]M)?/.exec(
    text,
  );
  if (!digits) return undefined;
  const [, year, month, day, hour, minute, second, half] = digits;
  const hours = half ? (Number(hour) % 12) + (half === 'PM' ? 12 : 0) : hour;
  return `${year}-${two(month)}-${two(day)}T${two(hours)}:${two(minute)}:${two(second)}`;
}

/** The video's bytes without the packets around them, which are 188 bytes long, or 192 in AVCHD. */
function transportPayload(head: Uint8Array): string {
  const [first, step] = head[4] === 0x47 && head[196] === 0x47 ? [4, 192] : [0, 188];
  const streams = new Map<number, string>();
  for (let at = first; head[at] === 0x47; at += step) {
    const [, high = 0, low = 0, flags = 0, padding = 0] = head.subarray(at, at + 5);
    const [stream, start] = [((high & 0x1f) << 8) | low, flags & 0x20 ? 5 + padding : 4];
    streams.set(stream, (streams.get(stream) ?? '') + asText(head.subarray(at + start, at + 188)));
  }
  return [...streams.values()].join('');
}

/** After `MDPM` and a count come tags of five bytes. 0x18 and 0x19 hold the zone, then the date in decimal digits. */
function avchdClock(payload: string): string | undefined {
  const at = payload.indexOf('MDPM');
  if (at < 0) return undefined;
  // H.264 puts a 3 after two zero bytes.
  const tags = payload.slice(at + 5, at + 1400).replaceAll('\0\0\x03', '\0\0');
  let digits = '';
  for (let tag = 0; tag < 5 * payload.charCodeAt(at + 4); tag += 5) {
    if (!['\x18', '\x19'].includes(tags.charAt(tag))) continue;
    for (const byte of tags.slice(tag + 1, tag + 5)) digits += two(byte.charCodeAt(0).toString(16));
  }
  const date = /^..(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/;
  return date.test(digits) ? digits.replace(date, '$1-$2-$3T$4:$5:$6') : undefined;
}

/** The camera's clock at the start of an AVI or AVCHD file, as zoneless ISO. */
export async function readStreamClock(file: FileBytes): Promise<string | undefined> {
  const head = await readBytes(file, 0, HEAD_BYTES);
  return asText(head.subarray(0, 4)) === 'RIFF' ? aviClock(asText(head)) : avchdClock(transportPayload(head));
}
