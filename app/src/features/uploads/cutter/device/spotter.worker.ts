import {
  DETECTOR_PATH,
  detectorOn,
  findRiders,
  TRACKING_FPS,
  type Detect,
  type Frame,
} from '@surf/core/riders';
import type { Span } from '@surf/core/uploads';
import { BlobSource, Input, MP4, QTFF, VideoSampleSink, type InputVideoTrack } from 'mediabunny';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

export interface Look extends Span {
  uri: string;
  blob: Blob;
}

/** The least that the rider finder copes with, and the size of the copies that it was made for. */
const FPS = TRACKING_FPS / 2;
const SHORT_SIDE = 540;

async function loadDetector(): Promise<Detect> {
  // The WebAssembly build has no telemetry. Naming its file keeps it from looking anywhere but here.
  env.wasm.wasmPaths = { wasm: '/cutter/onnxruntime.wasm' };
  env.wasm.numThreads = 1;
  const session = await InferenceSession.create(DETECTOR_PATH, {
    enableMemPattern: false,
    logSeverityLevel: 3,
  });
  return detectorOn(async (input, shape) => {
    const { output } = await session.run({ images: new Tensor(input, shape) });
    return output?.data as Float32Array;
  });
}

async function* framesOf(track: InputVideoTrack, { startS, endS }: Span): AsyncGenerator<Frame> {
  const shown = [await track.getDisplayWidth(), await track.getDisplayHeight()];
  const [width = 0, height = 0] = shown.map((side) =>
    Math.round(side * Math.min(1, SHORT_SIDE / Math.min(...shown))),
  );
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  });
  if (!context) throw new Error('There is no canvas');
  const times = Array.from({ length: Math.ceil((endS - startS) * FPS) }, (_, count) => count / FPS);
  let count = 0;
  for await (const sample of new VideoSampleSink(track).samplesAtTimestamps(
    times.map((t) => startS + t + 1e-3),
  )) {
    const t = times[count++] ?? 0;
    if (!sample) continue;
    sample.draw(context, 0, 0, width, height);
    sample.close();
    yield { t, width, height, data: context.getImageData(0, 0, width, height).data };
  }
}

const detector = loadDetector();
let open: { uri: string; input: Input } | undefined;

async function look({ uri, blob, ...span }: Look): Promise<Span[]> {
  if (open?.uri !== uri) {
    open?.input.dispose();
    open = { uri, input: new Input({ source: new BlobSource(blob), formats: [MP4, QTFF] }) };
  }
  const track = await open.input.getPrimaryVideoTrack();
  if (!track) return [];
  const { rides } = await findRiders(framesOf(track, span), await detector);
  return rides.map(({ startS, endS }) => ({ startS: span.startS + startS, endS: span.startS + endS }));
}

self.onmessage = async ({ data }: MessageEvent<Look>) => self.postMessage(await look(data).catch(() => null));
