import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { NewClip, OwnClip } from '@surf/core/clips';
import { sendBytes } from './actions.ts';
import type { Person } from './server.ts';

/** One clip's upload, a step at a time. */
export interface Upload {
  id: string;
  bytes: Buffer;
  sendCopy(file: string): Promise<void>;
  sendOriginal(): Promise<Response>;
  until(test: (clip: OwnClip) => boolean): Promise<OwnClip>;
}

export const isListed = (clip: OwnClip): boolean => clip.state === 'published';
export const isSettled = (clip: OwnClip): boolean => clip.original === 'verified' || clip.state === 'removed';

export async function beginUpload(
  { api }: Pick<Person, 'api'>,
  file: string,
  details: Partial<NewClip> & Pick<NewClip, 'spotId'>,
): Promise<Upload> {
  const bytes = await readFile(file);
  const { id, uploadUrl } = await api.clips.create({
    ...{ id: randomUUID(), recordedStart: '2026-07-01T07:42:00.000Z', priceJpy: 1000 },
    ...{ fileName: path.basename(file), sizeBytes: bytes.length, ...details },
  });
  return {
    id,
    bytes,
    async sendCopy(copyFile) {
      const copy = await readFile(copyFile);
      const original = { width: 1920, height: 1080, fps: 30 };
      const started = await api.clips.startCopy({
        id,
        copyId: randomUUID(),
        sizeBytes: copy.length,
        original,
      });
      await sendBytes(String(started.uploadUrl), copy);
    },
    sendOriginal: () => sendBytes(uploadUrl, bytes),
    async until(test) {
      for (; ; await sleep(40)) {
        const clip = await api.clips.get({ id });
        if (test(clip)) return clip;
      }
    },
  };
}
