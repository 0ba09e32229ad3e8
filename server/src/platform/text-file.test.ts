import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { assetPath } from './paths.ts';
import { decodeText } from './text-file.ts';

const row = (name) => `name,region,lat\r\n${name},Tokyo,34.36\r\n`;
const reread = (text, encoding, options) => decodeText(iconv.encode(text, encoding, options));

test.each([
  ['utf-8', true],
  ['utf-8', false],
  ['utf-16le', true],
  ['utf-16le', false],
  ['utf-16be', true],
  ['utf-16be', false],
])('reads %s (byte-order mark: %s)', async (encoding, addBOM) => {
  expect(await reread(row('一宮'), encoding, { addBOM })).toBe(row('一宮'));
});

test.each([
  'São Pedro',
  'Côte des Basques',
  'Pyrénées',
  'Île de Ré',
  'Jeffrey’s Bay',
  'Conceição',
  'Water 14 °C',
])('reads %s from Western Excel', async (name) => {
  expect(await reread(row(name), 'windows-1252')).toBe(row(name));
});

test('reads each starter spot alone from Japanese Excel', async () => {
  const names = readFileSync(assetPath('spots.csv'), 'utf8').match(/[\p{sc=Han}\p{sc=Katakana}ー]{2,}/gu);
  for (const name of [...new Set(names), '大浜B'])
    expect(await reread(row(name), 'shift_jis')).toBe(row(name));
});

test('a file that reads two ways is refused with both, until its encoding is stated', async () => {
  const bytes = iconv.encode(row('A浜'), 'shift_jis');
  await expect(decodeText(bytes)).rejects.toThrow(
    /A浜\n.*A•l\n.*--encoding shift_jis or --encoding windows-1252$/,
  );
  expect(await decodeText(bytes, 'shift_jis')).toBe(row('A浜'));
});
