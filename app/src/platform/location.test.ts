import * as Location from 'expo-location';
import { Location as NextLocation } from 'expo-location/next';
import { watchLocation } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  async watchPositionAsync(_options, report) {
    report({ coords: { latitude: 35.315, longitude: 139.468, accuracy: 10 } });
    return { remove() {} };
  },
}));

test('an iPhone with Precise Location off is asked for it once, and is followed either way', async () => {
  const asked = [];
  for (const accuracy of ['full', 'reduced', 'reduced']) {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ios: { accuracy } });
    expect(await new Promise(watchLocation)).toMatchObject({ lat: 35.315 });
    asked.push(NextLocation.requestForegroundPermissions.mock.calls.length);
  }
  expect(asked).toEqual([0, 1, 1]);
});
