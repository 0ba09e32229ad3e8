import { buyClips, openCheckout, publishClip } from '../server/test/actions.ts';
import { setUpPayouts } from '../server/test/market.ts';
import { expectAccessible } from './support/a11y.ts';
import { tinyClip } from './support/card.ts';
import { chooseVideos } from './support/main-job.ts';
import { expect, openAs, test } from './support/test.ts';

test('the screens for filming, buying and making are accessible @sweep', async ({ page, server }) => {
  const [me, other, spot] = [await server.person('Beach camera'), await server.person(), await server.spot()];
  const where = { spotId: spot.id, recordedStart: '2022-06-01T08:00:00+09:00' };
  const [mine, theirs] = await Promise.all([publishClip(me, where), publishClip(other, where)]);
  const unpaid = await openCheckout(me, theirs);
  const [paid] = await Promise.all([buyClips(me, theirs), buyClips(other, mine), setUpPayouts(me)]);

  /** By keyboard, so that whatever this journey reaches needs no pointer. */
  const press = async (name: string | RegExp, role = 'button'): Promise<void> => {
    const control = page.getByRole(role, { name }).last();
    await expect(control).toBeEnabled();
    await control.press(['button', 'link'].includes(role) ? 'Enter' : 'Space');
  };
  const check = (text: string): Promise<void> =>
    test.step(text, async () => {
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await expectAccessible(page);
    });

  await openAs(page, server, me, '/film');
  await check('1 sold');
  await press('1 clip', 'link');
  await press('ride.mp4', 'checkbox');
  await check('1 selected');
  await press(/^Time$/);
  await check('When was this clip filmed?');
  await page.keyboard.press('Escape');
  await press('Back');

  await chooseVideos(page, await tinyClip());
  await press('Kugenuma');
  await check('When did you film these?');
  await press('Ask me after the upload');
  await page.context().setOffline(true);
  await press('Publish 1 clip');
  await check('Waiting for a signal');
  await press('Cancel tiny.mp4');
  await page.context().setOffline(false);

  await press('Earnings', 'tab');
  await check('of ¥1,000');

  await page.goto(`${server.url}/checkout/${unpaid.id}`);
  await check('Waiting for your payment');
  await page.goto(`${server.url}/checkout/${paid.id}`);
  await check('It’s yours');
  await press('Open My clips');
  await check('Purchase history');
  await press('Purchase history');
  await check('Receipt');
  await press('Back');

  await press('Open in Frame studio');
  await press('Mono', 'radio');
  await check('No lettering');
  await press('Save frame');
  await check('Opens an outside store');
  await press('Open saved frames');
  await expect(page.getByRole('button', { name: /Kugenuma.*Mono/ })).toBeVisible();
  await expectAccessible(page);
  await press(/Kugenuma.*Mono/);
  await check('Open this moment in the studio');
  await press('Open this moment in the studio');

  await press('AI art');
  await check('Uses 1 try');
  await press('0 tries left');
  await check('5 tries');
  await press('Beach clean-up');
  await check('Take a photo');
  await press('Back');
  await press('0 tries left');
  await press('Seller’s legal notice');
  await page.getByRole('heading', { level: 2 }).first().waitFor();
  await expectAccessible(page);
});
