import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import type { Worker } from 'node:worker_threads';
import type { Riders } from '@surf/core/riders';
import pLimit from 'p-limit';
import { hasModel, MODELS, ModelsMissing, startModelWorker } from '../models/index.ts';
import type { VideoFacts } from '../video/probe.ts';
import type { Outcome, Search } from './riders.worker.ts';

interface SearchOptions {
  signal?: AbortSignal;
  /** Counted from when the clip's turn comes. The default is a minute, and 5 s more for each second of the clip. */
  timeLimitMs?: number;
}

export interface RiderFinder {
  /** False while the models are missing. They may be fetched while the server runs. */
  available(): boolean;
  /** Rejects with `ModelsMissing`, a `TimeoutError`, the signal's reason or the decoder's error. */
  find(file: string, facts: VideoFacts, options?: SearchOptions): Promise<Riders>;
}

/** Half of the cores are left for listing clips. */
const inTurn = pLimit(Math.max(1, Math.min(4, availableParallelism() >> 1)));
/** Left to itself, V8 lets a long clip's garbage pile up. */
const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 };
const idleWorkers: Worker[] = [];

/** Ending a thread inside the ONNX runtime would end the process, so it is asked to stop, and is then used again. */
async function runSearch(search: Search, signal: AbortSignal): Promise<Riders> {
  signal.throwIfAborted();
  const worker = idleWorkers.pop() ?? startModelWorker(new URL('./riders.worker.ts', import.meta.url), HEAP);
  const stop = (): void => worker.postMessage('stop');
  worker.ref();
  worker.postMessage(search);
  signal.addEventListener('abort', stop);
  const [outcome] = (await once(worker, 'message').finally(() =>
    signal.removeEventListener('abort', stop),
  )) as [Outcome];
  worker.unref();
  idleWorkers.push(worker);
  signal.throwIfAborted();
  if ('riders' in outcome) return outcome.riders;
  throw outcome.modelsMissing ? new ModelsMissing(search.modelsDir, MODELS.detector) : outcome.error;
}

export function riderFinder(modelsDir: string): RiderFinder {
  return {
    available: () => hasModel(modelsDir, MODELS.detector),
    find: (file, facts, { signal, timeLimitMs = 60_000 + facts.durationS * 5000 } = {}) =>
      inTurn(() => {
        const timeout = AbortSignal.timeout(Math.ceil(timeLimitMs));
        return runSearch({ file, facts, modelsDir }, signal ? AbortSignal.any([signal, timeout]) : timeout);
      }),
  };
}
