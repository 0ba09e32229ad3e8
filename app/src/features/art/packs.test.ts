import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { api } from '@/platform/api';
import { buyPack, chooseStore, recoverPacks } from './packs';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
  initConnection: async () => true,
  fetchProducts: async () => [{ id: 'art_tries_5', displayPrice: '$1.99' }],
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  getAvailablePurchases: jest.fn(),
}));
jest.mock('@/platform/api', () => ({ api: { art: { redeem: jest.fn() } } }));
jest.mock('./queries', () => ({ refreshTries: jest.fn() }));

const isApple = Platform.OS === 'ios';
const purchase = { productId: 'art_tries_5', purchaseToken: 'signed.token', purchaseState: 'purchased' };
const store = chooseStore(['apple', 'google', 'stand-in']);
const buy = () => buyPack(store, 'art_tries_5', 'user-1');

beforeEach(() => {
  jest.clearAllMocks();
  iap.requestPurchase.mockResolvedValue(isApple ? purchase : [purchase]);
  api.art.redeem.mockResolvedValue({ state: 'bought', added: 5 });
});

test('a pack has the store’s price, names its buyer, and is consumed after it is credited', async () => {
  expect(await store.offers()).toEqual([{ productId: 'art_tries_5', tries: 5, price: '$1.99' }]);
  expect(await buy()).toBe('settled');
  expect(iap.requestPurchase.mock.calls[0][0].request).toMatchObject({
    apple: { appAccountToken: 'user-1' },
    google: { obfuscatedAccountId: 'user-1' },
  });
  expect(api.art.redeem).toHaveBeenCalledWith({
    store: isApple ? 'apple' : 'google',
    productId: 'art_tries_5',
    token: 'signed.token',
  });
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: true });
});

test('a purchase that did not reach the server stays unfinished, and is recovered', async () => {
  api.art.redeem.mockRejectedValueOnce(new TypeError('Network request failed'));
  await expect(buy()).rejects.toThrow('Your purchase is safe');
  expect(iap.finishTransaction).not.toHaveBeenCalled();
  (isApple ? iap.getPendingTransactionsIOS : iap.getAvailablePurchases).mockResolvedValue([purchase]);
  expect(await recoverPacks()).toBe(0);
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test('a cancelled or pending purchase is neither credited nor finished', async () => {
  iap.requestPurchase
    .mockRejectedValueOnce({ code: 'user-cancelled' })
    .mockResolvedValueOnce([{ ...purchase, purchaseState: 'pending' }]);
  expect([await buy(), await buy()]).toEqual(['cancelled', 'pending']);
  expect(api.art.redeem).not.toHaveBeenCalled();
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});
