import { randomUUID } from 'node:crypto';
import { logSession, publishClip } from '../server/test/actions.ts';
import { expectAccessible } from './support/a11y.ts';
import { expect, openAs, signIn, test } from './support/test.ts';

test('a surfer’s screens pass axe, survive 200% zoom and work from the keyboard @sweep', async ({
  page,
  server,
}) => {
  test.slow();
  const [surfer, filmer, blocked] = [
    await server.person('Longboarder'),
    await server.person('Beach camera'),
    await server.person('Drone'),
  ];
  const [spot, outingId] = [await server.spot('jp-kanagawa-tsujido'), randomUUID()];
  await logSession(surfer, spot.id, '2022-05-07T07:30:00+09:00', '2022-05-07T09:00:00+09:00');
  await publishClip(filmer, { spotId: spot.id, outingId, recordedStart: '2022-05-07T08:00:00+09:00' });
  await publishClip(blocked, { spotId: spot.id, recordedStart: '2022-05-07T08:30:00+09:00' });
  await surfer.api.safety.block({ id: blocked.id });
  await surfer.api.alerts.set({ spotId: spot.id, enabled: true });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: spot.lat, longitude: spot.lon });

  const find = (role, name) => page.getByRole(role, { name }).last();
  // Nothing in this journey is clicked.
  const press = (name, role = 'button', key = role === 'button' ? 'Enter' : 'Space') =>
    find(role, name).press(key);
  const back = () => press(/^(Back|戻る)$/);
  const closeSheet = async () => {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };
  const check = async (content) => {
    await content.waitFor();
    await expectAccessible(page);
  };
  const text = (words) => page.getByText(words).filter({ visible: true }).first();

  await test.step('a shared outing and sign-in', async () => {
    await page.goto((await filmer.api.sharing.open({ id: outingId })).url);
    await check(find('checkbox', /^Me: 8:00/));
    await press('Surf Clips', 'link', 'Enter');
    await check(find('button', 'Send me a code'));
    await signIn(page, server, surfer.email);
  });

  await test.step('Home and a spot', async () => {
    await check(find('button', 'Zoom in'));
    await press(/^Check in at/);
    await check(page.getByRole('timer'));
    await press('Search spots');
    await page.getByRole('searchbox').fill('Tsujido');
    await press(/^Tsujido/);
    await check(find('slider', 'Hour of the forecast'));
    await press(/^Conditions/);
    await press(/^SW$/, 'checkbox');
    await check(page.getByRole('checkbox', { name: 'SW', checked: true }));
    await closeSheet();
    await press('Browse clips by day');
    await check(find('button', 'I was there'));
    await back();
    await back();
  });

  await test.step('finding a clip', async () => {
    await press('Clips', 'tab');
    await press(/^Me: 8:00/, 'checkbox');
    await check(find('button', /^Basket/));
    await press(/^Basket/);
    await check(find('button', /^Buy/));
    await closeSheet();
    await press(/^8:00/);
    await check(find('slider', 'Position in the clip'));
    await press('Report or block');
    await check(text('Someone else’s footage'));
    await closeSheet();
    await press('Close');
  });

  await test.step('the log', async () => {
    await press('Log', 'tab');
    await press('Calendar', 'checkbox');
    await check(find('button', 'Previous month'));
    await press(/Tsujido.*1h 30m/);
    await check(find('button', 'Edit session'));
    await press('Edit session');
    await check(find('radio', '4 of 5'));
    await press('Tsujido');
    await page.getByRole('dialog').getByRole('searchbox').fill('Nowhere');
    await press('Suggest a missing spot');
    await check(find('button', 'Use my position'));
    await page.goto(`${server.url}/year/2022`);
    await check(text('Top spots'));
    await back();
  });

  await test.step('the profile and its pages, in Japanese and in the dark', async () => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await press('Profile', 'tab');
    await press('日本語', 'radio');
    await check(text('Longboarder'));
    for (const [row, content] of [
      ['お知らせ', /新着|届きま|クリップ|clips/],
      ['通知設定', '辻堂'],
      ['ブロックした撮影者', 'Drone'],
      ['過去のプリント注文', 'プリント注文はありません'],
      ['ログイン方法', 'メールアドレスを変更'],
      ['アカウントを削除', '削除されるもの'],
    ]) {
      await press(row);
      await check(text(content));
      await back();
    }
  });
});

test('a failed log, a bad link and a script that never arrives each offer a way on', async ({
  page,
  server,
}) => {
  // Refused rather than failed, which spares the waits between automatic tries.
  await page.route(/\/api\/log\b/, (route) => route.fulfill({ status: 403 }));
  await openAs(page, server, await server.person(), '/log');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await expect(page.getByText('0 weeks')).toBeHidden();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('0 weeks')).toBeVisible();

  await page.goto(`${server.url}/spots/mistyped`);
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();

  await page.route('**/screens-*.js', (route) => route.abort());
  await page.goto(`${server.url}/studio/mistyped`);
  await expect(page.getByText('That did not load')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
});
