import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import {maps} from '../../src/shared/services/phone/maps';
import NativePlayServices from '../../src/shared/services/phone/specs/NativePlayServices';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));
jest.mock('../../src/shared/services/phone/specs/NativePlayServices', () => ({
  isAvailable: jest.fn(),
}));

const WGS84_POSITION = {lat: 30.2741, lng: 120.1551};
const GCJ02_COORDINATE = {
  latitude: expect.closeTo(30.271771, 5),
  longitude: expect.closeTo(120.159794, 5),
};

const renderMap = (onLoaded = () => {}) =>
  render(
    <maps.MapView
      center={WGS84_POSITION}
      radiusMeters={500}
      markers={[
        {id: 'stop', position: WGS84_POSITION, label: 'Stop', icon: null},
      ]}
      dark={false}
      onLoaded={onLoaded}
    />,
  );

test.each([
  {os: 'ios', apiKey: '', hasPlayServices: false, expected: true},
  {os: 'android', apiKey: 'key', hasPlayServices: true, expected: true},
  {os: 'android', apiKey: '', hasPlayServices: true, expected: false},
  {os: 'android', apiKey: 'key', hasPlayServices: false, expected: false},
])('availability for %j', ({os, apiKey, hasPlayServices, expected}) => {
  jest.replaceProperty(Platform, 'OS', os);
  Config.GOOGLE_MAPS_API_KEY = apiKey;
  NativePlayServices.isAvailable.mockReturnValue(hasPlayServices);
  expect(maps.isAvailable()).toBe(expected);
});

test('markers are converted to GCJ-02', () => {
  renderMap();
  expect(screen.getByLabelText('Stop').props.coordinate).toEqual(
    GCJ02_COORDINATE,
  );
});

test('the region is converted to GCJ-02', () => {
  renderMap();
  expect(screen.root.props.region).toMatchObject(GCJ02_COORDINATE);
});

test.each([
  ['android', 'mapReady', 0],
  ['android', 'mapLoaded', 1],
  ['ios', 'mapReady', 1],
])('on %s, %s calls onLoaded %i times', (os, event, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', os);
  const onLoaded = jest.fn();
  renderMap(onLoaded);

  fireEvent(screen.root, event);

  expect(onLoaded).toHaveBeenCalledTimes(expectedCount);
});
