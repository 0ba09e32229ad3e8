import type { Localized } from '@surf/core/common';

/** A request or command that is turned down, with a stable code and a reason that its sender can act on. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly text: Localized;

  constructor(status: number, code: string, text: Localized) {
    super(text.en);
    this.status = status;
    this.code = code;
    this.text = text;
  }
}

/** Also the answer for what belongs to someone else, so that ids reveal nothing. */
export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', { en: 'This is not available.', ja: '見つかりませんでした。' });

export const idTaken = (): Refusal =>
  new Refusal(409, 'id_taken', { en: 'That id is already in use.', ja: 'このIDはすでに使われています。' });

export function orNotFound<T>(found: T | null | undefined): T {
  if (found === undefined || found === null) throw notFound();
  return found;
}
