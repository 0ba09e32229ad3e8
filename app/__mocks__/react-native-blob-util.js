// Follows ReactNativeBlobUtilFS.mm and ReactNativeBlobUtil.mm. It is linked on iOS only.
const { hash } = require('node:crypto');
const { File } = require('expo-file-system');
const { Platform } = require('react-native');

if (Platform.OS !== 'ios') throw new Error('ReactNativeBlobUtil is not linked');

module.exports = {
  fs: {
    // It takes a plain path, not a URL.
    hash: jest.fn(async (path, algorithm) => {
      const file = path.startsWith('/') && new File(`file://${encodeURI(path)}`);
      if (!file?.exists) throw Object.assign(new Error(`No such file '${path}'`), { code: 'ENOENT' });
      return hash(algorithm, Buffer.from(await file.bytes()));
    }),
  },
  ios: { excludeFromBackupKey: jest.fn(async () => [null]) },
};
