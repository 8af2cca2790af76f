import type { PromoKind } from '@pasyal/core/contracts/enums';

export interface DemoPromo {
  title: string;
  body: string;
  emoji: string;
  color: string;
  /** The first and last day, counted from the day of seeding. */
  days: [first: number, last: number];
  brandNames: string[];
}

export const DEMO_PROMOS: Record<PromoKind, DemoPromo[]> = {
  banner: [
    {
      title: '3-Day Sale, up to 50% off',
      body: 'Our biggest sale of the season covers every level of the mall. Save on shoes, clothes, bags and gadgets, in store and in the app.\n\nOrder from as many stores as you like and pay one delivery fee, or pick up and skip the lines.',
      emoji: 'shopping-bags',
      color: '#1E3A8A',
      days: [7, 9],
      brandNames: [
        'Takbo Athletics',
        'Habi Manila',
        'Tisert Republik',
        'Bitbit Bags',
        'Kidlat Digital',
      ],
    },
    {
      title: 'Many cravings, one delivery fee',
      body: 'Kare-kare for you, pizza for the kids and milk tea for everyone. Mix dishes from any of our restaurants in one cart, and one rider brings them together.',
      emoji: 'steaming-bowl',
      color: '#B91C1C',
      days: [-3, 14],
      brandNames: ['Kusina Luntian', 'Hurno Pizza', 'Tsaa Tambayan', 'Sakura Bento'],
    },
    {
      title: 'Gadgets at 0% for 12 months',
      body: 'Take home a laptop, phone or camera and pay monthly with no interest. Choose Installment at checkout when everything in your cart is from the Gadget Zone.',
      emoji: 'laptop',
      color: '#7E22CE',
      days: [-5, 21],
      brandNames: ['Kidlat Digital', 'Hudyat Mobile', 'Tunog Audio', 'Laro Hub'],
    },
    {
      title: 'Fresh picks, delivered today',
      body: 'Fruit, vegetables and seafood arrive at Sariwa Grocer every morning. Order before 7 PM within 10 km of the mall and cook with them tonight.',
      emoji: 'mango',
      color: '#0F766E',
      days: [-1, 28],
      brandNames: ['Sariwa Grocer'],
    },
  ],
  sale: [
    {
      title: 'Payday Beauty Fair',
      body: 'Stock up on skin care and vitamins at up to 20% off. Visit the Main Atrium for a free skin check while you are here.',
      emoji: 'lipstick',
      color: '#BE185D',
      days: [-2, 3],
      brandNames: ['Marikit Beauty', 'Botika Lunas'],
    },
    {
      title: 'Balik-Eskwela Sale',
      body: 'Get ready for the new term with lower prices on backpacks, art supplies and laptops.',
      emoji: 'backpack',
      color: '#0369A1',
      days: [-4, 12],
      brandNames: ['Pahina Books', 'Bitbit Bags', 'Kidlat Digital'],
    },
    {
      title: 'Pet Lovers Week',
      body: 'Dog food is 15% off all week. Leashed pets are welcome on every level, with water stations at each entrance.',
      emoji: 'dog-face',
      color: '#B45309',
      days: [5, 11],
      brandNames: ['Balahibo Pet Shop'],
    },
  ],
  news: [
    {
      title: 'Pay for parking from your phone',
      body: 'Scan your ticket in the Mall tab, pay by card or mobile wallet, and drive straight to the exit. You have 15 minutes to leave after paying.',
      emoji: 'automobile',
      color: '#334155',
      days: [-6, 40],
      brandNames: [],
    },
    {
      title: 'Kapihan Barako is now open all night',
      body: 'Working late or starting early? The cafe at the Main Entrance now serves coffee and breakfast 24 hours a day.',
      emoji: 'hot-beverage',
      color: '#78350F',
      days: [-2, 30],
      brandNames: ['Kapihan Barako'],
    },
    {
      title: 'Recliners arrive at Sinag Cinemas',
      body: 'Two renovated theaters have opened on Level 5, with reclining seats, laser projection and popcorn served to your seat.',
      emoji: 'popcorn',
      color: '#6D28D9',
      days: [-9, 25],
      brandNames: ['Sinag Cinemas'],
    },
  ],
};
