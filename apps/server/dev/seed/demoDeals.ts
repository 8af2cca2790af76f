import type { DealCategory } from '@pasyal/core/contracts/enums';
import { CLAIMED_COUPON, GADGET_VOUCHER, PAYDAY_VOUCHER, WELCOME_VOUCHER } from '../testCodes';

// Each `validDayCount` is relative to the day of seeding, and negative for an expired record.

interface CouponOptions {
  /** Defaults to 38 of 200. */
  quantities?: [remainingQty: number, totalQty: number];
  isMainMallOnly?: boolean;
  /** The code of the test shopper's claim. */
  claimCode?: string;
  isUsed?: boolean;
}

export type DemoCoupon = [
  brandName: string,
  discountPct: number,
  subject: string,
  maxDiscountCentavos: number,
  emoji: string,
  validDayCount: number,
  options?: CouponOptions,
];

// prettier-ignore
export const DEMO_COUPONS: Record<DealCategory, DemoCoupon[]> = {
  dining: [
    ['Kusina Luntian', 30, 'your meal', 15_000, 'pot-of-food', 9],
    ['Tsaa Tambayan', 40, 'any milk tea', 8_000, 'bubble-tea', 14, { quantities: [312, 500] }],
    ['Kapihan Barako', 25, 'your coffee run', 10_000, 'hot-beverage', 25, { quantities: [180, 300], isMainMallOnly: true }],
    ['Hurno Pizza', 50, 'a family pizza', 30_000, 'pizza', 18, { quantities: [1, 100] }],
    ['Kusina Luntian', 20, 'your next order', 20_000, 'curry-rice', 23, { claimCode: CLAIMED_COUPON.code }],
    ['Hurno Pizza', 15, 'pizza night', 12_000, 'pizza', 20, { claimCode: 'H3KD7W2P', isUsed: true }],
    ['Tsaa Tambayan', 25, 'holiday drinks', 6_000, 'bubble-tea', -8, { claimCode: 'T8RC4N6B' }],
  ],
  shopping: [
    ['Takbo Athletics', 35, 'new kicks', 120_000, 'running-shoe', 12, { quantities: [86, 150] }],
    ['Kidlat Digital', 10, 'your next gadget', 200_000, 'headphone', 16, { quantities: [204, 300] }],
    ['Habi Manila', 30, 'handwoven styles', 90_000, 'dress', 19, { quantities: [44, 60], isMainMallOnly: true }],
    ['Sariwa Grocer', 15, 'your groceries', 25_000, 'mango', 21, { quantities: [640, 1_000] }],
    ['Balahibo Pet Shop', 25, 'treats and toys', 20_000, 'dog-face', 27, { quantities: [121, 250] }],
    ['Kidlat Digital', 20, 'gaming gear', 150_000, 'video-game', 30, { quantities: [0, 50] }],
    ['Sariwa Grocer', 10, 'Noche Buena', 30_000, 'cheese-wedge', -2, { claimCode: 'S5GV9Q3M', isUsed: true }],
    ['Takbo Athletics', 20, 'year-end styles', 80_000, 'running-shirt', -12, { claimCode: 'K2YF6D8A' }],
  ],
  entertainment: [
    ['Sinag Cinemas', 45, 'a weekday movie', 17_000, 'popcorn', 15, { quantities: [74, 120] }],
    ['Gulong Lanes', 35, 'a bowling game', 15_000, 'bowling', 22, { quantities: [96, 200], isMainMallOnly: true }],
    ['Sinag Cinemas', 20, 'a barkada night', 40_000, 'clapper-board', 40, { quantities: [255, 400] }],
    ['Sinag Cinemas', 25, 'two tickets', 12_000, 'admission-tickets', 66, { claimCode: 'B6WN5C4J' }],
  ],
  wellness: [
    ['Ginhawa Spa', 40, 'a spa day', 60_000, 'lotus', 10, { quantities: [52, 80] }],
    ['Sigla Fitness', 30, 'a gym pass', 45_000, 'flexed-biceps', 38, { quantities: [67, 100], isMainMallOnly: true }],
    ['Ginhawa Spa', 20, 'aromatherapy', 25_000, 'candle', 35, { quantities: [140, 160] }],
    ['Ginhawa Spa', 50, 'a massage', 40_000, 'herb', 1, { claimCode: 'M4TQ8K2D' }],
  ],
};

type DemoVoucher = [
  code: string,
  title: string,
  discountCentavos: number,
  minSpend: number,
  validDayCount: number,
  /** Set for a voucher that the test shopper has added. */
  usedCount?: number,
];

export const DEMO_VOUCHERS: DemoVoucher[] = [
  [WELCOME_VOUCHER.code, 'Welcome voucher', 5_000, 50_000, 51, 0],
  [PAYDAY_VOUCHER.code, 'Payday treat', 10_000, 80_000, 30],
  [GADGET_VOUCHER.code, 'Gadget Zone voucher', 100_000, 2_000_000, 45],
  ['PAMILYA200', 'Family feast voucher', 20_000, 150_000, 75, 0],
  ['NEWYEAR75', 'New Year voucher', 7_500, 40_000, 6, 1],
  ['PASKO150', 'Christmas voucher', 15_000, 100_000, -14, 0],
];

// prettier-ignore
export const DEMO_MEMBER_OFFERS: [brandName: string, title: string, terms: string, validDayCount: number][] = [
  ['Tsaa Tambayan', 'Free upsize on any drink', 'One drink per visit, every day.', 23],
  ['Sinag Cinemas', 'Free popcorn with two tickets', 'Regular size, Monday to Thursday.', 37],
  ['Kusina Luntian', 'Halo-halo on us', 'With a dine-in bill of ₱800 or more.', 51],
  ['Ginhawa Spa', '15 extra minutes of massage', 'With any 60-minute weekday booking.', 66],
  ['Kidlat Digital', 'Free screen protector', 'Fitted in store with any new phone.', 82],
  ['Balahibo Pet Shop', 'Free nail trim for your pet', 'Once a month, for cats and dogs.', 112],
];

export const DEMO_LEDGER: [description: string, points: number, ageHours: number][] = [
  ['Sariwa Grocer, in store', 14, 19],
  ['Takbo Athletics, in store', 17, 68],
  ['Redeemed for a movie ticket', -300, 137],
  ['Birthday bonus', 250, 314],
  ['Kidlat Digital, in store', 149, 523],
  ['Balance carried over', 2_350, 1_442],
];
