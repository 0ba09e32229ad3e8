import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { badReceipt, type Receipts, type StorePurchase } from './receipts.ts';

interface AppleApp {
  rootCertificates: Buffer[];
  bundleId: string;
  appId: number;
  sandbox: boolean;
}

function toPurchase(transaction: JWSTransactionDecodedPayload): StorePurchase {
  const { transactionId, productId, quantity = 1, appAccountToken, revocationDate, signedDate } = transaction;
  if (!transactionId || !productId || !signedDate) throw badReceipt();
  return {
    store: 'apple',
    transactionId,
    productId,
    quantity,
    buyerId: appAccountToken?.toLowerCase() ?? null,
    state: revocationDate ? 'refunded' : 'bought',
    asOf: new Date(signedDate),
  };
}

/** Checks Apple's signatures here, with no call to Apple. */
export function appleStore({ rootCertificates, bundleId, appId, sandbox }: AppleApp): Receipts['apple'] {
  // Never Xcode or LocalTesting: in those the library checks no signature.
  const verifiers = [Environment.PRODUCTION, ...(sandbox ? [Environment.SANDBOX] : [])].map(
    (environment) => new SignedDataVerifier(rootCertificates, false, environment, bundleId, appId),
  );
  async function read<Payload>(decode: (verifier: SignedDataVerifier) => Promise<Payload>): Promise<Payload> {
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
      }
    }
    throw badReceipt();
  }
  const readTransaction = async (signed: string): Promise<StorePurchase> =>
    toPurchase(await read((verifier) => verifier.verifyAndDecodeTransaction(signed)));

  return {
    verify: ({ token }) => readTransaction(token),
    async readNotification(signedPayload) {
      const { data } = await read((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
      return data?.signedTransactionInfo ? readTransaction(data.signedTransactionInfo) : null;
    },
  };
}
