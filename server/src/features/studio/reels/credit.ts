import type { users } from '../../accounts/index.ts';

/** What a reel says of the person who filmed it. */
export const creditOf = ({ displayName }: typeof users.$inferSelect): string => displayName || 'Surf Clips';
