import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../actions';
import { server, useAppServer } from '../appServer';
import { renderApp } from '../renderApp';

useAppServer();

it('shows the mall that a new user picks after signing in on Home', async () => {
  await server.createMall({ name: 'Pasyal Bay City' });
  await server.createMall({ name: 'Pasyal Makati', lng: 121.02 });
  renderApp();

  await fillField('Mobile number', '917 123 4567');
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Enter your code' });
  await fillField('6-digit code', await server.getLatestCode());
  await screen.findByRole('heading', { name: 'Choose your mall' });
  await pressControl('radio', /Pasyal Makati/);
  await pressButton('Shop at Pasyal Makati');

  expect(
    await screen.findByRole('button', { name: 'Pasyal Makati, switch mall' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
