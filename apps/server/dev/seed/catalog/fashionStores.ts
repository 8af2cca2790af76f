import type { DemoBrand, DemoVariant } from './DemoBrand';

const SIZES: DemoVariant[] = [['Small'], ['Medium'], ['Large'], ['XL', 0, 3]];
const SHOE_SIZES: DemoVariant[] = [['US 7'], ['US 8'], ['US 9', 0, 2], ['US 10', 0, 0]];

export const FASHION_STORES: DemoBrand[] = [
  {
    name: 'Takbo Athletics',
    tagline: 'Running shoes and sportswear',
    color: '#6D28D9',
    location: 'Level 2, East Wing',
    coverEmoji: ['billed-cap', 'running-shoe', 'running-shirt'],
    sections: {
      Shoes: [
        [
          'Cloud runner',
          'running-shoe',
          3_495,
          'A light daily trainer with a breathable knit upper and a sole that grips wet roads.',
          { variants: SHOE_SIZES, gallery: ['socks', 'stopwatch'] },
        ],
        ['Pulag trail boots', 'hiking-boot', 4_995, 'Waterproof', { variants: SHOE_SIZES }],
      ],
      Sportswear: [
        ['Race day singlet', 'running-shirt', 895, 'Quick-dry mesh', { variants: SIZES }],
        ['Tempo shorts', 'shorts', 995, 'With a zip pocket', { variants: SIZES }],
        ['Cushioned socks, 3 pairs', 'socks', 450, 'Crew length', { salePesos: 360 }],
        ['Araw running cap', 'billed-cap', 695, 'Adjustable, with sun protection'],
      ],
    },
  },
  {
    name: 'Habi Manila',
    tagline: 'Dresses and womenswear',
    color: '#BE185D',
    location: 'Level 1, East Wing',
    coverEmoji: ['womans-hat', 'dress', 'high-heeled-shoe'],
    sections: {
      Clothing: [
        [
          'Amihan sundress',
          'dress',
          1_890,
          'A lined cotton dress with side pockets, cut and sewn in Taytay.',
          { salePesos: 1_323, variants: SIZES, gallery: ['womans-hat', 'womans-sandal'] },
        ],
        ['Piña-blend blouse', 'womans-clothes', 2_450, 'Handwoven', { variants: SIZES }],
        ['Inabel scarf', 'scarf', 850, 'Loom-woven cotton from Ilocos'],
        ['Buri sun hat', 'womans-hat', 650, 'Wide brim with a ribbon'],
      ],
      Shoes: [
        ['Marikina ballet flats', 'flat-shoe', 1_495, 'Soft leather', { variants: SHOE_SIZES }],
        ['Gala heels', 'high-heeled-shoe', 2_295, 'Three-inch heel', { variants: SHOE_SIZES }],
      ],
    },
  },
  {
    name: 'Tisert Republik',
    tagline: 'Everyday basics',
    color: '#0F766E',
    location: 'Level 2, East Wing',
    hours: ['10:00', '21:00'],
    coverEmoji: ['jeans', 't-shirt', 'thong-sandal'],
    sections: {
      Clothing: [
        ['Everyday cotton shirt', 't-shirt', 499, 'Preshrunk', { variants: SIZES }],
        ['Straight-cut jeans', 'jeans', 1_599, 'Stretch denim', { variants: SIZES }],
        ['Office shirt and tie', 'necktie', 1_399, 'Wrinkle-free', { variants: SIZES }],
        ['Baguio trench coat', 'coat', 2_990, 'One size, water-repellent', { salePesos: 1_495 }],
      ],
      Footwear: [
        ['Island tsinelas', 'thong-sandal', 249, 'Natural rubber', { variants: SHOE_SIZES }],
        ['Leather derby shoes', 'mans-shoe', 2_795, 'Hand-stitched', { variants: SHOE_SIZES }],
      ],
    },
  },
  {
    name: 'Bitbit Bags',
    tagline: 'Bags and luggage',
    color: '#9A3412',
    location: 'Level 1, North Wing',
    hours: ['10:00', '21:00'],
    coverEmoji: ['handbag', 'backpack', 'luggage'],
    sections: {
      Bags: [
        ['Eskwela backpack', 'backpack', 1_295, 'Fits a 14-inch laptop', { salePesos: 995 }],
        ['Lakad leather handbag', 'handbag', 3_450, 'With a detachable strap'],
        ['Barya coin purse', 'purse', 350, 'Kiss-lock clasp'],
      ],
      Travel: [
        ['Biyahe cabin suitcase', 'luggage', 4_990, '38 L', { isNextDayOnly: true }],
        ['Habagat umbrella', 'umbrella', 595, 'Windproof, opens with one press'],
      ],
    },
  },
  {
    name: 'Kislap Jewelry',
    tagline: 'Fine jewelry',
    color: '#A16207',
    location: 'Level 1, Main Atrium',
    hours: ['10:00', '21:00'],
    coverEmoji: ['gem-stone', 'ring', 'crown'],
    sections: {
      Jewelry: [
        ['Pangako solitaire ring', 'ring', 18_500, '14-karat white gold', { stock: 2 }],
        ['Blue topaz, 2 carats', 'gem-stone', 6_800, 'A loose stone, ready for setting'],
        ['Sagala crown', 'crown', 2_400, 'Gold-plated, for the Santacruzan'],
      ],
    },
  },
  {
    name: 'Linaw Optical',
    tagline: 'Eyewear',
    color: '#1D4ED8',
    location: 'Level 2, West Wing',
    hours: ['10:00', '21:00'],
    coverEmoji: ['glasses', 'sunglasses', 'goggles'],
    sections: {
      Eyewear: [
        ['Baybay sunglasses', 'sunglasses', 1_990, 'Polarized lenses', { salePesos: 1_490 }],
        ['Basa reading glasses', 'glasses', 890, 'With a blue-light filter'],
        ['Workshop safety goggles', 'goggles', 490, 'Anti-fog, fits over glasses'],
      ],
    },
  },
];
