import type { Receipt, Store } from '@surf/core/art';
import { Refusal } from '../../platform/refusal.ts';

/** A purchase in the store's own words. */
export interface StorePurchase {
  store: Store;
  transactionId: string;
  productId: string;
  quantity: number;
  /** The account that the app named when it asked the store. */
  buyerId: string | null;
  state: 'bought' | 'pending' | 'refunded';
  /** When the store said so. A later word outranks an earlier one. */
  asOf: Date;
}

interface StoreCheck {
  verify(receipt: Receipt): Promise<StorePurchase>;
}

/** The stores that are set up. */
export interface Receipts {
  apple?: StoreCheck & {
    /** The purchase that a server notification is about, if any. */
    readNotification(signedPayload: string): Promise<StorePurchase | null>;
  };
  google?: StoreCheck & {
    /** The transactions that were refunded or charged back in the last 30 days. */
    voided(): AsyncIterable<string>;
  };
  'stand-in'?: StoreCheck & {
    sell(order: { transactionId: string; productId: Receipt['productId']; buyerId: string }): Receipt;
  };
}

export const badReceipt = (): Refusal =>
  new Refusal(400, 'bad_receipt', {
    en: 'The store did not confirm this purchase.',
    ja: 'ストアでこの購入を確認できませんでした。',
  });

export const storeUnavailable = (): Refusal =>
  new Refusal(503, 'store_unavailable', {
    en: 'The store cannot be reached. Your tries will be added once it can.',
    ja: 'ストアに接続できません。接続でき次第、回数を追加します。',
  });
