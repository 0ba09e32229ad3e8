import type { IdentityProof, LinkedMethods } from '@surf/core/auth';
import { refreshAccount } from '@/features/accounts';
import { api, queries } from '@/platform/api';
import { currentLocale } from '@/platform/i18n';
import { queryClient } from '@/platform/query-client';
import { acceptSignIn, isSignedIn } from '@/platform/sign-in-state';
import { showToast } from '@/platform/toast';
import { strings } from './strings';

export function showMethodsChanged(methods: LinkedMethods): void {
  queryClient.setQueryData(queries.auth.linked.queryKey(), methods);
  void refreshAccount();
  showToast(strings[currentLocale()].methodsChanged);
}

/** Signs in with what Apple or Google vouched for, or adds it to the account that is signed in. */
export async function acceptProof(proof: IdentityProof): Promise<void> {
  if (isSignedIn()) showMethodsChanged(await api.auth.linkIdentity(proof));
  else await acceptSignIn(await api.auth.verifyIdentity(proof));
}
