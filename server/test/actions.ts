import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { NewClip, OwnClip } from '@surf/core/clips';
import type { Checkout } from '@surf/core/purchases';
import type { Session } from '@surf/core/sessions';
import type { Person } from './server.ts';
import { sampleVideo } from './videos.ts';

type Actor = Pick<Person, 'api'>;

export const sendBytes = (uploadUrl: string, bytes: Uint8Array, offset = 0): Promise<Response> =>
  fetch(uploadUrl, {
    method: 'PATCH',
    headers: {
      'Tus-Resumable': '1.0.0',
      'Upload-Offset': String(offset),
      'Content-Type': 'application/offset+octet-stream',
    },
    body: new Uint8Array(bytes),
  });

type ClipDetails = Partial<NewClip> & Pick<NewClip, 'spotId' | 'recordedStart'> & { file?: string };

/** Uploads a file over HTTP and waits until it is published, held or refused. */
export async function publishClip(filmer: Actor, { file, ...details }: ClipDetails): Promise<OwnClip> {
  const source = file ?? (await sampleVideo());
  const bytes = await readFile(source);
  const defaults = {
    id: randomUUID(),
    priceJpy: 1000,
    fileName: path.basename(source),
    sizeBytes: bytes.length,
  };
  const { id, uploadUrl } = await filmer.api.clips.create({ ...defaults, ...details });
  const response = await sendBytes(uploadUrl, bytes);
  if (!response.ok) throw new Error(`The upload failed: ${await response.text()}`);
  return settled(filmer, id);
}

/** The clip, once the server has finished processing it. */
export async function settled(filmer: Actor, id: string): Promise<OwnClip> {
  for (;;) {
    const clip = await filmer.api.clips.get({ id });
    if (clip.state !== 'processing' || (clip.hold && clip.original === 'verified')) return clip;
    await sleep(40);
  }
}

export const logSession = (surfer: Actor, spotId: string, startAt: string, endAt: string): Promise<Session> =>
  surfer.api.sessions.add({ id: randomUUID(), spotId, startAt, endAt });

type Priced = Pick<OwnClip, 'id' | 'priceJpy'>;

export const openCheckout = (buyer: Actor, ...clips: Priced[]): Promise<Checkout> =>
  buyer.api.purchases.startCheckout({
    id: randomUUID(),
    clipIds: clips.map((clip) => clip.id),
    amountJpy: clips.reduce((sum, clip) => sum + clip.priceJpy, 0),
  });

/** Presses a button on the stand-in's page. */
export const pay = (checkout: Checkout, outcome: 'paid' | 'failed' = 'paid'): Promise<Response> =>
  fetch(checkout.checkoutUrl, { method: 'POST', body: new URLSearchParams({ outcome }), redirect: 'manual' });

export async function buyClips(buyer: Actor, ...clips: Priced[]): Promise<Checkout> {
  const checkout = await openCheckout(buyer, ...clips);
  await pay(checkout);
  return buyer.api.purchases.checkout({ id: checkout.id });
}
