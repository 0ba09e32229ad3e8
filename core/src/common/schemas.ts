import { z } from 'zod';

export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });
export const done = z.object({ ok: z.literal(true) });

/** A time in a reply. */
export const isoTime = z.string().meta({ format: 'date-time' });

/**
 * A time in a request, rewritten in UTC, since Postgres refuses some offsets and fractions that ISO 8601 allows.
 * The bounds refuse the 1904 and 1970 that unset camera clocks write.
 */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((time) => new Date(time).toISOString())
  .refine((time) => time >= '1990' && time < '2100', {
    error: 'Expected a time between 1990 and 2099',
  });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A person's text. Postgres cannot store NUL or half a surrogate pair. */
export const userText = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^[^\0\p{Surrogate}]*$/u, { error: 'Holds a character that is not text' });

export const MAX_PAGE_SIZE = 500;
export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
