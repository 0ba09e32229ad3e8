import type { Position } from '@surf/core/common';
import { FeedBusy } from './source.ts';

const TIMEOUT_MS = 20_000;

/** MET Norway refuses coordinates with more than four decimals. */
export const coordinates = ({ lat, lon }: Position): [string, string] => [lat.toFixed(4), lon.toFixed(4)];

/** A 2xx or 304 reply. Errors leave the address out, since it may hold a key. */
export async function askFeed(url: URL, headers: Record<string, string> = {}): Promise<Response> {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.ok || response.status === 304) return response;
  await response.body?.cancel();
  const message = `${url.host} answered ${response.status}`;
  throw [401, 403, 429].includes(response.status) ? new FeedBusy(message) : new Error(message);
}
