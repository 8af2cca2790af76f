import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { recordRequestPaths } from '../../../test/interceptRequests';
import { createTestServices, renderSignedInApp } from '../../../test/renderApp';

useAppServer();

let store;
let user;
let adobo;
let sisig;

beforeEach(async () => {
  jest.mocked(Vibration.vibrate).mockClear();
  store = await server.createStore({ brandName: 'Kusina Luntian' });
  user = await server.createUser({ role: 'staff', storeId: store.id });
  adobo = { variantId: (await server.createProduct(store, { name: 'Adobo' })).variant.id };
  sisig = { variantId: (await server.createProduct(store, { name: 'Sisig' })).variant.id };
});

async function readSubOrder(order) {
  return (await server.readOrder(order.id)).subOrders[0];
}

describe('the queue', () => {
  it("shows the shopper's note", async () => {
    await server.createOrder({ lines: [{ ...adobo, note: 'No chili' }] });

    await renderSignedInApp({ user });

    expect(await screen.findByText('No chili')).toBeOnTheScreen();
  });

  it('shows how long an order has waited', async () => {
    await server.createOrder({ lines: [adobo] });
    await server.advanceClock({ minutes: 6.25 });

    await renderSignedInApp({ user });

    expect(await screen.findByText('Waiting 6 min')).toBeOnTheScreen();
  });

  it('warns before an order is rejected automatically', async () => {
    await server.createOrder({ lines: [adobo] });
    await server.advanceClock({ minutes: 20 });

    await renderSignedInApp({ user });

    expect(await screen.findByText(/^Accept by 12:30 PM/)).toBeOnTheScreen();
  });

  it("lists a next-day order after today's, under its own heading", async () => {
    const lechon = await server.createProduct(store, { sameDayEligible: false });
    const nextDayOrder = await server.createOrder({
      mode: 'delivery',
      lines: [{ variantId: lechon.variant.id }],
    });
    const sameDayOrder = await server.createOrder({ lines: [adobo] });

    await renderSignedInApp({ user });
    await screen.findByText('For tomorrow');

    expect(screen.getAllByRole('heading').flatMap(heading => heading.children)).toEqual([
      formatOrderNumber(sameDayOrder.number),
      'For tomorrow',
      formatOrderNumber(nextDayOrder.number),
    ]);
  });

  it('vibrates when an order is pushed', async () => {
    await renderSignedInApp({ user });
    await screen.findByText('No new orders');

    await server.createOrder({ lines: [adobo] });

    await waitFor(() => expect(Vibration.vibrate).toHaveBeenCalledTimes(1));
  });

  it('does not vibrate when an order is cancelled', async () => {
    await server.createOrder({ lines: [sisig] });
    const order = await server.createOrder({ lines: [adobo] });
    await renderSignedInApp({ user });
    await screen.findByText('New 2');

    await server.cancelOrder(order.id);
    await screen.findByText('New 1');

    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });

  it('keeps the screen awake', async () => {
    const { display } = await renderSignedInApp({ user });

    await waitFor(() => expect(display.isKeptAwake).toBe(true));
  });
});

describe('order actions', () => {
  it('moves an accepted order to Preparing', async () => {
    await server.createOrder({ lines: [adobo] });
    await renderSignedInApp({ user });

    await pressButton(/^Accept/);

    expect(await screen.findByText('Preparing 1')).toBeOnTheScreen();
  });

  it("ignores a double tap that lands on the next order's Accept", async () => {
    await server.createOrder({ lines: [adobo] });
    await server.createOrder({ lines: [sisig] });
    await renderSignedInApp({ user });
    const acceptButtons = await screen.findAllByRole('button', { name: /^Accept/ });
    const paths = recordRequestPaths();

    act(() => acceptButtons.forEach(button => fireEvent.press(button)));

    await screen.findByRole('radio', { name: 'Preparing 1' });
    expect(paths.filter(path => path.includes('/sub-orders/'))).toHaveLength(1);
  });

  it('moves a prepared order to Ready', async () => {
    await server.createOrder({ lines: [adobo], status: 'accepted' });
    await renderSignedInApp({ user });

    await pressControl('radio', 'Preparing 1');
    await pressButton(/^Mark ready/);

    expect(await screen.findByText('Ready 1')).toBeOnTheScreen();
  });

  it('rejects an order with the chosen reason', async () => {
    const order = await server.createOrder({ lines: [adobo] });
    await renderSignedInApp({ user });

    await pressButton(/^Reject, order/);
    await pressControl('radio', 'We’re closing');
    await pressButton('Reject order');
    await screen.findByText('No new orders');

    expect(await readSubOrder(order)).toMatchObject({ status: 'rejected', reason: 'storeClosing' });
  });

  it('marks only the chosen line out of stock', async () => {
    const order = await server.createOrder({ lines: [adobo, sisig] });
    await renderSignedInApp({ user });

    await pressButton(/^Out of stock/);
    await pressControl('checkbox', /Sisig/);
    await pressButton('Mark out of stock');
    await screen.findByText(/^1 item removed/);

    const { lines } = await readSubOrder(order);
    expect(lines.filter(line => line.outOfStock)).toMatchObject([{ productName: 'Sisig' }]);
  });

  it('rejects an order when every line is out of stock', async () => {
    const order = await server.createOrder({ lines: [adobo, sisig] });
    await renderSignedInApp({ user });

    await pressButton(/^Out of stock/);
    await pressControl('checkbox', 'Everything in this order');
    await pressButton('Mark out of stock');
    await screen.findByText('No new orders');

    expect(await readSubOrder(order)).toMatchObject({ status: 'rejected', reason: 'outOfStock' });
  });

  it('says that the shopper cancelled before Accept', async () => {
    const order = await server.createOrder({ lines: [adobo] });
    const services = createTestServices();
    jest.spyOn(services.pushChannel, 'register').mockReturnValue(() => {});
    await renderSignedInApp({ user, services });
    await screen.findByText('Adobo');

    await server.cancelOrder(order.id);
    await pressButton(/^Accept/);

    expect(await screen.findByText('This order has been cancelled.')).toBeOnTheScreen();
  });

  it('disables Accept while offline', async () => {
    await server.createOrder({ lines: [adobo] });
    const { network } = await renderSignedInApp({ user });
    await screen.findByText('Adobo');

    act(() => network.setConnected(false));

    expect(screen.getByRole('button', { name: /^Accept/ })).toBeDisabled();
  });
});

describe('the store', () => {
  it('pauses from the status sheet', async () => {
    await renderSignedInApp({ user });

    await pressButton(/store status/);
    await pressControl('switch', /Pause new orders/);

    await waitFor(async () => expect(await server.isStorePaused(store.id)).toBe(true));
  });

  it('resumes from the notice above the queue', async () => {
    await server.updateStore(store.id, { paused: true });
    await renderSignedInApp({ user });

    await pressButton('Resume orders');

    await waitFor(async () => expect(await server.isStorePaused(store.id)).toBe(false));
  });

  it('lets the screen sleep after sign-out', async () => {
    const { display } = await renderSignedInApp({ user, link: 'staff/account' });

    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByText('Send code');

    expect(display.isKeptAwake).toBe(false);
  });
});
