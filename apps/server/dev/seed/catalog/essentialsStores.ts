import type { DemoBrand } from './DemoBrand';

export const ESSENTIALS_STORES: DemoBrand[] = [
  {
    name: 'Botika Lunas',
    tagline: 'Pharmacy',
    color: '#0F766E',
    location: 'Ground Level, West Wing',
    coverEmoji: ['adhesive-bandage', 'pill', 'thermometer'],
    sections: {
      Medicine: [
        ['Vitamin C, 100 capsules', 'pill', 420, '500 mg sodium ascorbate', { salePesos: 349 }],
        ['Ibuprofen, 10 capsules', 'pill', 85, '200 mg. If symptoms persist, see a doctor.'],
      ],
      'First aid': [
        ['Adhesive bandages, 50 strips', 'adhesive-bandage', 95, 'Breathable fabric'],
        ['Clinical thermometer', 'thermometer', 245, 'Mercury-free, with a case'],
        ['Dual-head stethoscope', 'stethoscope', 1_250, 'For home or clinic', { stock: 5 }],
      ],
      'Personal care': [['Soft toothbrush, 2 pieces', 'toothbrush', 110, 'Gentle on gums']],
    },
  },
  {
    name: 'Marikit Beauty',
    tagline: 'Skin care and makeup',
    color: '#BE185D',
    location: 'Level 1, West Wing',
    coverEmoji: ['lipstick', 'lotion-bottle', 'soap'],
    sections: {
      'Skin care': [
        ['Daily sunscreen lotion', 'lotion-bottle', 449, 'SPF 50, 150 ml, no white cast'],
        ['Virgin coconut body lotion', 'lotion-bottle', 299, '250 ml, lightly scented'],
        ['Papaya soap, 3 bars', 'soap', 165, 'With coconut oil', { salePesos: 132 }],
        ['Safety razor', 'razor', 395, 'With five blades'],
      ],
      Makeup: [
        [
          'Gumamela matte lipstick',
          'lipstick',
          349,
          'Lasts through merienda',
          { variants: [['Red'], ['Coral'], ['Rose', 0, 0]] },
        ],
        ['Quick-dry nail polish', 'nail-polish', 129, 'Sets in 60 seconds'],
        ['Vanity mirror', 'mirror', 590, 'Oval, 30 cm tall'],
      ],
    },
  },
  {
    name: 'Balahibo Pet Shop',
    tagline: 'Pet food and supplies',
    color: '#B45309',
    location: 'Lower Ground Level',
    coverEmoji: ['bone', 'dog-face', 'paw-prints'],
    sections: {
      Dogs: [
        ['Beef chew bone', 'bone', 149, 'Long-lasting, for medium dogs'],
        ['Adult dog food, 3 kg', 'dog-face', 780, 'Chicken and rice', { salePesos: 663 }],
        ['Fetch disc', 'flying-disc', 199, 'Soft rubber that floats'],
      ],
      Cats: [
        ['Tuna cat food, 1.5 kg', 'cat-face', 465, 'For adult indoor cats'],
        ['Yarn ball toy', 'yarn', 120, 'With catnip inside'],
      ],
      Fish: [['Tropical fish flakes, 100 g', 'tropical-fish', 160, 'For daily feeding']],
    },
  },
  {
    name: 'Munting Duyan',
    tagline: 'Baby care',
    color: '#0369A1',
    location: 'Level 3, North Wing',
    hours: ['10:00', '21:00'],
    coverEmoji: ['baby-bottle', 'teddy-bear', 'bathtub'],
    sections: {
      'Feeding and bath': [
        ['Anti-colic baby bottle', 'baby-bottle', 395, '240 ml, BPA-free'],
        ['Lampin pins, 6 pieces', 'safety-pin', 65, 'With locking heads'],
        ['Baby bathtub', 'bathtub', 1_190, 'With a drain plug', { isNextDayOnly: true }],
      ],
      Toys: [
        ['Yakap teddy bear', 'teddy-bear', 650, 'Machine-washable, from birth'],
        ['First wooden puzzle', 'puzzle-piece', 340, 'Six large pieces'],
      ],
    },
  },
  {
    name: 'Tamis Baking Supply',
    tagline: 'Baking ingredients',
    color: '#9D174D',
    location: 'Lower Ground Level',
    hours: ['09:00', '21:00'],
    coverEmoji: ['butter', 'chocolate-bar', 'honey-pot'],
    sections: {
      Ingredients: [
        ['Dark baking chocolate, 500 g', 'chocolate-bar', 385, '65% Davao cacao'],
        ['Unsalted butter, 225 g', 'butter', 168, 'For cakes and pastry'],
        ['Wild honey, 350 ml', 'honey-pot', 320, 'Raw, from Palawan'],
        ['Chocolate chip cookie mix', 'cookie', 210, 'Makes 24 cookies'],
      ],
      Tools: [['Kitchen timer', 'timer-clock', 240, 'Winds up to 60 minutes']],
    },
  },
  {
    name: 'Pahina Books',
    tagline: 'Books and school supplies',
    color: '#1E3A8A',
    location: 'Level 3, West Wing',
    hours: ['10:00', '21:00'],
    coverEmoji: ['pencil', 'books', 'artist-palette'],
    sections: {
      Books: [['Philippine folk tales, 3 books', 'books', 890, 'In Filipino and English']],
      'School supplies': [
        ['Composition notebook', 'notebook', 42, '80 ruled leaves'],
        ['No. 2 pencils, 12 pieces', 'pencil', 96, 'With erasers'],
        ['Jumbo crayons, 16 colors', 'crayon', 135, 'Washable and nontoxic'],
        ['Watercolor set', 'artist-palette', 320, '18 colors and a brush', { salePesos: 256 }],
      ],
    },
  },
];
