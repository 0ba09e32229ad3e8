import type Stripe from 'stripe';

export const secondsOf = (time: Date): number => Math.floor(time.getTime() / 1000);

export const idOf = (object: string | { id: string } | null): string | null =>
  typeof object === 'string' ? object : (object?.id ?? null);

/** Metadata has 50 keys of 500 characters each, so a memo is spread over several. */
export const memoFields = (memo = ''): Stripe.MetadataParam =>
  Object.fromEntries((memo.match(/[^]{1,500}/g) ?? []).map((part, index) => [`memo${index}`, part]));

export const memoOf = (metadata: Stripe.Metadata | null): string | null =>
  Array.from({ length: 50 }, (_, index) => metadata?.[`memo${index}`] ?? '').join('') || null;
