import { overlap, type Detect, type Detection, type Rect } from '@surf/core/riders';
import { detectorInput } from './detector-input.ts';
import { MODELS, readModel } from './files.ts';

const STRIDES = [8, 16, 32];
/** Each row of the output is a box, its objectness, and a score for each of COCO's 80 classes. */
const ROW = 85;
const COLUMNS = { person: 5, board: 5 + 37 };
const LEAST_SCORE = 0.04;

/** The release is fixed at 416 pixels square, but only by its declared shapes: the network takes any multiple of 32. */
async function withAnySize(file: Buffer): Promise<Uint8Array> {
  const { ModelProto } = (await import('onnx-proto')).default.onnx;
  const model = ModelProto.decode(file);
  const { graph } = model;
  if (!graph) throw new Error('The detector has no graph');
  graph.valueInfo = [];
  graph.input?.[0]?.type?.tensorType?.shape?.dim?.splice(2, 2, { dimParam: 'height' }, { dimParam: 'width' });
  graph.output?.[0]?.type?.tensorType?.shape?.dim?.splice(1, 1, { dimParam: 'rows' });
  return ModelProto.encode(model).finish();
}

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

/**
 * Loads YOLOX-Nano, which finds people and surfboards, best first. It blocks its thread while it runs, so call this
 * in one from `startModelWorker`, and never terminate that thread during a detection: it would end the process.
 */
export async function loadDetector(modelsDir: string): Promise<Detect> {
  if (process.env.ORT_DISABLE_TELEMETRY !== '1')
    throw new Error('The detector loads only in a thread from startModelWorker, which turns telemetry off');
  const model = await withAnySize(await readModel(modelsDir, MODELS.detector));
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    // It would keep a plan of memory for every size of input.
    enableMemPattern: false,
    logSeverityLevel: 3,
  });
  return async (picture, part, zoom) => {
    const [width = 32, height = 32] = [part.w, part.h].map(
      (side) => Math.max(1, Math.ceil((side * zoom) / 32 - 0.01)) * 32,
    );
    const images = new Tensor(detectorInput(picture, part, zoom, width, height), [1, 3, height, width]);
    const { output } = await session.run({ images });
    return withoutRepeats(readRows(output?.data as Float32Array, width, height, part, zoom));
  };
}
