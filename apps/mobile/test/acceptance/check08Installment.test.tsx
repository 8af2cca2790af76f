import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../actions';
import { server, useAppServer } from '../appServer';
import { addCartItem, createShopper, openCart, openCheckout } from '../shopping';

useAppServer();

async function createShopperWithGadget() {
  const shopper = await createShopper({ distanceKm: 5 });
  const plan = await server.createInstallmentPlan({ months: 12, interestPct: 0 });
  await addCartItem(shopper, {
    category: 'gadgets',
    installmentPlanIds: [plan.id],
    variant: { priceCentavos: 3_000_000 },
  });
  return shopper;
}

it('shows ₱2,500/month in a ₱30,000 gadget cart', async () => {
  await openCart(await createShopperWithGadget());

  expect(screen.getByText('₱2,500/month for 12 months at 0%')).toBeOnTheScreen();
});

it('places a pickup order at ₱2,500/month', async () => {
  await openCart(await createShopperWithGadget());
  await pressControl('radio', 'Pickup');
  await pressButton('Checkout');

  await pressControl('radio', /^Installment/);
  await pressButton('Place order · ₱2,500/month');

  expect(await screen.findByLabelText('12 months at 0%: ₱2,500.00/month')).toBeOnTheScreen();
});

it('explains that the monthly amount of a delivery includes the fee', async () => {
  await openCheckout(await createShopperWithGadget());

  await pressControl('radio', '₱2,506.58/month for 12 months at 0%');

  expect(screen.getByText(/includes the ₱79 delivery fee/)).toBeOnTheScreen();
});

it('removes the installment option when the cart has a grocery line', async () => {
  const shopper = await createShopperWithGadget();
  await addCartItem(shopper, { category: 'grocery' });

  await openCheckout(shopper);

  expect(screen.getByRole('radio', { name: /^Card/ })).toBeOnTheScreen();
  expect(screen.queryByText('Installment')).toBeNull();
});
