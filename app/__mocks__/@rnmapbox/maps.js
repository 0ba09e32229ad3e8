// The package needs its native module as soon as it is imported.
const { View } = require('react-native');

module.exports = {
  MapView: View,
  MarkerView: View,
  Camera: () => null,
  setAccessToken: jest.fn(async () => null),
};
