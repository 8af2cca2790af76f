import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../actions';
import { server, useAppServer } from '../appServer';
import { renderApp, signIn } from '../renderApp';

useAppServer();

it('shows the mall that a new user picks after signing in on Home', async () => {
  await server.createMall({ name: 'Pasyal Bay City' });
  await server.createMall({ name: 'Pasyal Makati', lng: 121.02 });
  renderApp();

  await signIn('917 123 4567');
  await screen.findByRole('heading', { name: 'Choose your mall' });
  await pressControl('radio', /Pasyal Makati/);
  await pressButton('Shop at Pasyal Makati');

  expect(
    await screen.findByRole('button', { name: 'Pasyal Makati, switch mall' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
