import { test } from '../support/demoTest';

test('parking ticket lookup', async ({ phone, server, shopper, mall }) => {
  const otherMall = await server.getMallByName('Pasyal Makati');
  await server.createParkingTicket({ mallId: otherMall.id, ticketNo: 'MK550321' });
  await server.createParkingTicket({ mallId: mall.id, ticketNo: 'BC204817' });

  await phone.captureStates('parking', { user: shopper, link: 'parking', text: 'First 3 hours' });
  for (const [state, ticketNo, text] of [
    ['invalid', 'B!', 'letters and digits'],
    ['unknown', 'BC-000000', 'Ticket not found'],
    ['other-mall', 'MK-550321', 'Parked at another mall?'],
    ['exited', 'BC-198342', 'This ticket is closed'],
  ]) {
    await phone.fillField('Ticket number', ticketNo);
    await phone.pressButton('Check fee');
    await phone.waitForText(text);
    await phone.captureScreen(`parking-${state}`);
  }
  await phone.pressButton('Scan');
  await phone.captureScreen('parking-scanner-default');

  await phone.captureStates('parking-fee', {
    user: shopper,
    link: 'parking?ticketNo=BC204817',
    text: 'Amount due',
  });
  await phone.setDeviceOption('Camera', 'Permission denied');
  await phone.pressButton('Scan');
  await phone.captureScreen('parking-scanner-denied');
});

test('parking payment', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  const ticket = await server.createParkingTicket({ mallId: mall.id });
  const ticketLink = `parking?ticketNo=${ticket.ticketNo}`;
  const payTicket = outcome => server.payParkingTicket(ticket, { userId: user.id, outcome });
  const getReceiptLink = ({ sessionId }) => `parking/receipts/${sessionId}`;

  async function captureLink(name, link, text) {
    await phone.openApp({ user, link });
    await phone.waitForText(text);
    await phone.captureScreen(name);
  }

  await captureLink('parking-receipts-empty', 'parking/receipts', 'No receipts yet');
  await captureLink(
    'parking-receipt-failed',
    getReceiptLink(await payTicket('fail')),
    'Retry payment',
  );
  const secondPayment = await payTicket('stayPending');
  await captureLink(
    'parking-receipt-pending',
    getReceiptLink(secondPayment),
    'Waiting for your payment',
  );

  const link = getReceiptLink(await payTicket('succeed'));
  await phone.captureStates('parking-receipt', { user, link, text: 'Time left to exit' });
  await captureLink('parking-fee-paid', ticketLink, 'already paid');
  await server.completeParkingPayment(secondPayment);
  await captureLink('parking-receipt-refunded', getReceiptLink(secondPayment), 'Refunded');

  await server.advanceClock({ minutes: 30 });
  await captureLink('parking-receipt-overdue', link, 'has passed');
  await captureLink('parking-fee-difference', ticketLink, 'Already paid');
  await phone.captureStates('parking-receipts', {
    user,
    link: 'parking/receipts',
    text: 'Refunded',
  });
});

test('parking at a mall without it', async ({ phone, server }) => {
  const mall = await server.getMallByName('Pasyal Baguio');

  await phone.openApp({
    user: await server.createUser({ preferredMallId: mall.id }),
    link: 'parking',
  });
  await phone.waitForText('No parking payments here');
  await phone.captureScreen('parking-disabled');
});
