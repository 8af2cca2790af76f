import { expect } from '@playwright/test';
import { test } from '../support/test';

test('a new user uses every mall service at a deals-only mall, then deletes the account', async ({
  phone,
  server,
}) => {
  const { id: mallId } = await server.createMall({ name: 'Pasyal Cebu', fullService: false });
  const { id: communityId } = await server.createCommunity({ name: 'Pet Parents' });
  await server.createPost({ communityId, exclusive: true, body: 'Free nail trim for members' });
  await server.createParkingTicket({ mallId, ticketNo: 'CB204817' });
  await server.createEvent({ mallId, title: 'Paws on Parade' });

  await test.step('sign in', async () => {
    await phone.openApp();
    await phone.fillField('Mobile number', '917 123 4567');
    await phone.pressButton('Send code');
    await phone.waitForText('Enter your code');
    await phone.fillField('6-digit code', await server.getLatestCode());
    await phone.pressButton('Explore Pasyal Cebu');
    await phone.pressControl('tab', 'Mall');
  });

  await test.step('pay for parking after a declined attempt', async () => {
    await phone.pressButton('Parking');
    await phone.fillField('Ticket number', 'cb-204817');
    await phone.pressButton('Check fee');
    await phone.pressButton('Pay ₱70.00');
    await phone.submitPaymentPage('Decline payment');
    await phone.pressButton('Retry payment');
    await phone.pressButton('Pay ₱70.00');
    await phone.submitPaymentPage('Approve payment');
    await phone.pressButton('Done');
    await expect(phone.getByRole('button', /Exit by 12:15 PM/)).toBeVisible();
  });

  await test.step('register for an event', async () => {
    await phone.pressButton(/Paws on Parade/);
    await phone.pressButton('Register');
    await phone.fillField('Name on the ticket', 'New Shopper');
    await phone.pressButton('Increase headcount');
    await phone.pressButton('Register 2 people');
    await expect(phone.getByRole('img', /QR code/)).toBeVisible();
    await phone.pressButton('Back');
    await phone.waitForText('Your ticket admits 2 people.');
    await phone.pressButton('Back');
  });

  await test.step('join a community', async () => {
    await phone.pressButton('Communities');
    await phone.pressButton('Join Pet Parents');
    await phone.pressControl('radio', 'Feed');
    await phone.waitForText('Free nail trim for members');
    await phone.pressButton('Back');
  });

  await test.step('delete the account', async () => {
    await phone.pressControl('tab', 'Profile');
    await phone.pressButton('Delete account');
    await phone.pressButton('Delete my account');
    await phone.pressButton('Yes, delete my account');
    await phone.waitForText('Your account will be deleted');
    expect((await server.getUserByAuthId('+639171234567')).deletionRequestedAt).not.toBeNull();
  });
});
