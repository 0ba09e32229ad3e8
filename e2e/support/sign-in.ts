import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/server.ts';

/** Fills in the e-mail sign-in that is on screen, with the code from the test mailbox. In either language. */
export async function signIn(page: Page, server: TestServer, email: string): Promise<void> {
  await page.locator('input[autocomplete=email]').fill(email);
  await page.keyboard.press('Enter');
  const field = page.locator('input[autocomplete=one-time-code]');
  await field.waitFor();
  await field.fill(
    /\d{6}/.exec(
      server.mailbox.findLast(({ to, subject }) => to === email && /\d{6}/.test(subject))?.subject ?? '',
    )?.[0] ?? '',
  );
  await field.waitFor({ state: 'detached' });
}

/** Opens the app at `path` as this person. */
export async function openAs(
  page: Page,
  server: TestServer,
  person: { email: string },
  path = '/',
): Promise<void> {
  await page.goto(server.url + path);
  await signIn(page, server, person.email);
}
