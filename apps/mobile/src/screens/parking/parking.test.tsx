import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { recordRequestPaths } from '../../../test/interceptRequests';
import { renderSignedInApp } from '../../../test/renderApp';

let user;
/** BC204817, with ₱70 due. */
let ticket;

useAppServer();

beforeEach(async () => {
  const mall = await server.createMall();
  user = await server.createUser({ preferredMallId: mall.id });
  ticket = await server.createParkingTicket({ mallId: mall.id, ticketNo: 'BC204817' });
});

async function lookUpTicket(ticketNo = 'bc-204817') {
  const services = await renderSignedInApp({ user, link: 'parking' });
  await fillField('Ticket number', ticketNo);
  await pressButton('Check fee');
  return services;
}

async function openScanner() {
  const services = await renderSignedInApp({ user, link: 'parking' });
  await screen.findByLabelText('First 3 hours: ₱50.00');
  await pressButton('Scan');
  await screen.findByText('Point at the barcode on your ticket');
  return services;
}

function openReceipt({ sessionId }) {
  return renderSignedInApp({ user, link: `parking/receipts/${sessionId}` });
}

describe('looking up a ticket', () => {
  it('shows the fee with its breakdown', async () => {
    await lookUpTicket();

    expect(await screen.findByLabelText('Amount due: ₱70.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time parked: 3 h 42 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 more hour: ₱20.00')).toBeOnTheScreen();
  });

  it('says that an unknown ticket was not found', async () => {
    await lookUpTicket('BC-000000');

    expect(await screen.findByText('Ticket not found')).toBeOnTheScreen();
  });

  it('names the mall of another mall’s ticket', async () => {
    const otherMall = await server.createMall({ name: 'Pasyal Makati' });
    await server.createParkingTicket({ mallId: otherMall.id, ticketNo: 'MK550321' });

    await lookUpTicket('MK550321');

    expect(await screen.findByText(/This ticket is from Pasyal Makati/)).toBeOnTheScreen();
  });

  it('says that a paid ticket is already paid', async () => {
    await server.payParkingTicket(ticket, { userId: (await server.createUser()).id });

    await lookUpTicket();

    expect(await screen.findByText('This ticket is already paid')).toBeOnTheScreen();
  });

  it('removes Pay when the number is edited', async () => {
    await lookUpTicket();
    await screen.findByRole('button', { name: 'Pay ₱70.00' });

    await fillField('Ticket number', 'BC-20481');

    expect(screen.queryByRole('button', { name: 'Pay ₱70.00' })).toBeNull();
  });

  it('is not offered at a mall without parking', async () => {
    const mall = await server.createMall({ parkingEnabled: false });
    await server.updateUser(user.id, { preferredMallId: mall.id });

    await renderSignedInApp({ user, link: 'parking' });

    expect(await screen.findByText('No parking payments here')).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  it('makes one lookup for ten camera frames', async () => {
    const { camera } = await openScanner();
    const requestPaths = recordRequestPaths();

    for (let frameIndex = 0; frameIndex < 10; frameIndex++) camera.scanCode('BC-204817');

    await screen.findByLabelText('Amount due: ₱70.00');
    expect(requestPaths.filter(path => path.endsWith('/tickets/BC204817'))).toHaveLength(1);
  });

  it('refuses a code that is not a ticket number', async () => {
    const { camera } = await openScanner();

    camera.scanCode('WIFI:S:Pasyal;;');

    expect(await screen.findByText('That code isn’t a parking ticket')).toBeOnTheScreen();
  });
});

describe('paying', () => {
  it('ends on a receipt that names the chosen method', async () => {
    await lookUpTicket();

    await pressControl('radio', /Online banking/);
    await pressButton('Pay ₱70.00');

    expect(await screen.findByLabelText('Paid with: Online banking')).toBeOnTheScreen();
  });

  it('succeeds on a retry after a declined payment', async () => {
    await server.setPaymentOutcome('fail');
    await lookUpTicket();
    await pressButton('Pay ₱70.00');
    await screen.findByText('Your payment didn’t go through');
    await server.setPaymentOutcome('succeed');

    await pressButton('Retry payment');
    await pressButton('Pay ₱70.00');

    expect(await screen.findByText('Time left to exit')).toBeOnTheScreen();
  });

  it('shows the new fee when another hour has started', async () => {
    await lookUpTicket();
    await screen.findByLabelText('Amount due: ₱70.00');
    await server.advanceClock({ minutes: 19 });

    await pressButton('Pay ₱70.00');

    expect(await screen.findByRole('button', { name: 'Pay ₱90.00' })).toBeOnTheScreen();
    expect(screen.getByText(/The fee has changed/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { network } = await lookUpTicket();
    await screen.findByLabelText('Amount due: ₱70.00');

    network.setConnected(false);

    expect(
      await screen.findByRole('button', { name: 'Pay ₱70.00', disabled: true }),
    ).toBeOnTheScreen();
  });
});

describe('the return link', () => {
  it('opens the receipt with its exit time on a cold start', async () => {
    await openReceipt(await server.payParkingTicket(ticket, { userId: user.id }));

    expect(await screen.findByText('Parking paid. Exit by 12:15 PM')).toBeOnTheScreen();
  });

  it('waits for the gateway before it shows a receipt', async () => {
    const payment = await server.payParkingTicket(ticket, {
      userId: user.id,
      outcome: 'stayPending',
    });
    await openReceipt(payment);
    await screen.findByText('Waiting for your payment');

    await server.completeParkingPayment(payment);

    expect(await screen.findByText('Time left to exit')).toBeOnTheScreen();
  });

  it('leads to the difference after the exit time has passed', async () => {
    const payment = await server.payParkingTicket(ticket, { userId: user.id });
    await server.advanceClock({ minutes: 30 });
    await openReceipt(payment);

    await pressButton('Check my ticket');

    expect(await screen.findByLabelText('Amount due: ₱20.00')).toBeOnTheScreen();
  });
});
