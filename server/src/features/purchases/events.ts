import type { DomainEvent } from '../context.ts';

/** A refund or a dispute has lowered a filmer's balance. The filmer is locked. */
export const shareTakenBack: DomainEvent<{ filmerId: string }> = { name: 'share taken back' };
