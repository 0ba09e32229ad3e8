// Follows Asset.create on both systems: it copies a local file, and rejects anything else. Tests read `cameraRoll`.
const { File } = require('expo-file-system');

const cameraRoll = [];

module.exports = {
  cameraRoll,
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: {
    create: jest.fn(async (uri) => {
      if (!uri.startsWith('file://') || !/\.\w+$/.test(uri)) throw new Error('Unsupported media type');
      cameraRoll.push(Buffer.from(await new File(uri).bytes()));
    }),
  },
};
