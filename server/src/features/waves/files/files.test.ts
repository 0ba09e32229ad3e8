import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { toGpx, trackProblems } from '@surf/core/waves';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { FitEncoder } from 'fit-file-parser/encoder';
import { expect, onTestFinished, test } from 'vitest';
import { hostileTracks } from '../../../../test/hostile-tracks.ts';
import { shortSurf, TAKE_OFFS_S, toFit, toTcx } from '../../../../test/tracks.ts';
import { readFixes, readSurf } from './index.ts';

const START = '2027-01-05T22:00:00Z';
const fixes = shortSurf({ lat: 35.313, lon: 139.468 }, START);
const [gpx, tcx, fit] = [Buffer.from(toGpx(fixes)), Buffer.from(toTcx(fixes)), toFit(fixes)];
const files = {
  gpx,
  tcx,
  fit,
  'gpx with a byte order mark and no zone': Buffer.from(`\uFEFF${toGpx(fixes).replaceAll('.000Z', '')}`),
  'gpx in reverse order': Buffer.from(toGpx(fixes.toReversed())),
  'chained fit': Buffer.concat([toFit(fixes.slice(0, 600)), toFit(fixes.slice(600))]),
  'gzipped tcx': gzipSync(tcx),
  'zipped fit': Buffer.from(
    zipSync({ '1_ACTIVITY.fit': fit, '__MACOSX/._1_ACTIVITY.fit': fit.subarray(0, 9) }),
  ),
};
const codeOf = (bytes) =>
  readSurf(Buffer.from(bytes)).then(
    () => null,
    (error) => error.code ?? error,
  );

function sealed(file) {
  file.writeUInt16LE(FitEncoder.calculateCRC(file.subarray(0, -2)), file.length - 2);
  return file;
}

test.for(Object.keys(files))('%s gives the same waves', async (name) => {
  const { waves } = await readSurf(files[name]);
  expect(waves.map(({ startAt }) => (startAt - Date.parse(START)) / 1000)).toEqual(TAKE_OFFS_S);
});

test('FIT records may be big-endian, and carry their time in the header', async () => {
  const field = (number) => [number, 4, 0x86];
  const [one, two] = [
    [0x10, 0, 0, 0],
    [0x20, 0, 0, 0],
  ];
  const messages = [
    [0x40, 0, 1, 0, 21, 1, ...field(253)],
    [0x00, 0x40, 0, 0, 30],
    [0x61, 0, 1, 0, 20, 2, ...field(0), ...field(1), 1, 0, 2, 0],
    [0xa0 | 31, ...one, ...two, 9, 9],
    [0xa0 | 2, ...two, ...one, 9, 9],
  ].flat();
  const file = sealed(
    Buffer.from([12, 0x20, 0, 0, messages.length, 0, 0, 0, ...Buffer.from('.FIT'), ...messages, 0, 0]),
  );
  const at = (seconds) => Date.parse('1989-12-31T00:00:00Z') + (2 ** 30 + seconds) * 1000;
  expect(await readFixes(file)).toEqual([
    { at: at(31), lat: 22.5, lon: 45 },
    { at: at(34), lat: 45, lon: 22.5 },
  ]);
});

test.for([
  ['', 'not_a_track'],
  ['<html></html>', 'not_a_track'],
  ['<gpx></gpx>', 'no_positions'],
  [toGpx(fixes).replace(/ lat="[^"]*"/g, ''), 'no_positions'],
  [toGpx(fixes).replace(/<time>.*<\/time>/g, ''), 'no_times'],
  [zipSync({ 'a.fit': fit, 'b.gpx': gpx }), 'several_tracks'],
])('what is no track is refused by its cause (%#)', async ([file, code]) => {
  expect(await codeOf(file)).toBe(code);
});

test('a file that is cut short is refused', async () => {
  const whole = fc.constantFrom(gpx, tcx, fit, files['gzipped tcx'], files['zipped fit']);
  await fc.assert(
    fc.asyncProperty(whole, fc.nat(), async (file, cut) => {
      expect(await codeOf(file.subarray(0, cut % (file.length - 2)))).toBeOneOf([
        'track_damaged',
        'not_a_track',
      ]);
    }),
    { seed: 16, numRuns: 60 },
  );
});

test('a file with bytes changed gives a surf or a refusal, and never crashes', async () => {
  const changes = fc.array(fc.tuple(fc.oneof(fc.nat(60), fc.nat()), fc.nat(255)), {
    minLength: 1,
    maxLength: 8,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.values(files)), changes, async (file, bytes) => {
      const changed = Buffer.from(file);
      for (const [at, value] of bytes) changed[at % changed.length] = value;
      // A mended checksum lets the damage reach the decoder.
      const code = await codeOf(file === fit ? sealed(changed) : changed);
      expect(code).toBeOneOf([null, ...Object.keys(trackProblems)]);
    }),
    { seed: 16, numRuns: 150 },
  );
});

test('bombs are refused within a 48 MB heap, and 300 MB in all', async () => {
  const dir = await mkdtemp(path.join(tmpdir(), 'tracks-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  for (const [name, { make }] of Object.entries(hostileTracks)) await writeFile(path.join(dir, name), make());
  const script = `
    import { readFileSync } from 'node:fs';
    import { readSurf } from ${JSON.stringify(new URL('index.ts', import.meta.url).href)};
    const codes = [];
    // Sampled, because the system's own peak starts from that of the process that forked this one.
    let peakMb = 0;
    const sample = () => (peakMb = Math.max(peakMb, process.memoryUsage.rss() / 2 ** 20));
    setInterval(sample, 1).unref();
    for (const name of process.argv.slice(1)) {
      codes.push(await readSurf(readFileSync(name)).catch(({ code }) => code));
      sample();
      gc();
    }
    console.log(JSON.stringify({ codes, peakMb }));`;
  const flags = ['--max-old-space-size=48', '--expose-gc', '--input-type=module', '--eval', script];
  const { stdout } = await promisify(execFile)(process.execPath, [...flags, ...Object.keys(hostileTracks)], {
    cwd: dir,
  });
  const { codes, peakMb } = JSON.parse(stdout);
  expect(codes).toEqual(Object.values(hostileTracks).map(({ code }) => code));
  expect(peakMb).toBeLessThan(300);
});
