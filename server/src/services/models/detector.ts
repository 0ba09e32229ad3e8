import { detectorOn, type Detect } from '@surf/core/riders';
import { MODELS, readModel } from './files.ts';

/** The release is fixed at 416 pixels square, but only by its declared shapes: the network takes any multiple of 32. */
export async function readDetector(modelsDir: string): Promise<Uint8Array> {
  const file = await readModel(modelsDir, MODELS.detector);
  const { ModelProto } = (await import('onnx-proto')).default.onnx;
  const model = ModelProto.decode(file);
  const { graph } = model;
  if (!graph) throw new Error('The detector has no graph');
  graph.valueInfo = [];
  graph.input?.[0]?.type?.tensorType?.shape?.dim?.splice(2, 2, { dimParam: 'height' }, { dimParam: 'width' });
  graph.output?.[0]?.type?.tensorType?.shape?.dim?.splice(1, 1, { dimParam: 'rows' });
  return ModelProto.encode(model).finish();
}

/**
 * Loads YOLOX-Nano, which finds people and surfboards, best first. It blocks its thread while it runs, so call this
 * in one from `startModelWorker`, and never terminate that thread during a detection: it would end the process.
 */
export async function loadDetector(modelsDir: string): Promise<Detect> {
  if (process.env.ORT_DISABLE_TELEMETRY !== '1')
    throw new Error('The detector loads only in a thread from startModelWorker, which turns telemetry off');
  const model = await readDetector(modelsDir);
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    // It would keep a plan of memory for every size of input.
    enableMemPattern: false,
    logSeverityLevel: 3,
  });
  return detectorOn(async (input, shape) => {
    const { output } = await session.run({ images: new Tensor(input, shape) });
    return output?.data as Float32Array;
  });
}
