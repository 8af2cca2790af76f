interface TestCode {
  name: string;
  code: string;
}

export const WELCOME_VOUCHER: TestCode = { name: 'Voucher, ₱50 off ₱500', code: 'HELLO50' };
export const PAYDAY_VOUCHER: TestCode = { name: 'Voucher, ₱100 off ₱800', code: 'SULIT100' };
export const GADGET_VOUCHER: TestCode = { name: 'Voucher, ₱1,000 off ₱20,000', code: 'GADGET1000' };
export const CLAIMED_COUPON: TestCode = { name: 'Kusina Luntian coupon', code: 'X9PD3R7H' };
export const LINKED_CARD: TestCode = {
  name: 'Test Shopper’s loyalty card',
  code: '7279000100074821',
};
export const UNREGISTERED_CARD: TestCode = {
  name: 'Loyalty card, links at once',
  code: '7279000100021111',
};
export const REGISTERED_CARD: TestCode = {
  name: 'Loyalty card, needs a code',
  code: '7279000100062222',
};

export const TEST_CODES: TestCode[] = [
  WELCOME_VOUCHER,
  PAYDAY_VOUCHER,
  GADGET_VOUCHER,
  CLAIMED_COUPON,
  LINKED_CARD,
  UNREGISTERED_CARD,
  REGISTERED_CARD,
];
