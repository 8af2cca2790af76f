import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { server, useAppServer } from '../../test/appServer';
import { renderSignedInApp } from '../../test/renderApp';
import { addCartItem, createShopper, orderCart } from '../../test/shopping';

useAppServer();

function listNativeViews(root) {
  return root.findAll(node => typeof node.type === 'string' && node !== root);
}

function isControl({ type, props }) {
  return type === 'TextInput' || props.onClick !== undefined;
}

function getName(view) {
  const texts = listNativeViews(view).flatMap(({ children }) =>
    children.filter(child => typeof child === 'string'),
  );
  return view.props['aria-label'] ?? view.props.accessibilityLabel ?? texts.join(' ');
}

/** Each rule returns true for a native view that violates it. */
const RULES = {
  'control without a name': view => isControl(view) && getName(view) === '',
  'control without a role': view => isControl(view) && view.type === 'View' && !view.props.role,
  'choice without a checked state': ({ props }) =>
    ['radio', 'checkbox', 'switch'].includes(props.role) &&
    props.accessibilityState?.checked === undefined,
  // VoiceOver cannot enter an accessible view.
  'control inside an accessible view': view =>
    view.props.accessible === true && listNativeViews(view).some(isControl),
  // The preview renders such a string, and a phone crashes.
  'string outside a Text': ({ type, children }) =>
    type !== 'Text' && children.some(child => typeof child === 'string'),
  'text that can exceed 200%': ({ type, props }) =>
    type === 'Text' &&
    StyleSheet.flatten(props.style)?.fontSize !== undefined &&
    !(props.maxFontSizeMultiplier <= 2),
};

async function listViolations({ user, link, text }) {
  await renderSignedInApp({ user, link });
  await screen.findAllByText(text);
  return listNativeViews(screen.root).flatMap(view =>
    Object.entries(RULES)
      .filter(([, isViolated]) => isViolated(view))
      .map(([ruleName]) => `${ruleName}: ${getName(view)}`),
  );
}

async function createShopperWithContent() {
  const user = await createShopper();
  const event = await server.createEvent({ mallId: user.mall.id, title: 'Paws on Parade' });
  const { id: communityId } = await server.createCommunity({ name: 'Pet Parents' });
  await server.createMembership({ userId: user.id, communityId });
  await server.createPost({ communityId, eventId: event.id });
  await server.createCoupon({ brandName: 'Ginhawa Spa' });
  await server.createUserCoupon({ userId: user.id, couponId: (await server.createCoupon()).id });
  await server.createLoyaltyCard({ userId: user.id });
  await server.createParkingTicket({ mallId: user.mall.id, ticketNo: 'BC204817' });
  await addCartItem(user);
  await orderCart(user);
  await addCartItem(user, { name: 'Chicken inasal' });
  await server.createNotification(user.id, { title: 'Order accepted' });
  return user;
}

it.each([
  ['', 'Ginhawa Spa'],
  ['popular', 'Chicken inasal'],
  ['cart', 'Checkout'],
  ['deals', 'Claim'],
  ['coupons', 'Claimed 1'],
  ['mall', 'Pet Parents'],
  ['loyalty', 'Unlink card'],
  ['parking?ticketNo=BC204817', 'Amount due'],
  ['communities', 'Paws on Parade'],
  ['communities?tab=discover', '1 member'],
  ['profile', 'Appearance'],
  ['notifications', 'Order accepted'],
  ['notifications/settings', 'Points you earn'],
  ['malls', 'Full service'],
])('finds no violation at pasyal://%s', async (link, text) => {
  const user = await createShopperWithContent();

  expect(await listViolations({ user, link, text })).toEqual([]);
});

it.each([
  ['', 'Accept'],
  ['staff/inventory', 'Set stock'],
  ['staff/scan', 'Look up code'],
])('finds no violation for staff at pasyal://%s', async (link, text) => {
  const store = await server.createStore();
  const { variant } = await server.createProduct(store);
  await server.createOrder({ lines: [{ variantId: variant.id }] });
  const user = await server.createUser({ role: 'staff', storeId: store.id });

  expect(await listViolations({ user, link, text })).toEqual([]);
});
