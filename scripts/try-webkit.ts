// A buyer's way from a shared link to a saved file, in WebKit, on the last web build. Run it under `xvfb-run -a`.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { withScratchDir } from '../server/src/platform/scratch.ts';
import { publishClip } from '../server/test/actions.ts';
import { startServer } from '../server/test/server.ts';
import { sampleVideo } from '../server/test/videos.ts';
import { eventually, startWebKit, type Browser } from './webkit/browser.ts';

const ENTER = '\uE007';
const EMAIL = 'buyer@example.com';

/** The last one, since a sheet comes after the page that it covers. */
const button = (start: string): string =>
  `(//*[self::button or @role="button"][not(@disabled)][starts-with(@aria-label, "${start}") or starts-with(normalize-space(), "${start}")])[last()]`;

const server = await startServer();

async function buy(browser: Browser): Promise<void> {
  const filmer = await server.person('Beach camera');
  const clip = await publishClip(filmer, {
    spotId: (await server.spot()).id,
    recordedStart: '2026-07-01T08:00:00+09:00',
  });
  await browser.open((await filmer.api.sharing.open({ id: clip.outingId })).url);

  await browser.click(button('8:00'));
  await eventually('the preview to play', () =>
    browser.evaluate<boolean>(
      `document.querySelector('[data-testid=current-preview] video').currentTime > 0`,
    ),
  );
  await browser.click(button('Buy for'));
  await browser.type('//input[@autocomplete="email"]', EMAIL + ENTER);
  const code = await eventually('the code', () =>
    Promise.resolve(/\d{6}/.exec(server.mailbox.findLast(({ to }) => to === EMAIL)?.subject ?? '')?.[0]),
  );
  await browser.type('//input[@autocomplete="one-time-code"]', code);
  await browser.click(
    `//*[@role="dialog"]//*[self::button or @role="button"][starts-with(normalize-space(), "Buy")]`,
  );
  await browser.click('//button[@value="paid"]');

  const original = await readFile(await sampleVideo());
  await eventually('the saved original', async () => {
    const [name] = await readdir(browser.downloads);
    if (!name) await browser.acceptSave();
    return name?.endsWith('.mp4') && original.equals(await readFile(path.join(browser.downloads, name)));
  });
}

try {
  await withScratchDir(async (home) => {
    await using browser = await startWebKit(home);
    await buy(browser).catch(async (error: unknown) => {
      console.error(await browser.evaluate('location.href + "\\n" + document.body.innerText'));
      throw error;
    });
  });
  console.log('✓ In WebKit, a shared link led to the saved original');
} finally {
  await server.stop();
}
