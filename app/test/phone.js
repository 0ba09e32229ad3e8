// React Native's preset leaves these undefined. The tests' phone is a recent one, with the app on its screen.
const { AppState, PermissionsAndroid, Platform } = require('react-native');

AppState.currentState = 'active';
if (Platform.OS === 'android') {
  Object.defineProperty(Platform, 'Version', { value: 35, writable: true });
  PermissionsAndroid.request = jest.fn(async () => 'granted');
}
