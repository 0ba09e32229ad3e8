import { DAY_MS, distanceM, id, plusMs } from '@surf/core/common';
import type { suggestionSchema } from '@surf/core/spots';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { z } from 'zod';
import { idTaken, Refusal } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import type { Command } from '../feature.ts';
import { getSpot } from './spots.ts';
import { spots, spotSuggestions } from './tables.ts';

const MAX_A_DAY = 20;

export async function suggestSpot(
  { db, clock }: Context,
  userId: string,
  input: z.output<typeof suggestionSchema>,
): Promise<void> {
  const [known] = await db.select().from(spotSuggestions).where(eq(spotSuggestions.id, input.id));
  if (known && known.userId !== userId) throw idTaken();
  if (known) return;
  if (input.spotId) await getSpot(db, input.spotId);
  const today = and(
    eq(spotSuggestions.userId, userId),
    gt(spotSuggestions.createdAt, plusMs(clock.now(), -DAY_MS)),
  );
  // Not a 429, which the app's outbox would wait out with every check-in stuck behind it.
  if ((await db.$count(spotSuggestions, today)) >= MAX_A_DAY) {
    throw new Refusal(422, 'too_many_suggestions', {
      en: `You can send ${MAX_A_DAY} suggestions a day. Try again tomorrow.`,
      ja: `提案は1日${MAX_A_DAY}件までです。明日もう一度お試しください。`,
    });
  }
  await db
    .insert(spotSuggestions)
    .values({ ...input, userId, createdAt: clock.now() })
    .onConflictDoNothing();
}

export const suggestionsCommand: Command = {
  usage: 'spots suggestions',
  description: 'List the missing spots and better pins that users have suggested',
  options: { '--close <id>': 'Take one off the list, once it is dealt with' },
  async run({ db, clock }, input) {
    const { close } = z.object({ close: id.optional() }).parse(input);
    if (close) {
      const closed = await db
        .update(spotSuggestions)
        .set({ closedAt: clock.now() })
        .where(eq(spotSuggestions.id, close))
        .returning();
      if (closed.length === 0) throw new Error(`There is no suggestion ${close}.`);
      return { summary: 'Closed the suggestion.' };
    }
    const open = await db
      .select({ suggestion: spotSuggestions, spot: spots })
      .from(spotSuggestions)
      .leftJoin(spots, eq(spots.id, spotSuggestions.spotId))
      .where(isNull(spotSuggestions.closedAt))
      .orderBy(spotSuggestions.createdAt);
    return {
      summary: `Open suggestions: ${open.length}.`,
      rows: open.map(({ suggestion: { id, name, lat, lon, note, createdAt }, spot }) => ({
        id,
        name,
        lat,
        lon,
        moves: spot?.slug ?? null,
        byM: spot && Math.round(distanceM(spot, { lat, lon })),
        note,
        sent: createdAt.toISOString(),
      })),
    };
  },
};
