import type { Role } from '@pasyal/core/contracts/enums';

interface TestLogin {
  authId: string;
  name: string;
  role: Role;
  /** For staff: the brand of their store at Pasyal Bay City. */
  brandName?: string;
}

export const TEST_SHOPPER: TestLogin = {
  authId: '+639175550142',
  name: 'Test Shopper',
  role: 'shopper',
};
export const TEST_STAFF: TestLogin = {
  authId: '+639175550201',
  name: 'Kusina Luntian staff',
  role: 'staff',
  brandName: 'Kusina Luntian',
};
export const TEST_ADMIN: TestLogin = {
  authId: 'admin@pasyal.example',
  name: 'Mall admin',
  role: 'admin',
};

export const TEST_LOGINS: TestLogin[] = [
  TEST_SHOPPER,
  TEST_STAFF,
  {
    authId: '+639175550202',
    name: 'Tsaa Tambayan staff',
    role: 'staff',
    brandName: 'Tsaa Tambayan',
  },
  { authId: '+639175550203', name: 'Hurno Pizza staff', role: 'staff', brandName: 'Hurno Pizza' },
  {
    authId: '+639175550204',
    name: 'Kidlat Digital staff',
    role: 'staff',
    brandName: 'Kidlat Digital',
  },
  TEST_ADMIN,
];
