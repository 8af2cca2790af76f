import { Platform } from 'react-native';
import { parseBuildConfig } from './buildConfig';

it('removes the trailing slash of API_URL', () => {
  const config = parseBuildConfig({ API_URL: 'https://api.pasyal.example/' });

  expect(config.apiUrl).toBe('https://api.pasyal.example');
});

it.each([undefined, '', 'api.pasyal.example'])('throws when API_URL is %j', apiUrl => {
  expect(() => parseBuildConfig({ API_URL: apiUrl })).toThrow('API_URL must be an http');
});

it.each([
  ['ios', true],
  ['android', false],
])('on %s, sets hasMapsKey to %s when only the iOS key is set', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const config = parseBuildConfig({
    API_URL: 'https://api.pasyal.example',
    GOOGLE_MAPS_ANDROID_KEY: '',
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
  });

  expect(config.hasMapsKey).toBe(expected);
});
