import { setAccessToken } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import BaseMap from './base-map';

const view = { lat: 35.315, lon: 139.468, zoom: 11 };
const props = {
  label: 'Map',
  view,
  target: view,
  size: { width: 390, height: 500 },
  markers: [{ key: 'spot', lat: view.lat, lon: view.lon, content: <Text>Kugenuma</Text> }],
  onRest: jest.fn(),
  onFail: jest.fn(),
};

test('with no token the pins stand on the bundled coastline, and Mapbox is left alone', async () => {
  await render(<BaseMap {...props} mapboxToken={null} />);
  expect(screen.getByText('Kugenuma')).toBeTruthy();
  expect(JSON.stringify(screen.toJSON())).toMatch(/"d":"M-?\d[^"]{300,}Z"/);
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('with a token Mapbox draws the map, and its failure is passed on', async () => {
  await render(<BaseMap {...props} mapboxToken="pk.test" />);
  await fireEvent(await screen.findByLabelText('Map'), 'mapLoadingError');
  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(props.onFail).toHaveBeenCalled();
});
