import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { App } from '../src/App';
import { fillField, pressButton } from './actions';
import { getServerUrl, server } from './appServer';

/** Returns the services of a phone with a new install. `storedItems` is its storage. */
export function createTestServices() {
  const storedItems = new Map();
  const storage = {
    getItem: async key => storedItems.get(key) ?? null,
    setItem: async (key, value) => void storedItems.set(key, value),
    removeItem: async key => void storedItems.delete(key),
  };
  return {
    ...createFakeServices(getServerUrl(), storage),
    storedItems,
    clipboard: { copyText: jest.fn() },
    // Submits the payment page with the outcome that `server.setPaymentOutcome` chose.
    paymentBrowser: { openPaymentPage: jest.fn(async url => void (await axios.post(url))) },
  };
}

/** Starts the whole app, from the deep link `pasyal://<link>` if given. */
export function renderApp({ services = createTestServices(), link = undefined } = {}) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(link === undefined ? null : `pasyal://${link}`);
  render(<App services={services} />);
  return services;
}

export async function renderSignedInApp({
  user,
  services = createTestServices(),
  link = undefined,
}) {
  await services.tokenStorage.setToken(await server.createToken(user));
  return renderApp({ services, link });
}

/** Ends the app and starts it again with the same storage, as a cold start does. */
export function restartApp(options) {
  screen.unmount();
  return renderApp(options);
}

/** Signs in from the Welcome screen. */
export async function signIn(mobileNumber) {
  await fillField('Mobile number', mobileNumber);
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Enter your code' });
  await fillField('6-digit code', await server.getLatestCode());
}
