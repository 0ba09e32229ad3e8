import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

const production = {
  SURF_MODE: 'production',
  DATABASE_URL: 'postgres://surf@database/surf',
  PUBLIC_URL: 'https://surf.example',
  SURF_SECRET: hash('sha256', 'a fixed seed'),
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
