import { hash } from 'node:crypto';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { loopbackService } from '../../../test/loopback-service.ts';
import { withScratchDir } from '../../platform/scratch.ts';
import { fetchModel, loadDetector, ModelsMissing, readModel, startModelWorker, type Model } from './index.ts';

const weights = JSON.stringify('weights');
const makers = await loopbackService(({ url: { pathname } }) => {
  if (pathname === '/release') return { status: 302, headers: { Location: '/stored' } };
  if (pathname === '/silent') return new Promise(() => undefined);
  const json = { '/stored': 'weights', '/swapped': 'weighty', '/longer': 'weights'.repeat(1000) }[pathname];
  return json ? { json } : { status: 404 };
});
afterAll(() => makers.close());

const modelAt = (address: string): Model => ({
  file: 'model.onnx',
  url: makers.url + address,
  sha256: hash('sha256', weights),
  bytes: weights.length,
});

test('a model is fetched once, through its makers’ redirect, and again only if it is damaged', () =>
  withScratchDir(async (scratch) => {
    const [dir, model] = [path.join(scratch, 'models'), modelAt('/release')];
    expect(await fetchModel(dir, model)).toBe('fetched');
    const asked = makers.requests.length;
    expect(await fetchModel(dir, model)).toBe('present');
    expect(makers.requests).toHaveLength(asked);

    await writeFile(path.join(dir, model.file), 'cut off');
    await expect(readModel(dir, model)).rejects.toThrow(ModelsMissing);
    expect(await fetchModel(dir, model)).toBe('fetched');
    expect(String(await readModel(dir, model))).toBe(weights);
    expect(await readdir(dir)).toEqual([model.file]);
  }));

test.each([
  ['/swapped', 'hash', undefined],
  ['/longer', 'hash', undefined],
  ['/gone', '404', undefined],
  ['/silent', 'timeout', 50],
])('nothing is kept from %s', (address, reason, timeLimitMs) =>
  withScratchDir(async (dir) => {
    await expect(fetchModel(dir, modelAt(address), timeLimitMs)).rejects.toThrow(reason);
    expect(await readdir(dir)).toEqual([]);
  }),
);

test('the runtime cannot load with its telemetry on, and a model’s thread starts with it off', async () => {
  vi.stubEnv('ORT_DISABLE_TELEMETRY', '0');
  await expect(loadDetector('.')).rejects.toThrow('telemetry');

  const script = `import { parentPort } from 'node:worker_threads'; parentPort.postMessage(process.env.ORT_DISABLE_TELEMETRY)`;
  const worker = startModelWorker(new URL(`data:text/javascript,${encodeURIComponent(script)}`));
  expect(await once(worker, 'message')).toEqual(['1']);
  // Native code reads the process's environment, and not the thread's copy.
  expect(process.env.ORT_DISABLE_TELEMETRY).toBe('1');
});
