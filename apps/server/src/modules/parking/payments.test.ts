import { beforeEach, describe, expect, it } from 'vitest';
import { createShopperClient, openLiveSocket, type TestClient } from '../../../test/clients';
import { advanceClock, runJobs } from '../../../test/helpers/controls';
import {
  completeParkingPayment,
  createParkingTicket,
  payParkingTicket,
} from '../../../test/helpers/parking';
import { createUser } from '../../../test/helpers/users';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import type { ParkingTicketRow } from '../../db/schema/parking';

let client: TestClient;
/** ₱70 is due now, at 12:00, and ₱90 after 12:05. */
let ticket: ParkingTicketRow;

useTestServer();

beforeEach(async () => {
  client = await createShopperClient();
  ticket = await createParkingTicket({ parkedMinutes: 235 });
});

function postPayment(overrides = {}) {
  const { mallId, ticketNo } = ticket;
  return client
    .post('/parking/sessions')
    .send({ mallId, ticketNo, method: 'card', expectedAmountCentavos: 7_000, ...overrides });
}

function payTicket() {
  return payParkingTicket(ticket, { userId: client.user.id });
}

function openPaymentPage(userId = client.user.id) {
  return payParkingTicket(ticket, { userId, outcome: 'stayPending' });
}

async function getSession({ sessionId }) {
  return (await client.get(`/parking/sessions/${sessionId}`)).body;
}

async function getAmountDue() {
  const response = await client.get(`/malls/${ticket.mallId}/parking/tickets/${ticket.ticketNo}`);
  return response.body.amountDueCentavos;
}

async function listGatewayRefunds() {
  await runJobs();
  return [...getTestContext().paymentGateway.refunds.values()];
}

describe('starting a payment', () => {
  it('sends the gateway a return link to the receipt', async () => {
    const { sessionId } = (await postPayment()).body;

    expect([...getTestContext().paymentGateway.payments.values()]).toMatchObject([
      { amountCentavos: 7_000, returnUrl: `pasyal://parking/receipts/${sessionId}` },
    ]);
  });

  it('pays nothing until the gateway confirms', async () => {
    await postPayment();

    expect(await getAmountDue()).toBe(7_000);
  });

  it('is refused when another hour has started since the shopper saw the fee', async () => {
    advanceClock({ minutes: 6 });

    expect((await postPayment()).body.code).toBe('PARKING_FEE_CHANGED');
  });

  it('is refused for a paid ticket', async () => {
    await payTicket();

    expect((await postPayment()).body.code).toBe('PARKING_TICKET_PAID');
  });

  it('is refused for cash on delivery', async () => {
    expect((await postPayment({ method: 'cod' })).body.code).toBe('VALIDATION_FAILED');
  });
});

describe('a successful payment', () => {
  it('becomes a receipt with 15 minutes to exit', async () => {
    expect(await getSession(await payTicket())).toMatchObject({
      status: 'paid',
      feeCentavos: 7_000,
      exitBy: '2027-01-08T04:15:00.000Z',
    });
  });

  it.each([
    [15, 0],
    [16, 2_000],
  ])('after %i minutes leaves %i centavos due', async (minutes, expected) => {
    await payTicket();

    advanceClock({ minutes });

    expect(await getAmountDue()).toBe(expected);
  });

  it('stops covering the exit 25 minutes after its quote', async () => {
    const payment = await openPaymentPage();
    advanceClock({ minutes: 20 });
    await completeParkingPayment(payment);

    advanceClock({ minutes: 6 });

    expect(await getAmountDue()).toBe(2_000);
  });

  it('is not refunded when its callback is repeated', async () => {
    await completeParkingPayment(await payTicket());

    expect(await listGatewayRefunds()).toEqual([]);
  });

  it('is found by the job when its callback never arrives', async () => {
    const payment = await openPaymentPage();
    getTestContext().paymentGateway.getPayment(payment.paymentId).status = 'paid';
    advanceClock({ minutes: 1 });

    await runJobs();

    expect((await getSession(payment)).status).toBe('paid');
  });
});

describe('a failed payment', () => {
  it('leaves the session unpaid', async () => {
    const payment = await openPaymentPage();

    await completeParkingPayment(payment, 'fail');

    expect(await getSession(payment)).toMatchObject({ status: 'unpaid', paymentStatus: 'failed' });
  });

  it('is pushed to the payer', async () => {
    const socket = await openLiveSocket(client.token);
    await socket.readEvent();

    await completeParkingPayment(await openPaymentPage(), 'fail');

    expect(await socket.readEvent()).toEqual({ type: 'parkingUpdated' });
  });
});

describe('refunds', () => {
  it('returns the second payer’s whole payment', async () => {
    const secondPayment = await openPaymentPage();
    await payParkingTicket(ticket, { userId: (await createUser()).id });

    await completeParkingPayment(secondPayment);

    expect((await getSession(secondPayment)).paymentStatus).toBe('refunded');
    expect(await listGatewayRefunds()).toMatchObject([
      { paymentId: secondPayment.paymentId, amountCentavos: 7_000 },
    ]);
  });

  it('keeps one of five simultaneous payments', async () => {
    const users = await Promise.all(Array.from({ length: 5 }, () => createUser()));
    const payments = await Promise.all(users.map(user => openPaymentPage(user.id)));

    await Promise.all(payments.map(payment => completeParkingPayment(payment)));

    expect(await listGatewayRefunds()).toHaveLength(4);
  });

  it('returns the part of a payment above the amount due', async () => {
    const latePayment = await openPaymentPage();
    await payTicket();
    advanceClock({ minutes: 16 });

    await completeParkingPayment(latePayment);

    expect(await getSession(latePayment)).toMatchObject({
      feeCentavos: 2_000,
      refundedCentavos: 5_000,
    });
  });

  it('returns a payment for another amount than the quote', async () => {
    const payment = await openPaymentPage();

    await getTestContext().paymentGateway.sendCallback({
      ...payment,
      status: 'paid',
      amountCentavos: 100,
    });

    expect(await getSession(payment)).toMatchObject({ status: 'unpaid', refundedCentavos: 100 });
  });
});

describe('receipts', () => {
  it('lists completed payments only, newest first', async () => {
    await completeParkingPayment(await openPaymentPage(), 'fail');
    await payTicket();
    advanceClock({ minutes: 30 });
    await payTicket();

    const { items } = (await client.get('/parking/receipts')).body;

    expect(items.map(receipt => receipt.feeCentavos)).toEqual([2_000, 7_000]);
  });

  it('returns NOT_FOUND for another user’s receipt', async () => {
    const payment = await payParkingTicket(ticket, { userId: (await createUser()).id });

    expect((await getSession(payment)).code).toBe('NOT_FOUND');
  });
});
