import type { Position } from '../common/index.ts';

/** One reading of a watch. `at` is in milliseconds since 1970. */
export interface Fix extends Position {
  at: number;
}

/** Health stores hand over positions rather than a file, and the server takes files. */
export function toGpx(fixes: readonly Fix[]): string {
  const points = fixes.map(
    ({ at, lat, lon }) =>
      `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><time>${new Date(at).toISOString()}</time></trkpt>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Surf Clips" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>
${points.join('\n')}
</trkseg></trk></gpx>
`;
}
