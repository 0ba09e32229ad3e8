import { ORPCError } from '@orpc/client';
import { verdictSchema, type Verdict } from '@surf/core/art';
import type { Position } from '@surf/core/common';
import { api } from '@/platform/api';
import { currentLocale } from '@/platform/i18n';
import type { Jpeg } from './photo-size';

export interface Photo {
  id: string;
  bytes: Jpeg;
  position: Position;
}

/** Sending a photo again gives the same verdict and no more tries. */
export async function sendPhoto({ id, bytes, position: { lat, lon } }: Photo): Promise<Verdict> {
  const { uploadUrl } = await api.cleanup.start({ id, lat, lon });
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    body: bytes,
    headers: { 'content-type': 'image/jpeg', 'accept-language': currentLocale() },
  });
  const reply = (await response.json()) as { code: string; message: string };
  if (!response.ok) throw new ORPCError(reply.code, { status: response.status, message: reply.message });
  return verdictSchema.parse(reply);
}
