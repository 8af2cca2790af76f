import { expect, it } from 'vitest';
import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/pasyal',
  PUBLIC_URL: 'https://api.pasyal.example/',
  TRUSTED_PROXY_COUNT: '1',
  AUTH_SECRET: '3f9c1e7ab2d84650c7e19a4b8d2f6053',
  MEDIA_DIRECTORY: 'media',
};

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(ENVIRONMENT).PUBLIC_URL).toBe('https://api.pasyal.example');
});

it('keeps the trailing slash of SMS_GATEWAY_URL', () => {
  const smsSettings = { SMS_GATEWAY_URL: 'https://sms.example/send/', SMS_GATEWAY_TOKEN: 'token' };

  expect(parseConfig({ ...ENVIRONMENT, ...smsSettings }).SMS_GATEWAY_URL).toBe(
    'https://sms.example/send/',
  );
});

it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', name => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it('refuses a short AUTH_SECRET', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, AUTH_SECRET: 'secret' })).toThrow(
    'AUTH_SECRET: expected at least 32 characters',
  );
});

it('refuses a provider that is half configured', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, PAYMENT_GATEWAY_URL: 'https://pay.example' })).toThrow(
    'PAYMENT_GATEWAY_SECRET',
  );
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it('refuses an AUTH_SECRET that repeats one character', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, AUTH_SECRET: 'x'.repeat(32) })).toThrow(
    'AUTH_SECRET: expected a random value',
  );
});
