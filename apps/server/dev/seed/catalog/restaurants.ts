import type { DemoBrand, DemoVariant } from './DemoBrand';

const CUP_SIZES: DemoVariant[] = [['Regular'], ['Large', 20]];

export const RESTAURANTS: DemoBrand[] = [
  {
    name: 'Kusina Luntian',
    tagline: 'Filipino',
    color: '#B91C1C',
    location: 'Level 2, North Wing',
    coverEmoji: ['hot-pepper', 'pot-of-food', 'garlic'],
    sections: {
      'Rice bowls': [
        [
          'Kare-kare rice bowl',
          'curry-rice',
          275,
          'Beef, peanut sauce and bagoong',
          { salePesos: 219 },
        ],
        ['Chicken inasal', 'poultry-leg', 189, 'Charcoal-grilled, with garlic rice'],
        ['Sizzling sisig', 'shallow-pan-of-food', 245, 'With egg and calamansi', { stock: 0 }],
        ['Tapsilog', 'cooking', 175, 'Beef tapa, garlic rice and a fried egg'],
        ['Beef kaldereta bowl', 'curry-rice', 235, 'Tomato stew with carrots and potatoes'],
      ],
      Soups: [
        ['La Paz batchoy', 'steaming-bowl', 165, 'Pork broth and chicharon'],
        ['Sinigang na baboy', 'pot-of-food', 320, 'Sour tamarind broth, good for two'],
        ['Batangas bulalo', 'pot-of-food', 420, 'Beef shank, marrow and corn'],
        ['Chicken mami', 'steaming-bowl', 145, 'Egg noodles in ginger broth'],
      ],
      Merienda: [
        ['Suman sa lihiya', 'tamale', 65, 'Sticky rice with latik syrup'],
        ['Leche flan', 'custard', 95, 'Steamed daily, with dark caramel', { stock: 3 }],
      ],
      Drinks: [
        ['Piña shake', 'tropical-drink', 110, 'Fresh pineapple blended with ice'],
        ['Fresh buko juice', 'coconut', 90, 'Served cold in the shell'],
      ],
    },
  },
  {
    name: 'Tsaa Tambayan',
    tagline: 'Milk tea',
    color: '#7E22CE',
    location: 'Level 1, Main Atrium',
    coverEmoji: ['teapot', 'bubble-tea', 'cookie'],
    sections: {
      'Milk tea': [
        ['Brown sugar milk tea', 'bubble-tea', 125, 'With warm pearls', { variants: CUP_SIZES }],
        ['Wintermelon milk tea', 'bubble-tea', 115, 'Light and mellow', { variants: CUP_SIZES }],
        ['Classic pearl milk tea', 'bubble-tea', 120, 'Black tea, 16 oz', { salePesos: 99 }],
        ['Okinawa milk tea', 'bubble-tea', 135, 'Roasted sugar and pearls, 16 oz'],
      ],
      'Brewed tea': [
        ['Hot matcha', 'teacup-without-handle', 130, 'Whisked to order, unsweetened'],
        ['Pandan tea pot', 'teapot', 160, 'Pandan and lemongrass, serves two'],
        ['Dalandan iced tea', 'tropical-drink', 105, 'Jasmine tea with fresh citrus'],
      ],
      Snacks: [
        ['Butter waffle', 'waffle', 95, 'Crisp outside, with muscovado syrup'],
        ['Egg pudding', 'custard', 70, 'Silky, with caramel'],
      ],
    },
  },
  {
    name: 'Hurno Pizza',
    tagline: 'Pizza and pasta',
    color: '#C2410C',
    location: 'Level 2, South Wing',
    coverEmoji: ['tomato', 'pizza', 'cheese-wedge'],
    sections: {
      Pizza: [
        ['Longganisa pizza', 'pizza', 449, 'Vigan longganisa and kesong puti, 12 inches'],
        ['Pepperoni pizza', 'pizza', 499, 'Wood-fired, 12 inches', { salePesos: 399 }],
        ['Spicy chorizo pizza', 'pizza', 529, 'Cebu chorizo and hot honey, 12 inches'],
      ],
      Pasta: [
        ['Pinoy spaghetti', 'spaghetti', 185, 'Sweet sauce, hotdog and cheese'],
        ['Tuyo pomodoro', 'spaghetti', 235, 'Tomato, garlic and dried herring'],
      ],
      Sides: [
        ['Garden salad', 'green-salad', 195, 'Benguet greens with mango dressing'],
        ['Garlic flatbread', 'flatbread', 120, 'Brushed with herb butter'],
      ],
    },
  },
  {
    name: 'Manok ni Bayan',
    tagline: 'Fried chicken and grill',
    color: '#B45309',
    location: 'Level 3, Food Hall',
    hours: ['10:00', '22:00'],
    coverEmoji: ['cooked-rice', 'poultry-leg', 'ear-of-corn'],
    sections: {
      Meals: [
        ['Crispy fried chicken', 'poultry-leg', 169, 'Two pieces with rice and gravy'],
        ['Crispy pata', 'meat-on-bone', 690, 'Whole pork leg with soy vinegar'],
        ['Chicken curry', 'curry-rice', 179, 'Simmered in coconut milk, with rice'],
      ],
      Sides: [
        ['Steamed rice', 'cooked-rice', 35, 'One cup of dinorado'],
        ['Buttered corn', 'ear-of-corn', 60, 'Sweet corn on the cob'],
      ],
    },
  },
  {
    name: 'Sakura Bento',
    tagline: 'Japanese',
    color: '#BE185D',
    location: 'Level 3, Food Hall',
    hours: ['10:00', '21:00'],
    coverEmoji: ['sushi', 'bento-box', 'rice-ball'],
    sections: {
      'Bento and ramen': [
        ['Salmon bento', 'bento-box', 345, 'Grilled salmon, maki, rice and pickles'],
        ['Shoyu ramen', 'steaming-bowl', 340, 'Chashu and a soft egg', { salePesos: 289 }],
        ['Katsu curry', 'curry-rice', 310, 'Pork cutlet in mild curry, with rice'],
      ],
      'Small plates': [
        ['Tuna nigiri', 'sushi', 180, 'Four pieces of General Santos tuna'],
        ['Ebi tempura', 'fried-shrimp', 295, 'Three prawns with dipping sauce'],
        ['Pork gyoza', 'dumpling', 165, 'Five pan-fried dumplings'],
        ['Tuna mayo onigiri', 'rice-ball', 85, 'Wrapped in crisp nori'],
      ],
    },
  },
  {
    name: 'Burger Kanto',
    tagline: 'Late-night burgers',
    color: '#9A3412',
    location: 'Ground Level, Boardwalk',
    hours: ['17:00', '01:00'],
    coverEmoji: ['french-fries', 'hamburger', 'cup-with-straw'],
    sections: {
      'Burgers and wraps': [
        ['Kanto cheeseburger', 'hamburger', 195, 'Quarter-pound beef with cheddar'],
        ['Hawaiian burger', 'hamburger', 235, 'With grilled pineapple and bacon'],
        ['Jumbo hotdog', 'hot-dog', 115, 'With mustard and atchara'],
        ['Adobo burrito', 'burrito', 215, 'Adobo flakes, garlic rice and salsa'],
        ['Sisig taco', 'taco', 135, 'Crisp pork, onion and chili mayo'],
      ],
      Sides: [
        ['Barbecue fries', 'french-fries', 89, 'Shaken with barbecue seasoning'],
        ['Sago’t gulaman', 'cup-with-straw', 65, 'Brown sugar cooler, 16 oz'],
      ],
    },
  },
];
