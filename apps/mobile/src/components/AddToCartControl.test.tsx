import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider } from 'react-redux';
import { pressButton } from '../../test/actions';
import { server, useAppServer } from '../../test/appServer';
import { recordRequestPaths } from '../../test/interceptRequests';
import { createTestServices } from '../../test/renderApp';
import { ToastProvider } from '../design-system/components/Toast';
import { selectCartItemCount } from '../store/cartLines';
import { selectIsCartSaving } from '../store/cartSlice';
import { createStore } from '../store/createStore';
import { tokenRestored } from '../store/sessionSlice';
import { AddToCartControl } from './AddToCartControl';

useAppServer();

async function createProduct(store, name) {
  const { id, variant } = await server.createProduct(store, { name });
  return { id, name, variantId: variant.id, stock: variant.stock };
}

async function renderControls(products, onRender = () => {}) {
  const services = createTestServices();
  const appStore = createStore(services);
  appStore.dispatch(tokenRestored(await server.createToken(await server.createUser())));
  render(
    <Provider store={appStore}>
      <services.SafeAreaProvider>
        <ToastProvider>
          <NavigationContainer>
            <PortalProvider>
              {products.map(product => (
                <Profiler key={product.name} id={product.name} onRender={onRender}>
                  <AddToCartControl product={product} />
                </Profiler>
              ))}
            </PortalProvider>
          </NavigationContainer>
        </ToastProvider>
      </services.SafeAreaProvider>
    </Provider>,
  );
  return appStore;
}

function waitUntilSaved(appStore) {
  return waitFor(() => expect(selectIsCartSaving(appStore.getState())).toBe(false));
}

it('re-renders only the changed row of 200', async () => {
  const product = await createProduct(await server.createStore(), 'Sisig');
  const otherProducts = Array.from({ length: 199 }, (_, index) => ({
    name: `Product ${index}`,
    variantId: `variant-${index}`,
  }));
  const renderedNames = new Set();
  const appStore = await renderControls([product, ...otherProducts], name =>
    renderedNames.add(name),
  );
  renderedNames.clear();

  fireEvent.press(screen.getByLabelText('Add Sisig to cart'));
  await waitUntilSaved(appStore);

  expect([...renderedNames]).toEqual(['Sisig']);
});

it('combines ten rapid taps into two requests', async () => {
  const appStore = await renderControls([await createProduct(await server.createStore(), 'Sisig')]);
  const paths = recordRequestPaths();

  fireEvent.press(screen.getByLabelText('Add Sisig to cart'));
  for (let tapCount = 1; tapCount < 10; tapCount++)
    fireEvent.press(screen.getByLabelText('Increase Sisig'));
  await waitUntilSaved(appStore);

  expect(paths).toHaveLength(2);
  expect(selectCartItemCount(appStore.getState())).toBe(10);
});

it('keeps every product that is added while another is being saved', async () => {
  const store = await server.createStore();
  const names = ['Sisig', 'Adobo', 'Sinigang'];
  const appStore = await renderControls(
    await Promise.all(names.map(name => createProduct(store, name))),
  );

  names.forEach(name => fireEvent.press(screen.getByLabelText(`Add ${name} to cart`)));
  await waitUntilSaved(appStore);

  expect(selectCartItemCount(appStore.getState())).toBe(3);
});

it('replaces another mall’s cart after confirmation', async () => {
  await renderControls([
    await createProduct(await server.createStore(), 'Sisig'),
    await createProduct(await server.createStore(), 'Adobo'),
  ]);
  await pressButton('Add Sisig to cart');

  await pressButton('Add Adobo to cart');
  await pressButton('Start a new cart');

  await screen.findByLabelText('Add Sisig to cart');
  expect(screen.getByLabelText('Increase Adobo')).toBeOnTheScreen();
});
