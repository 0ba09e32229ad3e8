import { RUN_FRAMES, splitJpegs } from '@surf/core/studio';
import { api } from '@/platform/api';
import { fetchLink } from '@/platform/fetch-link';
import type { FrameSource } from './source';

export async function openServerSource(clipId: string): Promise<FrameSource> {
  const read = async (index: number, size: 'screen' | 'full', signal: AbortSignal): Promise<Uint8Array> => {
    const { url } = await api.studio.frameLink({ id: clipId, index, size }, { signal });
    return fetchLink(url, { signal });
  };
  return {
    kind: 'server',
    clipId,
    timesMs: (await api.studio.frameTimes({ id: clipId })).timesMs,
    runFrames: RUN_FRAMES,
    run: async (first, signal) => splitJpegs(await read(first, 'screen', signal)),
    full: (index, signal) => read(index, 'full', signal),
  };
}
