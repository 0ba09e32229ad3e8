import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@surf/core/common';
import type { Clock } from './clock.ts';
import { Refusal } from './refusal.ts';

export const LINK_LIFETIME_MS = 15 * MINUTE_MS;

export interface Signer {
  key: Buffer;
  sign(text: string | Buffer): string;
  verify(text: string | Buffer, signature: string): boolean;
}

/** Each purpose has a key of its own, so a signature made for one is worthless for another. */
export function createSigner(secret: string, purpose: string): Signer {
  const key = Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  const sign = (text: string | Buffer): string => createHmac('sha256', key).update(text).digest('base64url');
  return {
    key,
    sign,
    verify(text, signature) {
      const [expected, given] = [Buffer.from(sign(text)), Buffer.from(signature)];
      return expected.length === given.length && timingSafeEqual(expected, given);
    },
  };
}

export interface Links {
  /** An absolute, expiring link to `path` (already URL-safe, and free to hold a query). */
  sign(path: string, lifetimeMs?: number): string;
  /** Refuses a request whose path and query are not exactly those of an unexpired link. */
  check(requestUrl: string): void;
}

export function createLinks(signer: Signer, clock: Clock, publicUrl: string): Links {
  return {
    sign(path, lifetimeMs = LINK_LIFETIME_MS) {
      const expires = Math.floor((clock.now().getTime() + lifetimeMs) / 1000);
      const unsigned = `${path}${path.includes('?') ? '&' : '?'}expires=${expires}`;
      return `${publicUrl}${unsigned}&signature=${signer.sign(unsigned)}`;
    },
    check(requestUrl) {
      const [, unsigned = '', expires = '', signature = ''] =
        /^(.*[?&]expires=(\d+))&signature=([\w-]+)$/.exec(requestUrl) ?? [];
      if (!signer.verify(unsigned, signature)) {
        throw new Refusal(403, 'link_invalid', {
          en: 'This link is not valid.',
          ja: 'このリンクは無効です。',
        });
      }
      if (Number(expires) * 1000 < clock.now().getTime()) {
        throw new Refusal(403, 'link_expired', {
          en: 'This link has expired.',
          ja: 'リンクの有効期限が切れています。',
        });
      }
    },
  };
}
