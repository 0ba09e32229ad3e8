import type { ProductId, Receipt, Store } from '@surf/core/art';

/** A purchase that the store keeps offering until it is finished. */
export interface Unfinished {
  receipt: Receipt;
  finish(): Promise<void>;
}

interface Offer {
  productId: ProductId;
  tries: number;
  price: string;
}

export interface PackStore {
  name: Store;
  offers(): Promise<Offer[]>;
  /** `pending` waits on someone else, such as a parent or a shop's till. */
  buy(productId: ProductId, userId: string): Promise<Unfinished[] | 'cancelled' | 'pending'>;
  unfinished(): Promise<Unfinished[]>;
  /** Calls back when a purchase goes through by itself. Gives the function that stops it. */
  watch?(changed: () => void): () => void;
}
