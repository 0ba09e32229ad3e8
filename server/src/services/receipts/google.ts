import { hash } from 'node:crypto';
import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { ServiceTools } from '../tools.ts';
import { badReceipt, storeUnavailable, type Receipts } from './receipts.ts';

const STATES = ['bought', 'refunded', 'pending'] as const;

/** Test and promotional purchases have no order id, so the token names the transaction. */
const transactionIdOf = (purchaseToken: string): string => hash('sha256', purchaseToken);

export function googleStore(
  packageName: string,
  connection: Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'>,
  { clock, log }: Pick<ServiceTools, 'clock' | 'log'>,
): NonNullable<Receipts['google']> {
  const { purchases } = androidpublisher({ version: 'v3', timeout: 15_000, ...connection });
  return {
    async verify({ productId, token }) {
      const asOf = clock.now();
      const { data } = await purchases.products
        .get({ packageName, productId, token }, { rootUrl: connection.rootUrl })
        .catch(({ status, message }: Error & { status?: number }) => {
          if (status === 400 || status === 404 || status === 410) throw badReceipt();
          log.error({ status, message }, 'Google Play did not answer');
          throw storeUnavailable();
        });
      return {
        store: 'google',
        transactionId: transactionIdOf(token),
        productId: data.productId ?? productId,
        quantity: data.quantity ?? 1,
        buyerId: data.obfuscatedExternalAccountId ?? null,
        state: STATES[data.purchaseState ?? -1] ?? 'pending',
        asOf,
      };
    },
    async *voided() {
      let token: string | undefined;
      do {
        const { data } = await purchases.voidedpurchases.list(
          { packageName, token },
          { rootUrl: connection.rootUrl },
        );
        for (const { purchaseToken } of data.voidedPurchases ?? [])
          if (purchaseToken) yield transactionIdOf(purchaseToken);
        token = data.tokenPagination?.nextPageToken ?? undefined;
      } while (token);
    },
  };
}
