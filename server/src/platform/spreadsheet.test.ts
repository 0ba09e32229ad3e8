import { JST } from '@surf/core/common';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { toCsv } from './csv.ts';
import { decimalCell, directionCell, readSpreadsheet, timeCell } from './spreadsheet.ts';

const schema = z.object({ name: z.string(), windSpeed: decimalCell(0, 100), note: z.string().optional() });
const read = (file: string) =>
  readSpreadsheet(file, schema, { name: ['ポイント'], windSpeed: ['風速'] }).map(({ value }) => value);

test.each([
  ['plain', 'name,wind_speed\n鵠沼,3.5'],
  ['CRLF', 'name,wind_speed\r\n鵠沼,3.5\r\n'],
  ['semicolons and a decimal comma', 'sep=;\nname;wind_speed\n鵠沼;3,5\n'],
  ['title and empty rows', 'Wind, January\n,\n\nName, Wind Speed,Other\n,,\n 鵠沼 , "3.5",x\n\n'],
  ['Japanese headings and digits', 'ポイント,風速\r\n鵠沼,３．５\r\n'],
  ['tabs', 'name\tnote\twind_speed\r\n鵠沼\t\t3.5\r\n'],
])('reads %s', (_name, file) => {
  expect(read(file)).toEqual([{ name: '鵠沼', windSpeed: 3.5 }]);
});

test('reads back what toCsv wrote', () => {
  const note = '=a, "b"\nc';
  expect(read(toCsv([Object.keys(schema.shape), ['x', 1, note]]).replace('\uFEFF', ''))).toEqual([
    { name: 'x', windSpeed: 1, note },
  ]);
});

test.each([
  [
    'name,wind_speed\na,1\nb,fast\n,2',
    /Line 3: windSpeed is "fast". Expected a number.*\nLine 4: name is empty/,
  ],
  ['name,wind_speed\na,1,5', /Line 2 has 3 cells under 2 headings/],
  ['name,wind_speed (kt)\na,1', /No column is headed windSpeed/],
  ['name,wind_speed,風速\na,1,2', /two columns are headed windSpeed/],
  ['name,wind_speed\na,1\n"b,2\nc,3', /Quote Not Closed/],
  ['name,wind_speed\n', /no rows/],
])('names what is wrong with %j', (file, message) => {
  expect(() => read(file)).toThrow(message);
});

test.each([
  '2027-01-13T06:00:00Z',
  '2027-01-13T06:00:00.000Z',
  '2027-01-13 01:00-05:00',
  '2027-01-13 11:30 +0530',
  '2027-01-13 15:00',
  '2027/1/13 15:00:00',
  '2027年1月13日(水) 15時',
  '２０２７／０１／１３　１５：００',
  '1/13/2027 3:00 PM',
  '13.01.2027 15:00',
  'Wed, 13 Jan 2027 06:00:00 GMT',
  'January 13, 2027 3:00 pm',
  '46400.625',
  '2027年1月13日 午後3時',
  '2027年1月13日午後3時00分00秒',
  '2027/1/13 午後 3:00',
  '2027/1/13 3:00:00 午後',
  '令和9年1月13日(水曜日) 15時0分',
  '令和 9年 1月13日 水曜日 15:00',
  'R9.1.13 15:00',
])('reads the time %s', (text) => {
  expect(timeCell(JST).parse(text).toISOString()).toBe('2027-01-13T06:00:00.000Z');
});

test.each([
  ['01/02/2027 09:00', /could be 2027-02-01 or 2027-01-02/],
  ['2027-02-30 09:00', /Expected a date/],
  ['2027-01-13 25:00', /Expected a date/],
  ['1/13/27', /Expected a date/],
  ['soon', /Expected a date/],
])('refuses the time %s', (text, message) => {
  expect(timeCell(JST).safeParse(text).error?.message).toMatch(message);
});

test.each([
  ['令和元年5月1日 午前0時半', '2019-04-30T15:30:00.000Z'],
  ['平成31年4月30日 正午', '2019-04-30T03:00:00.000Z'],
  ['2027年1月13日 午後0時5分30秒', '2027-01-13T03:05:30.000Z'],
])('reads the time %s as %s', (text, instant) => {
  expect(timeCell(JST).parse(text).toISOString()).toBe(instant);
});

test.each([
  ['北北西', 337.5],
  ['南西', 225],
  ['北の風', 0],
  ['ene', 67.5],
  ['２１０度', 210],
  ['90°', 90],
  ['静穏', null],
])('reads the direction %s', (text, degrees) => {
  expect(directionCell.parse(text)).toBe(degrees);
});

test('toCsv quotes a line break, guards text that would run, and leaves a negative amount a number', () => {
  expect(toCsv([['a\nb', '-1+1', -750, null]])).toBe('\uFEFF"a\nb",\'-1+1,-750,\r\n');
});
