import type { DomainEvent } from '../context.ts';

/** A session's waves changed: a track was imported or deleted, or a wave was struck out or brought back. */
export const wavesChanged: DomainEvent<{ userId: string; sessionId: string }> = { name: 'waves changed' };
