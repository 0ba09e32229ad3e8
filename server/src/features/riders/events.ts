import type { Riders } from '@surf/core/riders';
import type { Part } from '../clips/index.ts';
import type { DomainEvent } from '../context.ts';

/** A clip's riders are known and `from` is at hand: once for its copy, and again for its original. */
export const ridersFound: DomainEvent<{ clipId: string; riders: Riders; from: Part }> = {
  name: 'riders found',
};
