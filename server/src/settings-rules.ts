type Env = Record<string, string | undefined>;

/** Settings that are of no use without each other. */
const TOGETHER = [
  ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRETS'],
  ['APP_STORE_BUNDLE_ID', 'APP_STORE_APP_ID', 'APP_STORE_ROOT_CERTS'],
  ['GOOGLE_PLAY_PACKAGE', 'GOOGLE_PLAY_KEY_FILE'],
  ['APPLE_TEAM_ID', 'APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_KEY'],
];

const legalNotice = 'the legal notice must name the seller';
const NEEDED_IN_PRODUCTION = {
  DATABASE_URL: 'the embedded database is for local mode',
  PUBLIC_URL: 'links and mail hold this address',
  SURF_SECRET: 'make one with "openssl rand -hex 32"',
  SMTP_URL: 'sign-in codes would be printed in the terminal',
  MAIL_FROM: 'mail needs a sender',
  STRIPE_SECRET_KEY: 'the stand-in provider takes no money',
  OPERATOR_NAME: legalNotice,
  OPERATOR_REPRESENTATIVE: legalNotice,
  OPERATOR_ADDRESS: legalNotice,
  OPERATOR_PHONE: legalNotice,
  OPERATOR_EMAIL: legalNotice,
};

/** Whoever answers at these can sign in as anyone, or call any checkout paid. */
const FOR_TESTS_ONLY = ['APPLE_ID_URL', 'GOOGLE_KEYS_URL', 'STRIPE_API_URL'];

/** A phrase or a repeated pattern, as opposed to 32 random bytes in hex or base64. */
const isWeak = (secret: string): boolean =>
  !/^[\w+/=-]{43,}$/.test(secret) ||
  new Set(secret).size < 12 ||
  /(.{8}).*\1|secret|password|change|example/i.test(secret);

function productionProblems(env: Env, demo: boolean): (string | false | undefined)[] {
  return [
    ...Object.entries(NEEDED_IN_PRODUCTION).map(
      ([name, why]) => !env[name] && `${name}: needed in production: ${why}`,
    ),
    ...FOR_TESTS_ONLY.map((name) => env[name] && `${name}: for tests only; leave it unset in production`),
    env.SURF_SECRET &&
      isWeak(env.SURF_SECRET) &&
      `SURF_SECRET: too easy to guess; ${NEEDED_IN_PRODUCTION.SURF_SECRET}`,
    env.SURF_ROLE !== 'worker' &&
      !env.SURF_PROXY_HOPS &&
      'SURF_PROXY_HOPS: needed in production: say how many of your proxies add to X-Forwarded-For (usually 1), or everyone shares one address and its limits',
    env.PUBLIC_URL?.startsWith('http:') && 'PUBLIC_URL: must be https in production',
    env.APPLE_BUNDLE_ID &&
      !env.APPLE_SIGN_IN_KEY &&
      'APPLE_SIGN_IN_KEY: needed to revoke Apple sign-in when an account is deleted',
    demo && 'SURF_DEMO: the demo is for local mode',
  ];
}

/** What is wrong with the settings taken together. */
export function combinationProblems(env: Env, demo: boolean): string[] {
  const incomplete = TOGETHER.flatMap((names) => {
    const given = names.find((name) => env[name]);
    return names.map((name) => given && !env[name] && `${name}: needed with ${given}`);
  });
  return [
    ...incomplete,
    (env.SURF_ROLE === 'api' || env.SURF_ROLE === 'worker') &&
      !env.DATABASE_URL &&
      'DATABASE_URL: needed for separate API and worker processes',
    ...(env.SURF_MODE === 'production' ? productionProblems(env, demo) : []),
  ].filter((problem) => typeof problem === 'string');
}
