import { ORPCError } from '@orpc/client';
import { currentLocale } from './i18n';

/** Calls a signed link. It fails as an API call does, so that the same messages and retries apply. */
export async function fetchLink(url: string, init?: RequestInit): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(url, { ...init, headers: { 'accept-language': currentLocale() } });
  if (response.ok) return new Uint8Array(await response.arrayBuffer());
  const { code, message } = (await response.json()) as { code: string; message: string };
  throw new ORPCError(code, { status: response.status, message });
}
