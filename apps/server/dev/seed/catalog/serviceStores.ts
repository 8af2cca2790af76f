import type { DemoBrand } from './DemoBrand';

export const SERVICE_STORES: DemoBrand[] = [
  {
    name: 'Ginhawa Spa',
    tagline: 'Massage and wellness',
    color: '#0F766E',
    location: 'Level 5, Wellness Court',
    coverEmoji: ['candle', 'lotus', 'herb'],
    sections: {
      Massage: [
        ['Hilot massage, 60 minutes', 'lotus', 800, 'With warm coconut oil and banana leaves'],
        ['Ventosa therapy, 75 minutes', 'candle', 1_100, 'Cupping', { salePesos: 880 }],
      ],
      'Hands and feet': [
        ['Foot spa, 45 minutes', 'footprints', 450, 'Soak, scrub and massage'],
        ['Gel manicure', 'nail-polish', 550, 'Choose from 40 colors'],
      ],
    },
  },
  {
    name: 'Sinag Cinemas',
    tagline: 'Movies',
    color: '#7E22CE',
    location: 'Level 5, Cinema Lobby',
    coverEmoji: ['popcorn', 'clapper-board', 'admission-tickets'],
    sections: {
      Tickets: [
        [
          'Movie ticket',
          'admission-tickets',
          380,
          'Any regular screening. Pick a seat at the counter.',
        ],
        ['Recliner ticket', 'ticket', 620, 'A reclining seat, with popcorn'],
      ],
      Snacks: [['Cheese popcorn bucket', 'popcorn', 190, 'Good for two']],
    },
  },
  {
    name: 'Gupit Barbers',
    tagline: 'Haircuts and shaves',
    color: '#1E3A8A',
    location: 'Level 3, South Wing',
    hours: ['10:00', '21:00'],
    coverEmoji: ['scissors', 'barber-pole', 'razor'],
    sections: {
      Grooming: [
        ['Classic haircut', 'scissors', 350, 'With a shampoo and a shoulder massage'],
        ['Hot towel shave', 'razor', 280, 'About 30 minutes'],
      ],
    },
  },
  {
    name: 'Gulong Lanes',
    tagline: 'Bowling and billiards',
    color: '#B91C1C',
    location: 'Level 5, East Wing',
    hours: ['11:00', '23:00'],
    coverEmoji: ['pool-8-ball', 'bowling', 'bullseye'],
    sections: {
      Games: [
        ['Bowling, 2 games', 'bowling', 480, 'Shoe rental included', { salePesos: 399 }],
        ['Billiards, 1 hour', 'pool-8-ball', 300, 'One table for up to four players'],
        ['Karaoke room, 2 hours', 'microphone', 1_200, 'For up to eight singers'],
      ],
    },
  },
  {
    name: 'Sigla Fitness',
    tagline: 'Gym and classes',
    color: '#C2410C',
    location: 'Level 5, Wellness Court',
    coverEmoji: ['boxing-glove', 'flexed-biceps', 'badminton'],
    sections: {
      Passes: [
        ['Gym day pass', 'flexed-biceps', 400, 'With a locker and a towel'],
        ['Boxing class', 'boxing-glove', 550, 'One hour with a coach', { stock: 3 }],
        ['Badminton court, 1 hour', 'badminton', 420, 'Rackets included'],
      ],
    },
  },
  {
    name: 'Ayos Repair',
    tagline: 'Repairs and alterations',
    color: '#475569',
    location: 'Lower Ground Level',
    hours: ['10:00', '20:00'],
    coverEmoji: ['key', 'toolbox', 'sewing-needle'],
    sections: {
      Repairs: [
        ['Key duplication', 'key', 120, 'Ready in five minutes'],
        ['Pants hemming', 'sewing-needle', 180, 'Ready in one hour'],
        ['Watch battery replacement', 'watch', 250, 'With a six-month warranty'],
      ],
    },
  },
];
