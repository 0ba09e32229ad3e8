import { on } from 'node:events';
import { parentPort, type Transferable, type Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { untilAborted } from '../../platform/abort.ts';
import { startModelWorker } from './worker.ts';

type Reply<Result> = { done: number } | { result: Result } | { error: unknown };
type Parcel<Content> = [Content, Transferable[]?];

interface Watch {
  signal?: AbortSignal;
  onProgress?: (done: number) => void;
}

/**
 * One thread that does tasks in turn. A new one each time would start cold, and leave its 200 MB with the allocator,
 * which keeps memory apart for each thread. An aborted task is left to finish, since a model cannot be stopped safely.
 */
export function modelThread<Task, Result>(
  script: URL,
): (prepare: () => Promise<Parcel<Task>>, watch?: Watch) => Promise<Result> {
  const inTurn = pLimit(1);
  let thread: Worker | undefined;

  async function run(prepare: () => Promise<Parcel<Task>>, { signal, onProgress }: Watch): Promise<Result> {
    signal?.throwIfAborted();
    // A new thread loads while the task is prepared.
    const worker = (thread ??= startModelWorker(script).once('exit', () => (thread = undefined)));
    worker.ref();
    const replies = on(worker, 'message', { close: ['exit'] }) as AsyncIterableIterator<[Reply<Result>]>;
    try {
      worker.postMessage(...(await prepare()));
      for await (const [reply] of replies) {
        if ('result' in reply) return reply.result;
        if ('error' in reply) throw reply.error;
        onProgress?.(reply.done);
      }
      throw new Error('The model’s thread ended without an answer');
    } finally {
      await replies.return?.();
      worker.unref();
    }
  }
  return (prepare, watch = {}) => {
    const result = inTurn(run, prepare, watch);
    return watch.signal ? untilAborted(result, watch.signal) : result;
  };
}

/** The thread's side of `modelThread`. */
export function answerTasks<Task, Result>(
  work: (task: Task, report: (done: number) => void) => Promise<Parcel<Result>>,
): void {
  const reply = (message: Reply<Result>, transfer?: Transferable[]): void =>
    parentPort?.postMessage(message, transfer);
  parentPort?.on('message', (task: Task) => {
    work(task, (done) => reply({ done })).then(
      ([result, transfer]) => reply({ result }, transfer),
      (error: unknown) => reply({ error }),
    );
  });
}
