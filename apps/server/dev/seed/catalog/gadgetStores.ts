import type { DemoBrand } from './DemoBrand';

export const GADGET_STORES: DemoBrand[] = [
  {
    name: 'Kidlat Digital',
    tagline: 'Laptops and computers',
    color: '#0369A1',
    location: 'Level 4, Gadget Zone',
    coverEmoji: ['computer-mouse', 'laptop', 'keyboard'],
    sections: {
      Computers: [
        [
          'Tala Air 14 laptop',
          'laptop',
          37_500,
          'A 1.2 kg laptop with a 14-inch display, 16 GB of memory and up to 18 hours of battery life. Comes with a 65 W charger and a two-year local warranty.',
          {
            salePesos: 30_000,
            variants: [
              ['256 GB', 0, 4],
              ['512 GB', 5_500],
              ['1 TB', 12_000, 0],
            ],
            perk: 'Free sleeve and set-up',
            gallery: ['electric-plug', 'briefcase'],
          },
        ],
        [
          'Tala Studio 24 desktop',
          'desktop-computer',
          52_990,
          'An all-in-one with a 24-inch display, 16 GB of memory and 512 GB of storage.',
          {
            perk: 'Free keyboard and mouse',
            isNextDayOnly: true,
            gallery: ['keyboard', 'computer-mouse'],
          },
        ],
      ],
      Accessories: [
        ['Tipa wireless keyboard', 'keyboard', 2_490, 'Quiet keys, pairs with three devices'],
        ['Tipa silent mouse', 'computer-mouse', 990, 'A year on one battery', { salePesos: 790 }],
        ['Limbag ink tank printer', 'printer', 8_995, 'Prints, scans and copies over Wi-Fi'],
      ],
    },
  },
  {
    name: 'Hudyat Mobile',
    tagline: 'Phones and wearables',
    color: '#4338CA',
    location: 'Level 4, Gadget Zone',
    coverEmoji: ['watch', 'mobile-phone', 'battery'],
    sections: {
      Phones: [
        [
          'Sinta 12 Pro phone',
          'mobile-phone',
          24_990,
          'A 6.7-inch 120 Hz display, a 50 MP camera and two SIM slots, with 5G on both.',
          {
            variants: [['128 GB'], ['256 GB', 3_000]],
            perk: 'Free charger and power bank',
            gallery: ['electric-plug', 'battery'],
          },
        ],
        ['Sinta Lite phone', 'mobile-phone', 8_990, 'Two-day battery', { salePesos: 7_490 }],
      ],
      Accessories: [
        ['Oras hybrid smartwatch', 'watch', 6_490, 'Tracks steps, sleep and heart rate'],
        ['Baon 20,000 mAh power bank', 'battery', 1_590, 'Charges a phone four times'],
        ['65 W fast charger', 'electric-plug', 1_290, 'For phones, tablets and laptops'],
      ],
    },
  },
  {
    name: 'Tunog Audio',
    tagline: 'Headphones and music gear',
    color: '#334155',
    location: 'Level 4, Gadget Zone',
    hours: ['10:00', '21:00'],
    coverEmoji: ['microphone', 'headphone', 'radio'],
    sections: {
      Listening: [
        [
          'Himig noise-cancelling headphones',
          'headphone',
          7_990,
          'Wireless over-ear headphones with soft cushions and 40 hours of playback.',
          {
            salePesos: 5_990,
            perk: 'Free second year of warranty',
            gallery: ['musical-notes', 'electric-plug'],
          },
        ],
        ['Himig Lite headphones', 'headphone', 1_990, 'Wired, with a microphone'],
        ['Balita portable radio', 'radio', 1_450, 'AM and FM, with a hand crank'],
      ],
      Performing: [
        ['Birit karaoke microphone', 'microphone', 2_290, 'Wireless, with echo control'],
        ['Tinig studio microphone', 'studio-microphone', 4_990, 'USB, for podcasts'],
        ['Tiklado 61-key keyboard', 'musical-keyboard', 9_490, 'With stand', { stock: 2 }],
      ],
    },
  },
  {
    name: 'Laro Hub',
    tagline: 'Gaming, TVs and cameras',
    color: '#6D28D9',
    location: 'Level 4, Gadget Zone',
    hours: ['10:00', '21:00'],
    coverEmoji: ['joystick', 'video-game', 'camera'],
    sections: {
      Gaming: [
        ['Laro wireless controller', 'video-game', 3_290, 'For PC, phone and console'],
        ['Arcade fight stick', 'joystick', 5_490, 'Tournament-grade buttons', { stock: 0 }],
      ],
      'TVs and cameras': [
        [
          'Kuha mirrorless camera',
          'camera',
          42_990,
          'A 26 MP camera with an 18–55 mm lens, 4K video and a flip-out screen.',
          { perk: 'Free spare battery', gallery: ['battery', 'electric-plug'] },
        ],
        ['Tanaw 43-inch TV', 'television', 17_990, '4K, with apps', { isNextDayOnly: true }],
        ['Kuha 4K camcorder', 'video-camera', 21_990, '20× zoom with stabilization'],
      ],
    },
  },
];
