import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { KeyboardAvoidingView, NativeModules, Platform } from 'react-native';
import { BottomBar } from '../../src/design-system/components/BottomBar';
import { FloatingTabBar } from '../../src/navigation/FloatingTabBar';
import { pressButton, pressControl } from '../actions';
import { server, useAppServer } from '../appServer';
import { emitDeviceEvent } from '../nativeEvents';
import { renderSignedInApp } from '../renderApp';
import { createShopper } from '../shopping';

useAppServer();

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD = { screenX: 0, screenY: 544, width: 390, height: 300 };

/** Returns the outermost native view that `component` renders in the top screen. */
function getRootView(component) {
  return screen.UNSAFE_getAllByType(component).at(-1).findAllByType('View')[0];
}

async function openMallPicker() {
  await server.createMall({ name: 'Pasyal Makati' });
  await renderSignedInApp({ user: await server.createUser() });
  await screen.findByRole('button', { name: 'Shop at Pasyal Makati' });
}

describe('with insets of 47 above and 30 below', () => {
  it('starts a screen below the status bar', async () => {
    await openMallPicker();

    expect(getRootView(KeyboardAvoidingView).children.at(-1).children[0]).toHaveStyle({
      paddingTop: 47,
    });
  });

  it('keeps the bottom bar above the system navigation', async () => {
    await openMallPicker();

    expect(getRootView(BottomBar)).toHaveStyle({
      paddingBottom: Platform.select({ ios: 30, android: 38 }),
    });
  });

  it('keeps the tab bar above the system navigation', async () => {
    await renderSignedInApp({ user: await createShopper(), link: 'profile' });

    await screen.findByRole('tab', { name: 'Home' });

    expect(screen.UNSAFE_getByType(FloatingTabBar).children.at(-1).children[0]).toHaveStyle({
      bottom: Platform.select({ ios: 30, android: 38 }),
    });
  });
});

describe('an open keyboard', () => {
  beforeEach(async () => {
    await openMallPicker();
    fireEvent(getRootView(KeyboardAvoidingView), 'layout', {
      nativeEvent: { layout: WINDOW },
      persist() {},
    });
    emitDeviceEvent(Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' }), {
      endCoordinates: KEYBOARD,
    });
  });

  it('shortens the screen by its height', async () => {
    await waitFor(() =>
      expect(getRootView(KeyboardAvoidingView)).toHaveStyle({ paddingBottom: 300 }),
    );
  });

  it('removes the bottom inset from the bottom bar', () => {
    expect(getRootView(BottomBar)).toHaveStyle({ paddingBottom: 12 });
  });
});

describe('the status bar', () => {
  function expectStatusBarStyle(expectedStyle) {
    const { setStyle } = NativeModules.StatusBarManager;
    return waitFor(() => expect(setStyle.mock.lastCall[0]).toBe(expectedStyle));
  }

  async function openEvent() {
    const user = await createShopper();
    const event = await server.createEvent({ mallId: user.mall.id });
    await renderSignedInApp({ user, link: `events/${event.id}` });
    await screen.findByRole('button', { name: 'Register' });
  }

  it('has light content over a cover image', async () => {
    await openEvent();

    await expectStatusBarStyle('light-content');
  });

  it('has dark content after a screen with a cover closes', async () => {
    await openEvent();

    await pressButton('Back');

    await expectStatusBarStyle('dark-content');
  });

  it('has light content in the dark theme', async () => {
    await renderSignedInApp({ user: await createShopper(), link: 'profile' });

    await pressControl('radio', 'Dark');

    await expectStatusBarStyle('light-content');
  });
});
