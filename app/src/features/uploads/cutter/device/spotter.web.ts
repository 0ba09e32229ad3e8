import { DETECTOR_PATH } from '@surf/core/riders';
import type { Span } from '@surf/core/uploads';
import { blobOf } from '../../device/blobs.web';
import { canChooseFolder as onLaptop } from '../../device/picker';
import type * as Native from './spotter';
import type { Look } from './spotter.worker';

/** Each holds a decoder and a detector, and the rest of the laptop is for playing. */
const AT_ONCE = 2;

function openSpotter(): Native.Spotter {
  const worker = new Worker('/cutter/spotter.js', { type: 'module' });
  const broken = new Promise<never>(
    (_, reject) => (worker.onerror = () => reject(new Error('The worker failed'))),
  );
  broken.catch(() => {});
  return {
    async look({ file, startS, endS }) {
      worker.postMessage({ uri: file.uri, blob: blobOf(file), startS, endS } satisfies Look);
      const reply = new Promise<MessageEvent<Span[] | null>>((resolve) => (worker.onmessage = resolve));
      const { data: rides } = await Promise.race([reply, broken]);
      if (!rides) throw new Error('The detector could not run');
      return rides;
    },
    close: () => worker.terminate(),
  };
}

export const openSpotters: typeof Native.openSpotters = async () => {
  const possible =
    onLaptop && 'VideoDecoder' in window && (await fetch(DETECTOR_PATH, { method: 'HEAD' })).ok;
  return possible
    ? Array.from({ length: Math.min(AT_ONCE, navigator.hardwareConcurrency) }, openSpotter)
    : [];
};
