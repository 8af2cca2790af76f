import type { DemoBrand } from './DemoBrand';

export const CAFES: DemoBrand[] = [
  {
    name: 'Kapihan Barako',
    tagline: 'Coffee and breakfast',
    color: '#78350F',
    location: 'Ground Level, Main Entrance',
    coverEmoji: ['croissant', 'hot-beverage', 'pancakes'],
    sections: {
      Coffee: [
        ['Kapeng barako', 'hot-beverage', 110, 'Strong Batangas brew, 12 oz'],
        ['Iced Spanish latte', 'cup-with-straw', 165, 'Espresso with condensed milk'],
        ['Tsokolate de batirol', 'hot-beverage', 140, 'Hand-whisked tablea'],
      ],
      Breakfast: [
        ['Buttermilk pancakes', 'pancakes', 185, 'With butter and coconut syrup'],
        ['Clubhouse sandwich', 'sandwich', 225, 'Ham, chicken, egg and cheese'],
        ['Cream cheese bagel', 'bagel', 145, 'Toasted to order', { stock: 5 }],
      ],
    },
  },
  {
    name: 'Panaderia Luna',
    tagline: 'Bread and cakes',
    color: '#A16207',
    location: 'Level 1, South Wing',
    hours: ['07:00', '21:00'],
    coverEmoji: ['baguette-bread', 'birthday-cake', 'doughnut'],
    sections: {
      Cakes: [
        ['Strawberry shortcake', 'shortcake', 185, 'One slice, with La Trinidad berries'],
        ['Celebration cake', 'birthday-cake', 950, 'Made to order', { isNextDayOnly: true }],
        ['Buko pie', 'pie', 380, 'A whole pie of young coconut'],
        ['Vanilla cupcake', 'cupcake', 75, 'With buttercream and sprinkles'],
      ],
      Bread: [
        ['Butter croissant', 'croissant', 95, 'Baked every two hours'],
        ['Chocolate doughnut', 'doughnut', 55, 'Glazed with tablea', { salePesos: 45 }],
        ['Crusty baguette', 'baguette-bread', 120, 'Slow-risen overnight'],
      ],
    },
  },
  {
    name: 'Sorbetero',
    tagline: 'Ice cream and desserts',
    color: '#0E7490',
    location: 'Level 3, Food Hall',
    hours: ['10:00', '22:00'],
    isPaused: true,
    coverEmoji: ['soft-ice-cream', 'shaved-ice', 'ice-cream'],
    sections: {
      'Frozen treats': [
        ['Strawberry shaved ice', 'shaved-ice', 135, 'With milk and fruit syrup'],
        ['Keso sorbetes', 'ice-cream', 95, 'Carabao milk ice cream with cheese'],
        ['Vanilla soft serve', 'soft-ice-cream', 55, 'In a sugar cone'],
        ['Mochi skewer', 'dango', 70, 'Strawberry, milk and pandan'],
      ],
    },
  },
];
