import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../test/actions';
import { server, useAppServer } from '../../test/appServer';
import { deferResponses } from '../../test/interceptRequests';
import { openLink } from '../../test/nativeEvents';
import { createTestServices, renderApp, renderSignedInApp, signIn } from '../../test/renderApp';
import { createShopper } from '../../test/shopping';

useAppServer();

const MOBILE_NUMBER = '+639171234567';
const TOKEN_LIFETIME_MINUTES = 90 * 24 * 60;

let user;

beforeEach(async () => {
  user = await createShopper({ authId: MOBILE_NUMBER });
});

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

describe('a deep link', () => {
  it('has Home below its screen after a cold start', async () => {
    await renderSignedInApp({ user, link: 'help' });

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens Home when its path is unknown', async () => {
    await renderSignedInApp({ user, link: 'no/such/screen' });

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens a tab from a screen above the tabs', async () => {
    await renderSignedInApp({ user, link: 'help' });
    await findHeading('Help');

    openLink('profile');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
  });

  it('closes an open sheet', async () => {
    await renderSignedInApp({ user, link: 'profile' });
    await pressButton('Sign out');
    await findHeading('Sign out?');

    openLink('help');

    expect(await findHeading('Help')).toBeOnTheScreen();
  });

  it('opens after sign-in when it started the app', async () => {
    renderApp({ link: 'help' });

    await signIn(MOBILE_NUMBER);

    expect(await findHeading('Help')).toBeOnTheScreen();
  });

  it('opens after sign-in when it arrived on the Welcome screen', async () => {
    renderApp();
    await screen.findByText('Send code');

    openLink('help');
    await signIn(MOBILE_NUMBER);

    expect(await findHeading('Help')).toBeOnTheScreen();
  });

  it('does not open again after a requested sign-out', async () => {
    await renderSignedInApp({ user, link: 'profile' });
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await signIn(MOBILE_NUMBER);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it("is ignored for staff when it names a shopper's screen", async () => {
    const store = await server.createStore();
    await renderSignedInApp({
      user: await server.createUser({ role: 'staff', storeId: store.id }),
    });
    await findHeading('No new orders');

    openLink('cart');

    expect(await findHeading('No new orders')).toBeOnTheScreen();
  });
});

describe('an expired token', () => {
  beforeEach(async () => {
    // With push off and Profile loaded, Download sends the first request after the expiry.
    const services = createTestServices();
    services.pushChannel.isForwarding = false;
    await renderSignedInApp({ user, services, link: 'profile' });
    for (const name of ['0 Points', '0 Coupons', '0 Tickets'])
      await screen.findByRole('button', { name });
    await pressButton('Download my data');
    await server.advanceClock({ minutes: TOKEN_LIFETIME_MINUTES + 1 });
    await pressButton('Download');
    await screen.findByText('You’ve been signed out');
  });

  it('shows no error for the request that it ended', async () => {
    await pressControl('radio', 'Email');

    expect(screen.queryByText(/Something went wrong|Please sign in again/)).toBeNull();
  });

  it('returns to its screen after sign-in', async () => {
    await signIn(MOBILE_NUMBER);

    expect(await findHeading('Download my data')).toBeOnTheScreen();
  });

  it('does not open its screen for another user', async () => {
    await server.createUser({ authId: '+639181234567', preferredMallId: user.mall.id });

    await signIn('+639181234567');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('a double tap', () => {
  async function doubleTapButton(name) {
    const button = await screen.findByRole('button', { name });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
  }

  it('opens one screen', async () => {
    await renderSignedInApp({ user, link: 'profile' });

    await doubleTapButton('Help');

    await pressButton('Back');
    expect(await findHeading('Profile')).toBeOnTheScreen();
  });

  it('closes one screen', async () => {
    await renderSignedInApp({ user, link: 'notifications' });
    await pressButton('Notification settings');

    await doubleTapButton('Back');

    expect(await findHeading('Notifications')).toBeOnTheScreen();
  });
});

it('keeps the tabs when a parking payment starts after its screen has closed', async () => {
  await server.createParkingTicket({ mallId: user.mall.id, ticketNo: 'BC204817' });
  const { paymentBrowser } = await renderSignedInApp({ user, link: 'parking?ticketNo=BC204817' });
  paymentBrowser.openPaymentPage.mockResolvedValue(undefined);
  const { releaseResponses } = deferResponses(request => request.method === 'post');
  await pressButton('Pay ₱70.00');
  await pressButton('Back');

  releaseResponses();

  await waitFor(() => expect(paymentBrowser.openPaymentPage).toHaveBeenCalled());
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

describe('a screen that throws while rendering', () => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
    const CodeScanner = () => {
      throw new Error('CodeScanner failed to render');
    };
    const store = await server.createStore();
    await renderSignedInApp({
      user: await server.createUser({ role: 'staff', storeId: store.id }),
      services: { ...createTestServices(), CodeScanner },
      link: 'staff/scan',
    });
  });

  it('is replaced by the crash screen', async () => {
    expect(await findHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('is not reopened by its link after Start again', async () => {
    await pressButton('Start again');

    expect(await findHeading('No new orders')).toBeOnTheScreen();
  });
});
