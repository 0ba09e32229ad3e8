import { findWaves, MAX_TRACK_BYTES, type Fix, type Surf } from '@surf/core/waves';
import { isFit, readFit } from './fit.ts';
import { collectFixes } from './recording.ts';
import { asDamage, trackRefusal } from './refusal.ts';
import { unpack } from './unpack.ts';
import { readXml, xmlStart } from './xml.ts';

export { trackRefusal };

/** A file's fixes in time order, or a refusal that names the cause. The format is told by content, not by name. */
export async function readFixes(bytes: Buffer): Promise<Fix[]> {
  if (bytes.length > MAX_TRACK_BYTES) throw trackRefusal('track_too_large');
  const file = await unpack(bytes).catch(asDamage);
  const read = isFit(file) ? readFit : xmlStart(file) >= 0 ? readXml : null;
  if (!read) throw trackRefusal('not_a_track');
  return collectFixes((add) => read(file, add)).catch(asDamage);
}

export async function readSurf(bytes: Buffer): Promise<Surf> {
  const surf = findWaves(await readFixes(bytes));
  if (typeof surf === 'string') throw trackRefusal(surf);
  return surf;
}
