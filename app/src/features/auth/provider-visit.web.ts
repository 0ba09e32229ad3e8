import type { IdentityProof } from '@surf/core/auth';
import { visitAndReturn } from '@/platform/browser';
import { UserError } from '@/platform/errors';
import { currentLocale } from '@/platform/i18n';
import { newId } from '@/platform/new-id';
import { strings } from './strings';

// OpenID Connect by redirect. The providers' own buttons would run their scripts on a page that holds our tokens.
const PROVIDERS = {
  google: {
    url: 'https://accounts.google.com/o/oauth2/v2/auth',
    params: { response_type: 'id_token', scope: 'openid', prompt: 'select_account' },
    backedOut: 'access_denied',
  },
};
export type WebProvider = keyof typeof PROVIDERS;

const STORAGE_KEY = 'provider visit';

export interface Visit {
  provider: WebProvider;
  nonce: string;
  state: string;
  /** The path of the screen that the person left. */
  from: string;
}

async function sha256(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Leaves for the provider's page, which answers in the fragment of `/signed-in`. */
export async function visitProvider(provider: WebProvider, clientId: string): Promise<void> {
  const visit: Visit = {
    provider,
    nonce: newId(),
    state: newId(),
    from: location.pathname + location.search,
  };
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(visit));
  const { url, params } = PROVIDERS[provider];
  const query = new URLSearchParams({
    ...params,
    client_id: clientId,
    redirect_uri: `${location.origin}/signed-in`,
    nonce: await sha256(visit.nonce),
    state: visit.state,
  });
  await visitAndReturn(`${url}?${String(query).replaceAll('+', '%20')}`);
}

/** The visit that this tab set out on, once only. */
export function endVisit(): Visit | null {
  const saved = sessionStorage.getItem(STORAGE_KEY);
  sessionStorage.removeItem(STORAGE_KEY);
  return JSON.parse(saved ?? 'null') as Visit | null;
}

/** Null when the person backed out. An answer to anything but this visit is refused: a link could have planted it. */
export function readAnswer({ provider, nonce, state }: Visit, fragment: string): IdentityProof | null {
  const answer = new URLSearchParams(fragment.slice(1));
  if (answer.get('error') === PROVIDERS[provider].backedOut) return null;
  const identityToken = answer.get('id_token');
  if (!identityToken || answer.get('state') !== state)
    throw new UserError(strings[currentLocale()].providerFailed);
  return { provider, identityToken, nonce };
}
