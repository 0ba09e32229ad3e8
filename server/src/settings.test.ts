import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

const production = {
  SURF_MODE: 'production',
  DATABASE_URL: 'postgres://surf@database/surf',
  PUBLIC_URL: 'https://surf.example',
  SURF_SECRET: hash('sha256', 'a fixed seed'),
  SURF_PROXY_HOPS: '1',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'mail@surf.example',
  STRIPE_SECRET_KEY: 'sk_live_1',
  STRIPE_WEBHOOK_SECRETS: 'whsec_1',
  OPERATOR_NAME: 'The seller',
  OPERATOR_REPRESENTATIVE: 'Its director',
  OPERATOR_ADDRESS: 'Its address',
  OPERATOR_PHONE: '03-0000-0000',
  OPERATOR_EMAIL: 'help@surf.example',
};

test('with nothing set, the server is local and on loopback', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    SURF_MODE: 'local',
    SURF_HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test('complete production settings are accepted', () => {
  expect(readSettings(production).PUBLIC_URL).toBe('https://surf.example');
});

test('one message lists everything that is wrong', () => {
  const wrong = {
    ...production,
    PORT: 'eighty',
    DATABASE_URL: '',
    SMTP_URL: '',
    STRIPE_SECRET_KEY: '',
    SURF_DEMO: 'true',
    PUBLIC_URL: 'http://surf.example',
  };
  for (const name of ['PORT', 'DATABASE_URL', 'SMTP_URL', 'STRIPE_SECRET_KEY', 'SURF_DEMO', 'PUBLIC_URL']) {
    expect(() => readSettings(wrong)).toThrow(`\n  ${name}: `);
  }
});

test.each([
  'a'.repeat(64),
  '0123456789abcdef'.repeat(4),
  'please-change-this-value-before-going-to-production',
])('production refuses the secret %s', (SURF_SECRET) => {
  expect(() => readSettings({ ...production, SURF_SECRET })).toThrow('too easy to guess');
});

test.each(['APPLE_ID_URL', 'GOOGLE_KEYS_URL', 'STRIPE_API_URL'])('production refuses another %s', (name) => {
  expect(() => readSettings({ ...production, [name]: 'https://other.example' })).toThrow(
    `${name}: for tests only`,
  );
});

test.each([
  [{ STRIPE_SECRET_KEY: 'sk_test_alone' }, 'STRIPE_WEBHOOK_SECRETS'],
  [{ APP_STORE_APP_ID: '1' }, 'APP_STORE_ROOT_CERTS'],
  [{ GOOGLE_PLAY_PACKAGE: 'example.surf' }, 'GOOGLE_PLAY_KEY_FILE'],
  [{ ...production, OPERATOR_PHONE: '' }, 'OPERATOR_PHONE'],
  [{ ...production, SURF_PROXY_HOPS: '' }, 'SURF_PROXY_HOPS'],
])('half a set of settings is refused (%#)', (env, missing) => {
  expect(() => readSettings(env)).toThrow(`${missing}: needed`);
});

test('the Android certificate is read, for app links', () => {
  const ANDROID_CERT_SHA256 = Array(32).fill('AB').join(':');
  expect(readSettings({ ANDROID_CERT_SHA256 })).toMatchObject({ ANDROID_CERT_SHA256 });
});
