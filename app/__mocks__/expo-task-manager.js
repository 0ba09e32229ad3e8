// Expo's own mock lacks the native events that the package listens to as it is imported.
module.exports = {
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => false,
  unregisterTaskAsync: async () => {},
};
