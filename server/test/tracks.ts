import { randomUUID } from 'node:crypto';
import type { Position } from '@surf/core/common';
import { madeUpSurf, toGpx, type Fix, type ImportedTrack } from '@surf/core/waves';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import type { Person } from './server.ts';

export const TAKE_OFFS_S = [120, 400, 700, 1000];

/** Twenty minutes with four rides of ten seconds. */
export const shortSurf = (peak: Position, startAt: string): Fix[] =>
  madeUpSurf({
    peak,
    shoreDeg: 0,
    startAt: Date.parse(startAt),
    lengthS: 1200,
    rides: TAKE_OFFS_S.map((startS) => ({ startS, endS: startS + 10 })),
  });

export function toFit(fixes: Fix[]): Buffer {
  const encoder = new FitEncoder();
  const semicircles = (degrees: number): number => Math.round((degrees / 180) * 2 ** 31);
  for (const { at, lat, lon } of fixes)
    encoder.writeMessage(20, [
      { number: 253, size: 4, baseType: FitBaseType.Uint32, value: FitEncoder.toFitTimestamp(new Date(at)) },
      { number: 3, size: 1, baseType: FitBaseType.Uint8, value: 120 },
      { number: 0, size: 4, baseType: FitBaseType.Sint32, value: semicircles(lat) },
      { number: 1, size: 4, baseType: FitBaseType.Sint32, value: semicircles(lon) },
    ]);
  return Buffer.from(encoder.close());
}

/** With the leading spaces that Strava writes. */
export function toTcx(fixes: Fix[]): string {
  const points = fixes.map(
    ({ at, lat, lon }) =>
      `<Trackpoint><Time>${new Date(at).toISOString()}</Time><Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position></Trackpoint>`,
  );
  return `    <?xml version="1.0"?><TrainingCenterDatabase><Activities><Activity><Lap><Track>${points.join('')}</Track></Lap></Activity></Activities></TrainingCenterDatabase>`;
}

export async function sendTrack(
  surfer: Pick<Person, 'api'>,
  file: string | Uint8Array,
  id: string = randomUUID(),
): Promise<Response> {
  const { uploadUrl } = await surfer.api.waves.startImport({ id });
  return fetch(uploadUrl, { method: 'PUT', body: typeof file === 'string' ? file : new Uint8Array(file) });
}

export async function importSurf(
  surfer: Pick<Person, 'api'>,
  peak: Position,
  startAt: string,
  id?: string,
): Promise<ImportedTrack> {
  const reply = await sendTrack(surfer, toGpx(shortSurf(peak, startAt)), id);
  if (!reply.ok) throw new Error(await reply.text());
  return (await reply.json()) as ImportedTrack;
}
