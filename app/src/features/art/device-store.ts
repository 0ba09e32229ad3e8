import { PACKS, receiptSchema } from '@surf/core/art';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { currentLocale } from '@/platform/i18n';
import { UserError } from '@/platform/errors';
import type { PackStore, Unfinished } from './pack-store';
import { artStrings } from './strings';

const name = Platform.OS === 'ios' ? 'apple' : 'google';

function toUnfinished(purchase: iap.Purchase): Unfinished[] {
  const receipt = receiptSchema.safeParse({
    store: name,
    productId: purchase.productId,
    token: purchase.purchaseToken,
  }).data;
  return receipt && purchase.purchaseState !== 'pending'
    ? [{ receipt, finish: () => iap.finishTransaction({ purchase, isConsumable: true }) }]
    : [];
}

const storeFailed = (): UserError => new UserError(artStrings[currentLocale()].storeFailed);

/** The App Store or Google Play. */
export const deviceStore: PackStore | null = {
  name,
  async offers() {
    const products = await iap
      .initConnection()
      .then(() => iap.fetchProducts({ skus: PACKS.map((pack) => pack.productId), type: 'in-app' }))
      .catch(() => null);
    const offers = PACKS.flatMap(({ productId, tries }) => {
      const price = products?.find((product) => product.id === productId)?.displayPrice;
      return price ? [{ productId, tries, price }] : [];
    });
    if (offers.length === 0) throw storeFailed();
    return offers;
  },
  async buy(productId, userId) {
    try {
      const bought = await iap.requestPurchase({
        type: 'in-app',
        request: {
          apple: { sku: productId, appAccountToken: userId },
          google: { skus: [productId], obfuscatedAccountId: userId },
        },
      });
      const purchases = [bought ?? []].flat().flatMap(toUnfinished);
      return purchases.length > 0 ? purchases : 'pending';
    } catch (error) {
      const { code } = error as { code?: iap.ErrorCode };
      if (code === iap.ErrorCode.UserCancelled) return 'cancelled';
      if (code === iap.ErrorCode.DeferredPayment || code === iap.ErrorCode.Pending) return 'pending';
      throw storeFailed();
    }
  },
  async unfinished() {
    await iap.initConnection();
    // StoreKit leaves consumables out of the available purchases.
    const purchases = await (name === 'apple'
      ? iap.getPendingTransactionsIOS()
      : iap.getAvailablePurchases());
    return purchases.flatMap(toUnfinished);
  },
  watch(changed) {
    const subscription = iap.purchaseUpdatedListener(changed);
    return () => subscription.remove();
  },
};
