import { hash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createDatabase } from '../server/test/database.ts';
import { spawnServer } from '../server/test/process.ts';
import { sampleVideo } from '../server/test/videos.ts';
import { chooseVideos } from './support/main-job.ts';
import { expect, openAs, test } from './support/test.ts';

test('one tab runs the queue, and it resumes where a killed server left off', async ({
  page,
  context,
}, info) => {
  test.slow(true, 'It starts a server twice');
  const file = await sampleVideo({
    size: '640x360',
    tags: {
      'com.apple.quicktime.location.ISO6709': '+35.3150+139.4680/',
      'com.apple.quicktime.creationdate': '2026-11-14T08:00:00+0900',
    },
  });
  const database = process.env.TEST_DATABASE_URL ? await createDatabase(process.env.TEST_DATABASE_URL) : null;
  const env = { SURF_DATA_DIR: info.outputPath('data'), ...(database && { DATABASE_URL: database.url }) };
  let server = await spawnServer(env);
  const filesOnServer = (pattern: string): Buffer[] =>
    globSync(path.join(env.SURF_DATA_DIR, pattern)).map((name) => readFileSync(name));
  try {
    const email = 'filmer@example.com';
    const mailbox = [];
    createInterface(server.child.stdout).on('line', (subject) => mailbox.push({ to: email, subject }));
    await openAs(page, { url: server.url, mailbox }, { email }, '/film');
    await chooseVideos(page, file);

    const uplink = await context.newCDPSession(page);
    const limitTo = (uploadThroughput: number) =>
      uplink.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput,
      });
    await limitTo(10_000);
    await page.getByRole('button', { name: 'Publish 1 clip' }).click();
    await expect
      .poll(async () =>
        Number(await page.getByRole('progressbar', { name: 'Uploading' }).getAttribute('aria-valuenow')),
      )
      .toBeGreaterThan(5);

    const otherTab = await context.newPage();
    await otherTab.goto(`${server.url}/film`);
    await expect(otherTab.getByText('Uploading in another tab')).toBeVisible();

    await server.stop('SIGKILL');
    const offsets: number[] = [];
    page.on(
      'request',
      (request) => request.method() === 'PATCH' && offsets.push(Number(request.headers()['upload-offset'])),
    );
    await limitTo(-1);
    await expect(page.getByText('Cannot reach the server')).toBeVisible();
    server = await spawnServer({ ...env, PORT: new URL(server.url).port });
    for (const tab of [page, otherTab])
      await expect(tab.getByText('safe to erase')).toBeVisible({ timeout: 60_000 });
    expect(offsets.length).toBeGreaterThan(0);
    expect(offsets).not.toContain(0);
    expect(filesOnServer('**/clips/*/master.*').map((bytes) => hash('sha256', bytes))).toEqual([
      hash('sha256', readFileSync(file)),
    ]);
  } finally {
    await server.stop();
    await database?.drop();
  }
});
