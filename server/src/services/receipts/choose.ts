import { readFileSync } from 'node:fs';
import { auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { ServiceTools } from '../tools.ts';
import { appleStore } from './apple.ts';
import { googleStore } from './google.ts';
import type { Receipts } from './receipts.ts';
import { standInStore } from './stand-in.ts';

export const receiptsSettings = {
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ROOT_CERTS: z.string().optional(),
  APP_STORE_SANDBOX: z.stringbool().default(false),
  GOOGLE_PLAY_PACKAGE: z.string().optional(),
  GOOGLE_PLAY_KEY_FILE: z.string().optional(),
};
type Settings = z.output<z.ZodObject<typeof receiptsSettings>> & { SURF_MODE: string };

function apple(settings: Settings): Receipts['apple'] {
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appId, APP_STORE_ROOT_CERTS: files } = settings;
  if (!bundleId || !appId || !files) return undefined;
  const rootCertificates = files.split(',').map((file) => readFileSync(file.trim()));
  return appleStore({ rootCertificates, bundleId, appId, sandbox: settings.APP_STORE_SANDBOX });
}

function google(settings: Settings, tools: ServiceTools): Receipts['google'] {
  const { GOOGLE_PLAY_PACKAGE: packageName, GOOGLE_PLAY_KEY_FILE: keyFile } = settings;
  if (!packageName || !keyFile) return undefined;
  const account = z
    .object({ client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(readFileSync(keyFile, 'utf8')));
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  return googleStore(
    packageName,
    { auth: new auth.JWT({ email: account.client_email, key: account.private_key, scopes }) },
    tools,
  );
}

export const chooseReceipts = (settings: Settings, tools: ServiceTools): Receipts => ({
  apple: apple(settings),
  google: google(settings, tools),
  'stand-in': settings.SURF_MODE === 'local' ? standInStore(tools) : undefined,
});
