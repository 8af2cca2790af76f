import { setImmediate } from 'node:timers/promises';
import { Linking, Platform } from 'react-native';
import { nativeEvents } from '../../../test/nativeEvents';
import { openPaymentPage } from './openPaymentPage';

const PAYMENT_URL = 'https://gateway.example/pay/1';

beforeEach(() => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

function getPromiseState(promise) {
  return Promise.race([promise.then(() => 'resolved'), setImmediate('pending')]);
}

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('opens the URL in the browser', () => {
    void openPaymentPage(PAYMENT_URL);

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://gateway.example/pay/1');
  });

  it('stays pending while the app is in the background', async () => {
    const result = openPaymentPage(PAYMENT_URL);

    nativeEvents.emit('change', 'background');

    expect(await getPromiseState(result)).toBe('pending');
  });

  it('resolves on the return link', async () => {
    const result = openPaymentPage(PAYMENT_URL);

    nativeEvents.emit('url', { url: 'pasyal://orders/1' });

    expect(await getPromiseState(result)).toBe('resolved');
  });

  it('resolves when the app becomes active without the return link', async () => {
    const result = openPaymentPage(PAYMENT_URL);

    nativeEvents.emit('change', 'background');
    nativeEvents.emit('change', 'active');

    expect(await getPromiseState(result)).toBe('resolved');
  });

  it('removes its listeners after the return', async () => {
    const result = openPaymentPage(PAYMENT_URL);

    nativeEvents.emit('change', 'active');
    await result;

    expect(nativeEvents.eventNames()).toEqual([]);
  });

  it('rejects when no browser can open the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('Could not open URL'));

    await expect(openPaymentPage(PAYMENT_URL)).rejects.toThrow('Could not open URL');
  });
});

it('resolves when the app regains the focus in Android split screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const result = openPaymentPage(PAYMENT_URL);

  nativeEvents.emit('focus');

  expect(await getPromiseState(result)).toBe('resolved');
});
