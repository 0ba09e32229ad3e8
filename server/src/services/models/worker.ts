import { Worker, type ResourceLimits } from 'node:worker_threads';

/**
 * Starts a thread that may load a model. The ONNX runtime sends telemetry unless the process's own environment
 * forbids it, and a thread's `process.env` is only a copy of that, so it is set here.
 */
export function startModelWorker(script: URL, resourceLimits?: ResourceLimits): Worker {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return new Worker(script, { resourceLimits });
}
