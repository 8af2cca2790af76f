import type { AdminConsole } from './adminConsole';

/** Creates a paid ₱1,079 delivery in a new mall: ₱600 from Hurno Pizza, ₱400 from Tsaa Tambayan. */
export async function createDelivery(server, overrides = {}) {
  const mall = await server.createMall({ name: 'Pasyal Bay City' });
  const lines = [];
  for (const [brandName, priceCentavos] of [
    ['Hurno Pizza', 60_000],
    ['Tsaa Tambayan', 40_000],
  ]) {
    const store = await server.createStore({ mallId: mall.id, brandName });
    const { variant } = await server.createProduct(store, { variant: { priceCentavos } });
    lines.push({ variantId: variant.id });
  }
  return { ...(await server.createOrder({ lines, mode: 'delivery', ...overrides })), lines };
}

/** Fails every refund that is due, and leaves the gateway unavailable. */
export async function failRefunds(server) {
  await server.setGatewayAvailable(false);
  await server.runJobs();
}

export async function submitRiderForm(admin: AdminConsole) {
  await admin.fillFields({ 'Rider’s name': 'Jun Cruz', 'Rider’s mobile number': '0918 555 0142' });
  await admin.clickDialogButton('Hand to rider');
}
