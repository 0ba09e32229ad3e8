import { parentPort } from 'node:worker_threads';
import { findRiders, type Detect, type Riders } from '@surf/core/riders';
import { loadDetector, ModelsMissing } from '../models/index.ts';
import type { VideoFacts } from '../video/probe.ts';
import { trackingFrames } from './frames.ts';

export interface Search {
  file: string;
  facts: VideoFacts;
  modelsDir: string;
}

/** Every search gets one, even when it is told to stop. */
export type Outcome = { riders: Riders } | { error: unknown; modelsMissing: boolean };

const detectors = new Map<string, Detect>();
let current = new AbortController();

async function search({ file, facts, modelsDir }: Search): Promise<Outcome> {
  const { signal } = (current = new AbortController());
  try {
    const detect = detectors.get(modelsDir) ?? (await loadDetector(modelsDir));
    detectors.set(modelsDir, detect);
    return { riders: await findRiders(trackingFrames(file, facts, signal), detect) };
  } catch (error) {
    return { error, modelsMissing: error instanceof ModelsMissing };
  }
}

parentPort?.on('message', (message: Search | 'stop') => {
  if (message === 'stop') current.abort();
  else void search(message).then((outcome) => parentPort?.postMessage(outcome));
});
