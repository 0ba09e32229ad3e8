import { sql, type SQL } from 'drizzle-orm';
import { blockedBy } from '../safety/index.ts';
import { filmerFollows, spotFollows } from './tables.ts';

export const followersOf = ({ filmerId, spotId }: { filmerId: string; spotId: string }): SQL => sql`
  select user_id from ${filmerFollows} where filmer_id = ${filmerId}
  union select user_id from ${spotFollows} where spot_id = ${spotId}`;

/** Of the `user_id`s that `people` selects, those who may hear from the filmer. */
export const willingToHear = (people: SQL, filmerId: string): SQL => sql`
  select user_id from (${people}) people
  where user_id <> ${filmerId} and not ${blockedBy(sql`people.user_id`, filmerId)}`;
