import type { ClipSample } from '@surf/core/log';
import { sql } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';

type Thumbs = [id: string, key: string][] | null;

/** An aggregate over `clips`: the first three that have a picture. */
export const firstThumbs = sql<Thumbs>`to_json((
  array_agg(json_build_array(${clips.id}, ${clips.thumbKey}) order by ${clips.recordedStart}, ${clips.id})
  filter (where ${clips.thumbKey} is not null))[1:3])`;

export const signThumbs = ({ storage }: Context, thumbs: Thumbs): Promise<ClipSample['clips']> =>
  Promise.all((thumbs ?? []).map(async ([id, key]) => ({ id, thumbUrl: await storage.signedUrl(key) })));
