import type { Transaction } from '../../src/db/database';
import { malls, type MallRow } from '../../src/db/schema/malls';
import { requireFound } from '../../src/errors';

const MAIN_MALL_NAME = 'Pasyal Bay City';

type MallLocation = [name: string, city: string, region: string, lat: number, lng: number];

const FULL_SERVICE_MALLS: MallLocation[] = [
  [MAIN_MALL_NAME, 'Pasay', 'Metro Manila', 14.5407, 120.9849],
  ['Pasyal Makati', 'Makati', 'Metro Manila', 14.5586, 121.0192],
  ['Pasyal Ortigas', 'Pasig', 'Metro Manila', 14.5866, 121.0634],
  ['Pasyal Ermita', 'Manila', 'Metro Manila', 14.5808, 120.9832],
  ['Pasyal Fort', 'Taguig', 'Metro Manila', 14.5537, 121.0481],
  ['Pasyal Cubao', 'Quezon City', 'Metro Manila', 14.6228, 121.0561],
  ['Pasyal Fairview', 'Quezon City', 'Metro Manila', 14.7301, 121.0612],
  ['Pasyal Marikina', 'Marikina', 'Metro Manila', 14.6331, 121.0962],
  ['Pasyal Alabang', 'Muntinlupa', 'Metro Manila', 14.4201, 121.0352],
  ['Pasyal Las Piñas', 'Las Piñas', 'Metro Manila', 14.4445, 120.9939],
  ['Pasyal Santa Rosa', 'Santa Rosa', 'Laguna', 14.2912, 121.0927],
  ['Pasyal Dasmariñas', 'Dasmariñas', 'Cavite', 14.3124, 120.9482],
];

const DEALS_ONLY_MALLS: MallLocation[] = [
  ['Pasyal Clark', 'Angeles', 'Pampanga', 15.1652, 120.5851],
  ['Pasyal Baguio', 'Baguio', 'Benguet', 16.4118, 120.5964],
  ['Pasyal Cebu', 'Cebu City', 'Cebu', 10.3202, 123.9101],
  ['Pasyal Davao', 'Davao City', 'Davao del Sur', 7.0822, 125.6154],
];

function buildMall(
  [name, city, region, lat, lng]: MallLocation,
  fullService: boolean,
): typeof malls.$inferInsert {
  return {
    name,
    city,
    region,
    lat,
    lng,
    fullService,
    parkingEnabled: city !== 'Baguio',
    deskPhone: '(02) 8555 0100',
  };
}

export async function seedMalls(tx: Transaction): Promise<{ malls: MallRow[]; mainMall: MallRow }> {
  const rows = await tx
    .insert(malls)
    .values([
      ...FULL_SERVICE_MALLS.map(mall => buildMall(mall, true)),
      ...DEALS_ONLY_MALLS.map(mall => buildMall(mall, false)),
    ])
    .returning();
  return {
    malls: rows,
    mainMall: requireFound(
      rows.find(mall => mall.name === MAIN_MALL_NAME),
      MAIN_MALL_NAME,
    ),
  };
}
