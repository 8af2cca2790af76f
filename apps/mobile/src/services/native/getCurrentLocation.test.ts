import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { getCurrentLocation } from './getCurrentLocation';

jest.mock('@react-native-community/geolocation', () => ({ getCurrentPosition: jest.fn() }));

const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

beforeEach(() => {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 14.535, longitude: 120.982 } }),
  );
});

it('returns the coordinates of the position', async () => {
  expect(await getCurrentLocation()).toEqual({
    status: 'granted',
    coordinates: { lat: 14.535, lng: 120.982 },
  });
});

it.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
])('maps the error %s to the status %s', async (errorName, status) => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] }),
  );

  expect(await getCurrentLocation()).toEqual({ status });
});

it.each([
  ['ios', true],
  ['android', false],
])('on %s, sets enableHighAccuracy to %s', async (platform, enableHighAccuracy) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await getCurrentLocation();

  expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({ enableHighAccuracy });
});
