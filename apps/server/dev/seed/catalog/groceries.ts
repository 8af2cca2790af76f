import type { DemoBrand } from './DemoBrand';

export const GROCERIES: DemoBrand[] = [
  {
    name: 'Sariwa Grocer',
    tagline: 'Supermarket',
    color: '#15803D',
    location: 'Lower Ground Level',
    coverEmoji: ['broccoli', 'shopping-cart', 'mango'],
    sections: {
      Fruit: [
        ['Carabao mangoes, 1 kg', 'mango', 180, 'Sweet and ripe, from Guimaras'],
        ['Lakatan bananas, 1 kg', 'banana', 95, 'About seven pieces, from Davao'],
        ['Sweet piña, whole', 'pineapple', 120, 'Bukidnon pineapple', { salePesos: 99 }],
        ['Watermelon, quarter', 'watermelon', 85, 'Cut and wrapped today'],
        ['Strawberries, 250 g', 'strawberry', 220, 'From La Trinidad', { stock: 4 }],
        ['Avocados, 1 kg', 'avocado', 190, 'Ready to eat in two days', { stock: 0 }],
        ['Red apples, 4 pieces', 'red-apple', 140, 'Crisp and juicy'],
        ['Seedless grapes, 500 g', 'grapes', 199, 'Washed and ready to eat'],
        ['Ponkan, 6 pieces', 'tangerine', 110, 'Easy-peel mandarins'],
      ],
      Vegetables: [
        ['Broccoli, 500 g', 'broccoli', 135, 'Highland-grown in Benguet'],
        ['Tomatoes, 500 g', 'tomato', 48, 'Firm, for salads and ginisa'],
        ['Pechay Baguio, 1 head', 'leafy-green', 67.5, 'For nilaga and pancit'],
        ['Carrots, 500 g', 'carrot', 55, 'Washed and trimmed'],
        ['Eggplant, 500 g', 'eggplant', 45, 'For torta and pinakbet'],
        ['Ilocos garlic, 250 g', 'garlic', 85, 'Small cloves, strong flavor'],
        ['Onions, 500 g', 'onion', 78, 'From Nueva Ecija'],
        ['Siling labuyo, 50 g', 'hot-pepper', 18, 'Very hot'],
        ['Potatoes, 1 kg', 'potato', 115, 'For stews and frying'],
        ['Kamote, 1 kg', 'roasted-sweet-potato', 80, 'Yellow-fleshed sweet potato'],
      ],
      'Meat and seafood': [
        ['Chicken drumsticks, 1 kg', 'poultry-leg', 245, 'Chilled', { salePesos: 215 }],
        ['Beef sirloin, 500 g', 'cut-of-meat', 340, 'Sliced for bistek'],
        ['Dagupan bangus, whole', 'fish', 185, 'Cleaned and deboned milkfish'],
        ['Suahe shrimp, 500 g', 'shrimp', 360, 'Medium, head on'],
        ['Fresh squid, 500 g', 'squid', 240, 'For grilling or adobo'],
        ['Mud crab, 500 g', 'crab', 520, 'From Capiz', { stock: 2 }],
      ],
      'Dairy and eggs': [
        ['Large eggs, 12 pieces', 'egg', 118, 'From Batangas farms'],
        ['Fresh milk, 1 L', 'glass-of-milk', 112, 'Pasteurized whole milk'],
        ['Cheddar cheese, 200 g', 'cheese-wedge', 135, 'Mild, melts well'],
      ],
      Pantry: [
        ['Dinorado rice, 5 kg', 'sheaf-of-rice', 345, 'From Mindoro', { salePesos: 315 }],
        ['Sliced loaf, 600 g', 'bread', 82, 'Soft white bread'],
        ['Whole tomatoes, 400 g', 'canned-food', 68, 'Peeled, in their own juice'],
        ['Sea salt, 250 g', 'salt', 32, 'Iodized, from Pangasinan'],
        ['Adobo peanuts, 200 g', 'peanuts', 75, 'Roasted with garlic'],
        ['Apple juice, 6 packs', 'beverage-box', 126, '200 ml each, for baon'],
      ],
      Household: [
        ['Bathroom tissue, 12 rolls', 'roll-of-paper', 215, 'Three-ply, unscented'],
        ['Dish sponges, 3 pieces', 'sponge', 54, 'Safe on nonstick pans'],
        ['Walis tambo', 'broom', 180, 'Soft broom from Baguio', { isNextDayOnly: true }],
      ],
    },
  },
];
