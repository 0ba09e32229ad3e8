// The package needs its native module at the first call. This store sells nothing, and owes nothing.
const subscribing = () => ({ remove() {} });

module.exports = {
  ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
  initConnection: async () => true,
  fetchProducts: async () => [],
  getAvailablePurchases: async () => [],
  purchaseUpdatedListener: subscribing,
  getPendingTransactionsIOS: async () => [],
};
