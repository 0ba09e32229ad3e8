import { ALL_FORMATS, BlobSource, Input } from 'mediabunny';
import type { Position } from '../common/index.ts';

/** Where and when a clip was filmed, from Apple's tags. */
export async function readFootage(
  file: Blob,
): Promise<{ location: Position | null; recordedStart: string | null }> {
  const tags = await new Input({ source: new BlobSource(file), formats: ALL_FORMATS }).getMetadataTags();
  const place = tags.raw?.['com.apple.quicktime.location.ISO6709'];
  const [, lat, lon] = (typeof place === 'string' ? /^([+-][\d.]+)([+-][\d.]+)/.exec(place) : null) ?? [];
  return {
    location: lat && lon ? { lat: Number(lat), lon: Number(lon) } : null,
    recordedStart: tags.date?.toISOString() ?? null,
  };
}
