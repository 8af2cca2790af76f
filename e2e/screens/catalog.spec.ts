import { NARROW_SIZE } from '../support/Phone';
import { test } from '../support/demoTest';

test('categories', async ({ phone, shopper }) => {
  await phone.captureStates('category', {
    user: shopper,
    link: 'categories/food',
    text: 'Restaurants and cafés',
  });
  await phone.pressButton('Back');
  await phone.pressButton('Gadgets');
  await phone.waitForText('Pay monthly');
  await phone.captureScreen('gadget-zone-default');
  await phone.captureAtSize('gadget-zone-full', { height: 1_400 });
  await phone.captureAtSize('gadget-zone-narrow', NARROW_SIZE);
});

test('grocery', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  await phone.captureStates('grocery', { user, link: 'categories/grocery', text: 'Vegetables' });
  await phone.pressControl('radio', 'Fruit');
  await phone.pressButton('Add Carabao mangoes, 1 kg to cart');
  await phone.waitForText('View cart');
  await phone.captureScreen('grocery-aisle');
});

test('store list', async ({ phone, shopper }) => {
  await phone.captureStates('stores', { user: shopper, link: 'stores', text: '24 hours' });
  await phone.setDeviceOption('Network', 'Airplane mode');
  await phone.pressButton(/Ayos Repair/);
  await phone.waitForText('This page needs a connection');
  await phone.captureScreen('store-unsaved');
});

test('store page', async ({ phone, page, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  const { storeId, variantId } = await server.getProductByName(mall.id, 'Kare-kare rice bowl');
  await server.fillCart({ userId: user.id, lines: [{ variantId, qty: 2 }] });
  await phone.captureStates('store', { user, link: `stores/${storeId}`, text: 'peanut sauce' });
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2_000);
  await phone.captureScreen('store-scrolled');

  const pausedProduct = await server.getProductByName(mall.id, 'Keso sorbetes');
  await phone.openApp({ user, link: `stores/${pausedProduct.storeId}` });
  await phone.waitForText('Orders paused');
  await phone.captureScreen('store-paused');
  await phone.captureAtSize('store-paused-narrow', NARROW_SIZE);
  await server.setClock('2027-01-08T23:00:00+08:00');
  await phone.openApp({ user, link: `stores/${pausedProduct.storeId}` });
  await phone.waitForText('Closed until');
  await phone.captureScreen('store-closed');
  await phone.pressButton(/^Keso sorbetes/);
  await phone.waitForText('This store is closed right now.');
  await phone.captureScreen('product-closed');
});

test('product page', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  const { id } = await server.getProductByName(mall.id, 'Tala Air 14 laptop');
  await phone.captureStates('product', { user, link: `products/${id}`, text: 'Choose an option' });
  await phone.pressButton(/^Add to cart · /);
  await phone.pressButton('Favorite Tala Air 14 laptop');
  await phone.waitForText('1 in your cart');
  await phone.captureAtSize('product-full', { height: 1_800 });
  await phone.pressButton(/^Enlarge photo 1/);
  await phone.waitForText('Pinch or double-tap');
  await phone.captureScreen('gallery-default');
  await phone.getByRole('img', /photo 1$/).dblclick();
  await phone.waitForText('Double-tap to zoom out');
  await phone.captureScreen('gallery-zoomed');
  await phone.pressControl('radio', 'Photo 2');
  await phone.waitForText('2 of 3');
});

test('products that cannot be ordered', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  const soldOutProduct = await server.getProductByName(mall.id, 'Sizzling sisig');
  await phone.openApp({ user, link: `products/${soldOutProduct.id}` });
  await phone.waitForText('This item is sold out.');
  await phone.captureScreen('product-sold-out');

  for (const [mallName, state] of [
    ['Pasyal Makati', 'other-mall'],
    ['Pasyal Cebu', 'deals-only'],
  ]) {
    const otherMall = await server.getMallByName(mallName);
    const { id } = await server.getProductByName(otherMall.id, 'Chicken inasal');
    await phone.openApp({ user, link: `products/${id}` });
    await phone.waitForText('About this item');
    await phone.captureScreen(`product-${state}`);
  }
});

test('favorites', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  await phone.openApp({ user, link: 'favorites' });
  await phone.waitForText('No favorites yet');
  await phone.captureScreen('favorites-empty');
  await phone.pressButton('See what’s popular');
  await phone.waitForText('Same-day');
  await phone.captureScreen('popular-default');
  await phone.pressButton('Popular');
  await phone.captureScreen('popular-sort');

  for (const name of ['Sizzling sisig', 'Tala Air 14 laptop', 'Leche flan', 'Cloud runner']) {
    await server.createFavorite(user.id, (await server.getProductByName(mall.id, name)).id);
  }
  await phone.captureStates('favorites', { user, link: 'favorites', text: 'Leche flan' });
});

test('unusual photos, names and amounts', async ({ phone, server }) => {
  const mall = await server.getMallByName('Pasyal Dasmariñas');
  const user = await server.createUser({ preferredMallId: mall.id });
  const store = await server.createStore({
    mallId: mall.id,
    brandName: 'Zamboanga Handcrafted Heritage Instruments and Repair House',
    category: 'services',
    location: 'Lower Ground Level, East Wing, beside the transport terminal',
  });
  await phone.openApp({ user, link: `stores/${store.id}` });
  await phone.waitForText('Nothing listed yet');
  await phone.captureScreen('store-empty');

  const imageUrlsByName = {
    'Portrait photo of a handcrafted narra and kamagong concert guitar': [
      await server.createPhoto(600, 1_000, ['#3B2A20', '#050505']),
    ],
    'Landscape photo': [await server.createPhoto(1_200, 600, ['#FFFFFF', '#FFFFFF'])],
    'Missing photo': [],
  };
  for (const [name, imageUrls] of Object.entries(imageUrlsByName)) {
    const variant = { priceCentavos: 223_456_789, salePriceCentavos: 123_456_789 };
    await server.createProduct(store, { name, imageUrls, variant });
  }

  await phone.openApp({ user, link: `stores/${store.id}` });
  await phone.pressButton('Add Landscape photo to cart');
  await phone.captureAtSize('store-long', { width: 320, height: 900 });
  await phone.pressButton('Search this store');
  await phone.waitForText('Products');
  await phone.captureAtSize('search-long', { width: 320, height: 900 });
  for (const state of ['Portrait', 'Landscape', 'Missing']) {
    await phone
      .getByRole('button', new RegExp(`^${state} photo`))
      .getByText(state)
      .click();
    await phone.waitForText('Sold by');
    await phone.captureAtSize(`product-${state.toLowerCase()}`, { width: 320, height: 900 });
    await phone.pressButton('Back');
  }
});
