import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { z } from 'zod';

const encodingSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['utf-8', 'utf-16le', 'utf-16be', 'shift_jis', 'windows-1252']));
type Encoding = z.output<typeof encodingSchema>;

/** Every command that imports a file takes this. */
export const encodingOption = {
  '--encoding <name>': 'shift_jis or windows-1252, for a file that could be either',
};

const NON_ASCII_CELLS = /[^,;\t"\r\n]*[\x80-\xff][^,;\t"\r\n]*/g;
/** Non-ASCII characters as Western words hold them. */
const ACCENTS = /(?<=[a-z])[À-ÿ’]+|[À-ÿ]+(?=[a-z])|°/gi;

/** Excel saves plain CSV as Shift_JIS in Japan and as Windows-1252 in the West, and a few short names can be valid in both. */
async function excelEncoding(bytes: Buffer): Promise<Encoding> {
  // Numbers and slugs read the same either way, and would only drown the evidence.
  const cells = bytes.toString('latin1').match(NON_ASCII_CELLS) ?? [];
  const sample = Buffer.from(cells.join('\n'), 'latin1');
  const [japanese = '', western = ''] = ['shift_jis', 'windows-1252'].map((name) =>
    iconv.decode(sample, name),
  );
  const [notJapanese, notWestern] = [iconv.decode(bytes, 'shift_jis'), western].map((text) =>
    text.includes('\uFFFD'),
  );
  if (notJapanese !== notWestern) return notJapanese ? 'windows-1252' : 'shift_jis';

  const { detect } = await import('jschardet');
  const guess = detect(sample, { detectEncodings: ['CP932', 'Windows-1252'], minimumThreshold: 0 }).encoding;
  const onlyAccents = !/\P{ASCII}/u.test(western.replace(ACCENTS, ''));
  if (!notJapanese && onlyAccents === (guess === 'Windows-1252'))
    return onlyAccents ? 'windows-1252' : 'shift_jis';
  const shown = (text: string): string => text.split('\n').slice(0, 3).join(', ').slice(0, 80);
  throw new Error(
    [
      'Nothing was imported. The file does not say how its text is encoded, and it reads two ways:',
      `  Shift_JIS:    ${shown(japanese)}`,
      `  Windows-1252: ${shown(western)}`,
      'Run the command again with --encoding shift_jis or --encoding windows-1252',
    ].join('\n'),
  );
}

export async function decodeText(bytes: Buffer, stated?: Encoding): Promise<string> {
  // Big-endian UTF-16 starts with its mark, or with the zero byte of a Latin letter.
  const utf16 = bytes[0] === 0xfe || bytes[0] === 0 ? 'utf-16be' : 'utf-16le';
  const unicode = bytes.includes(0) ? utf16 : isUtf8(bytes) ? 'utf-8' : null;
  return iconv.decode(bytes, stated ?? unicode ?? (await excelEncoding(bytes)));
}

/** The text of the `file` that a command was given, in its `encoding` if one was. */
export async function readTextFile(input: Record<string, unknown>): Promise<string> {
  const { file, encoding } = z.object({ file: z.string(), encoding: encodingSchema.optional() }).parse(input);
  return decodeText(await readFile(file), encoding);
}
