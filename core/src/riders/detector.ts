import { overlap, type Detect, type Detection, type Rect } from './picture.ts';
import { detectorInput } from './seeing/detector-input.ts';

/** Where our own server gives a browser the detector's file. */
export const DETECTOR_PATH = '/models/detector.onnx';

const STRIDES = [8, 16, 32];
/** Each row of the output is a box, its objectness, and a score for each of COCO's 80 classes. */
const ROW = 85;
const COLUMNS = { person: 5, board: 5 + 37 };
const LEAST_SCORE = 0.04;

function readRows(rows: Float32Array, width: number, height: number, part: Rect, zoom: number): Detection[] {
  const found: Detection[] = [];
  let at = 0;
  const value = (column: number): number => rows[at + column] ?? 0;
  for (const stride of STRIDES) {
    const [across, scale] = [width / stride, stride / zoom];
    for (let cell = 0; cell < (across * height) / stride; cell++, at += ROW) {
      if (value(4) < LEAST_SCORE) continue;
      const [w, h] = [Math.exp(value(2)) * scale, Math.exp(value(3)) * scale];
      const x = part.x + (value(0) + (cell % across)) * scale - w / 2;
      const y = part.y + (value(1) + Math.floor(cell / across)) * scale - h / 2;
      for (const kind of ['person', 'board'] as const) {
        const score = value(4) * value(COLUMNS[kind]);
        if (score >= LEAST_SCORE) found.push({ kind, score, x, y, w, h });
      }
    }
  }
  return found;
}

function withoutRepeats(found: Detection[]): Detection[] {
  const kept: Detection[] = [];
  for (const one of found.sort((a, b) => b.score - a.score))
    if (!kept.some((other) => other.kind === one.kind && overlap(one, other) > 0.4)) kept.push(one);
  return kept;
}

/** Finds people and surfboards, best first, with YOLOX-Nano on whichever runtime `run` calls. */
export const detectorOn =
  (run: (input: Float32Array, shape: number[]) => Promise<Float32Array>): Detect =>
  async (picture, part, zoom) => {
    const [width = 32, height = 32] = [part.w, part.h].map(
      (side) => Math.max(1, Math.ceil((side * zoom) / 32 - 0.01)) * 32,
    );
    const rows = await run(detectorInput(picture, part, zoom, width, height), [1, 3, height, width]);
    return withoutRepeats(readRows(rows, width, height, part, zoom));
  };
