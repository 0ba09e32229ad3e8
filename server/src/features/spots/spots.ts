import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { spots, type SpotRow } from './tables.ts';

export async function getSpot(db: Db, spotId: string): Promise<SpotRow> {
  const [spot] = await db.select().from(spots).where(eq(spots.id, spotId));
  if (spot) return spot;
  throw new Refusal(404, 'unknown_spot', {
    en: 'There is no such spot.',
    ja: 'このポイントは登録されていません。',
  });
}
