import { latitude, longitude, type Position } from '../common/index.ts';

const NUMBER = '(\\d+(?:\\.\\d+)?)';
const ANGLE = `(-?)${NUMBER}(?: ?[°度](?: ?${NUMBER} ?['分])?(?: ?${NUMBER} ?["秒])?)?`;
const coordinate = (sides: string): string => `(?:([${sides}]) ?)?${ANGLE}(?: ?([${sides}]))?`;
const POSITION = new RegExp(
  `^\\(?${coordinate('NS')}(?:[ ,、]+|(?<=[NS"秒分度°])|(?=[EW]))${coordinate('EW')}\\)?$`,
);
const SIDES: Record<string, string> = { 北緯: 'N', 南緯: 'S', 東経: 'E', 西経: 'W' };

function degreesOf([before, minus, degrees, minutes = '0', seconds = '0', after]: (
  string | undefined
)[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const size = Number((Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600).toFixed(7));
  return minus || /[SW]/.test(before ?? after ?? '') ? -size : size;
}

/** Reads a place as map apps copy it: `35.315, 139.468`, `35.315° N, 139.468° E` or `35°18'54"N 139°28'05"E`. */
export function readPosition(text: string): Position | null {
  const plain = text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/[′’]/g, "'")
    .replace(/''|”/g, '"')
    .replace(/−/g, '-')
    .replace(/[北南]緯|[東西]経/g, (side) => SIDES[side] ?? side);
  const parts = POSITION.exec(plain.trim().toUpperCase())?.slice(1) ?? [];
  const position = { lat: degreesOf(parts.slice(0, 6)), lon: degreesOf(parts.slice(6)) };
  return latitude.safeParse(position.lat).success && longitude.safeParse(position.lon).success
    ? position
    : null;
}
