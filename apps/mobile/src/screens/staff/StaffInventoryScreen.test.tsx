import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp } from '../../../test/renderApp';

useAppServer();

let adoboId;

beforeEach(async () => {
  const store = await server.createStore();
  adoboId = (await server.createProduct(store, { name: 'Adobo', variant: { stock: 20 } })).variant
    .id;
  await server.createProduct(store, { name: 'Sisig', variant: { soldOut: true } });
  const user = await server.createUser({ role: 'staff', storeId: store.id });
  await renderSignedInApp({ user, link: 'staff/inventory' });
  await screen.findByText('Adobo');
});

function getSwitchLabels() {
  return screen.getAllByRole('switch').map(element => element.props.accessibilityLabel);
}

it('finds an item by name', async () => {
  await fillField('Search by name or SKU', 'ado');

  await waitFor(() => expect(getSwitchLabels()).toEqual(['Available: Adobo']));
});

it('filters the items that are sold out', async () => {
  await pressControl('radio', 'Sold out');

  await waitFor(() => expect(getSwitchLabels()).toEqual(['Available: Sisig']));
});

it('marks an item sold out with its switch', async () => {
  await pressControl('switch', 'Available: Adobo');

  await waitFor(async () => expect((await server.getVariant(adoboId)).soldOut).toBe(true));
});

it('shows the error of a refused change', async () => {
  await server.updateVariant(adoboId, { archivedAt: new Date() });

  await pressControl('switch', 'Available: Adobo');

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

describe('the stock form', () => {
  beforeEach(async () => {
    await pressButton('Set stock: Adobo');
    await screen.findByLabelText('Units left to sell');
  });

  it('shows the saved stock in the list', async () => {
    await fillField('Units left to sell', '35');
    await pressButton('Save');

    expect(await screen.findByText('35 in stock')).toBeOnTheScreen();
  });

  it('adds 10 with the +10 chip', async () => {
    await pressButton('+10');
    await pressButton('Save');
    await screen.findByText('Stock saved');

    expect((await server.getVariant(adoboId)).stock).toBe(30);
  });

  it('does not restore units sold meanwhile when the stock is unedited', async () => {
    await server.updateVariant(adoboId, { stock: 18 });

    await pressControl('switch', /while stock lasts/);
    await pressButton('Save');
    await screen.findByText('Stock saved');

    expect(await server.getVariant(adoboId)).toMatchObject({ stock: 18, soldOut: true });
  });

  it('saves an edited stock on the second press if units were sold meanwhile', async () => {
    await server.updateVariant(adoboId, { stock: 18 });
    await pressButton('+10');
    await pressButton('Save');
    await screen.findByText(/^The stock changed to 18/);

    await fillField('Units left to sell', '28');
    await pressButton('Save');

    expect(await screen.findByText('28 in stock')).toBeOnTheScreen();
  });

  it('keeps a soldOut flag that was set meanwhile', async () => {
    await server.updateVariant(adoboId, { soldOut: true });

    await pressButton('+10');
    await pressButton('Save');
    await screen.findByText('Stock saved');

    expect((await server.getVariant(adoboId)).soldOut).toBe(true);
  });

  it('refuses a fraction', async () => {
    await fillField('Units left to sell', '2.5');
    await pressButton('Save');

    expect(await screen.findByText('Enter a whole number')).toBeOnTheScreen();
  });
});
