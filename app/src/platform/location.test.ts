import * as Location from 'expo-location';
import { Location as NextLocation } from 'expo-location/next';
import { watchLocation } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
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

test('an "Only this time" that has run out is asked about again, and a refusal is not', async () => {
  const lapsed = { granted: false, status: 'denied', canAskAgain: true };
  Location.getForegroundPermissionsAsync.mockResolvedValue(lapsed);
  Location.requestForegroundPermissionsAsync
    .mockResolvedValueOnce({ granted: true })
    .mockResolvedValue(lapsed);
  const readings = await Promise.all([new Promise(watchLocation), new Promise(watchLocation)]);
  expect(readings).toMatchObject([{ lat: 35.315 }, { lat: 35.315 }]);
  expect([await new Promise(watchLocation), await new Promise(watchLocation)]).toEqual(['denied', 'denied']);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(2);
});
