// The package needs its native module as soon as it is imported. Jest uses this file in its place in every test.
module.exports = { Location: { requestForegroundPermissions: jest.fn(async () => ({ granted: true })) } };
