import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { createTestServices, renderApp, restartApp } from '../../../test/renderApp';

useAppServer();

async function requestEmailCode() {
  await pressControl('radio', 'Email');
  await fillField('Email address', ' Shopper@Example.com');
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Enter your code' });
  return server.getLatestCode('shopper@example.com');
}

it('shows an error beside an invalid mobile number', async () => {
  renderApp();

  await fillField('Mobile number', '917 123');
  await pressButton('Send code');

  expect(await screen.findByText('Enter a mobile number like 0917 123 4567')).toBeOnTheScreen();
});

it('keeps the typed number when the server is unreachable', async () => {
  const services = renderApp();
  await fillField('Mobile number', '917 123 4567');
  services.network.setConnected(false);

  await pressButton('Send code');

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('917 123 4567');
});

it('shows "Wrong or expired code" for an expired code', async () => {
  renderApp();
  const code = await requestEmailCode();
  await server.advanceClock({ minutes: 10 });

  await fillField('6-digit code', code);

  expect(await screen.findByText('Wrong or expired code')).toBeOnTheScreen();
});

it('disables resend right after a code is sent', async () => {
  renderApp();

  await requestEmailCode();

  expect(screen.getByRole('button', { name: /Resend code in \d+ s/ })).toBeDisabled();
});

it('accepts a pasted message that contains the code', async () => {
  renderApp();
  const code = await requestEmailCode();

  await fillField('6-digit code', `${code} is your Pasyal sign-in code. It expires in 10 minutes.`);

  expect(await screen.findByRole('heading', { name: 'Choose your mall' })).toBeOnTheScreen();
});

it('stays signed in after an offline restart', async () => {
  const services = renderApp();
  await fillField('6-digit code', await requestEmailCode());
  await screen.findByText('No malls yet');
  services.network.setConnected(false);

  restartApp({ services });

  expect(await screen.findByRole('heading', { name: 'Choose your mall' })).toBeOnTheScreen();
});

it('returns to sign-in when the token is refused', async () => {
  const services = createTestServices();
  await services.tokenStorage.setToken('revoked-token');

  renderApp({ services });

  expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
});

it('clears a refused code', async () => {
  renderApp();
  const code = await requestEmailCode();
  await server.advanceClock({ minutes: 10 });

  await fillField('6-digit code', code);

  await screen.findByText('Wrong or expired code');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('sends the code from the return key', async () => {
  renderApp();
  await fillField('Mobile number', '917 123 4567');

  fireEvent(screen.getByLabelText('Mobile number'), 'submitEditing');

  expect(await screen.findByRole('heading', { name: 'Enter your code' })).toBeOnTheScreen();
});

it.each([
  ['Mobile', 'Mobile number', { keyboardType: 'phone-pad', autoComplete: 'tel' }],
  ['Email', 'Email address', { keyboardType: 'email-address', autoComplete: 'email' }],
])('configures the keyboard for the %s method', async (method, label, expectedProps) => {
  renderApp();

  await pressControl('radio', method);

  expect(screen.getByLabelText(label).props).toMatchObject(expectedProps);
});

it('offers SMS autofill for the code', async () => {
  renderApp();

  await requestEmailCode();

  expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
});
