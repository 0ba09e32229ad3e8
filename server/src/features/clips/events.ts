import type { DomainEvent } from '../context.ts';
import type { ClipRow } from './tables.ts';

/** A clip became watchable, or a watchable one moved to another spot or time. */
export const clipListed: DomainEvent<ClipRow> = { name: 'clip listed' };

/** The original of a clip that was already listed has been verified, so the clip can now be bought. */
export const clipBuyable: DomainEvent<ClipRow> = { name: 'clip buyable' };

/** The server refused a clip, or holds it for its filmer's answer. */
export const clipNeedsFilmer: DomainEvent<ClipRow> = { name: 'clip needs its filmer' };

/** A clip is gone for good, and whatever was made from it should go too. */
export const clipRemoved: DomainEvent<{ clipId: string }> = { name: 'clip removed' };
