import { z } from 'zod';

/** Old handles stay their owner's, so this many is all that one account can hold. */
export const MAX_HANDLES = 10;

/** The name in a filmer's address, `/@handle`. A Japanese keyboard's full-width letters are read as plain ones. */
export const handleSchema = z
  .string()
  .max(100)
  .overwrite((text) => text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase())
  .regex(/^[a-z0-9][a-z0-9_.-]{1,28}[a-z0-9]$/, {
    error: 'Expected 3 to 30 letters and digits, with _ . or - between them',
  });

const RESERVED = new Set(
  `about abuse account accounts admin administrator alerts api app apple billing card checkout clips contact demo earnings
  everyone film filmer filmers google help home inbox info instagram legal line log login logout mail media moderator
  news noreply null official operator payment payments privacy profile purchases root security settings share signin
  signup spot spots staff stripe support surf system team terms undefined www`.split(/\s+/),
);

/** Names that could pass for the service itself, however they are punctuated or numbered. */
export function isReservedHandle(handle: string): boolean {
  const letters = handle.replace(/[_.-]|\d+$/g, '');
  return RESERVED.has(letters) || letters.startsWith('surfclips');
}

export const pagePath = (handle: string): string => `/@${handle}`;
