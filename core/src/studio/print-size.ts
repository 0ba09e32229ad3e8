import type { Size } from './index.ts';

/** What print shops ask of a poster, which is seen from a step away. */
const POSTER_DPI = 150;

/** Short and long side in millimetres, largest first. */
const PAPERS = [
  ['A0', 841, 1189],
  ['A1', 594, 841],
  ['A2', 420, 594],
  ['A3', 297, 420],
  ['A4', 210, 297],
  ['A5', 148, 210],
  ['A6', 105, 148],
] as const;

export interface PrintSize {
  widthCm: number;
  heightCm: number;
  /** The largest sheet on which the whole picture, fitted to the edges, stays sharp; null below a postcard. */
  paper: string | null;
}

export function printSize({ width, height }: Size): PrintSize {
  const [widthMm, heightMm] = [(width / POSTER_DPI) * 25.4, (height / POSTER_DPI) * 25.4];
  const paper = PAPERS.find(
    ([, short, long]) => Math.min(widthMm, heightMm) >= short || Math.max(widthMm, heightMm) >= long,
  );
  return {
    widthCm: Math.floor(widthMm / 10),
    heightCm: Math.floor(heightMm / 10),
    paper: paper?.[0] ?? null,
  };
}
