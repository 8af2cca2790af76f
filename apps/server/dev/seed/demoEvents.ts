export interface DemoEvent {
  title: string;
  venue: string;
  description: string;
  daysFromToday: number;
  localTime: string;
  capacity: number;
  registeredCount: number;
  emojis: [string, string, string];
  background: [center: string, edge: string];
}

export const PET_PARADE: DemoEvent = {
  title: 'Paws on Parade',
  venue: 'Main Atrium',
  description:
    'Dress up your dog or cat and walk the runway together. There are prizes for best costume, best trick and best look-alike, and every pet goes home with a treat bag.\n\nBring a leash or carrier and an up-to-date anti-rabies card. Admission is free.',
  daysFromToday: 8,
  localTime: '15:00',
  capacity: 60,
  registeredCount: 48,
  emojis: ['bone', 'dog-face', 'trophy'],
  background: ['#FDE6A8', '#D97A12'],
};

export const ACOUSTIC_NIGHT: DemoEvent = {
  title: 'Sunset acoustic night',
  venue: 'Sky Garden',
  description:
    'Two hours of OPM favorites from three local bands, on the lawn as the sun goes down.\n\nGates open at 5:30 PM and picnic mats are provided. If it rains, we move to the Main Atrium. Admission is free.',
  daysFromToday: 9,
  localTime: '18:00',
  capacity: 200,
  registeredCount: 115,
  emojis: ['musical-notes', 'guitar', 'microphone'],
  background: ['#E4CFFF', '#6D35C4'],
};

export const BAKING_CLASS: DemoEvent = {
  title: 'Ube cupcake workshop',
  venue: 'Kitchen Studio',
  description:
    'Mix, bake and frost half a dozen ube cupcakes in a small hands-on class, then take them home.\n\nIngredients and aprons are provided. For ages 12 and up.',
  daysFromToday: 11,
  localTime: '14:00',
  capacity: 10,
  registeredCount: 9,
  emojis: ['egg', 'cupcake', 'butter'],
  background: ['#FFD9D2', '#D13B5C'],
};

export const GAMING_CUP: DemoEvent = {
  title: 'Mobile esports cup',
  venue: 'Gadget Zone',
  description:
    'Sixteen squads of five, one afternoon, single elimination. The final plays on the big screen.\n\nBring your own phone and earphones. Anyone can watch without a ticket.',
  daysFromToday: 15,
  localTime: '13:00',
  capacity: 80,
  registeredCount: 80,
  emojis: ['headphone', 'video-game', 'trophy'],
  background: ['#C4E3FC', '#2459C2'],
};

export const FUN_RUN: DemoEvent = {
  title: 'Sunrise 5K fun run',
  venue: 'Open Grounds',
  description:
    'Run, jog or walk a flat 5 km loop around the mall before it opens. Finishers get a medal and a cup of taho.\n\nWarm-up starts 20 minutes before the gun. Strollers are welcome.',
  daysFromToday: 16,
  localTime: '05:30',
  capacity: 500,
  registeredCount: 212,
  emojis: ['sun', 'running-shoe', 'sports-medal'],
  background: ['#CDF2D8', '#17854A'],
};

export const ART_MORNING: DemoEvent = {
  title: 'Little artists’ morning',
  venue: 'Play Park',
  description:
    'Finger painting, clay and paper kites for children from 3 to 9, with a story to finish.\n\nCount each child and adult when you register. Dress for a mess.',
  daysFromToday: 22,
  localTime: '10:30',
  capacity: 40,
  registeredCount: 14,
  emojis: ['crayon', 'artist-palette', 'kite'],
  background: ['#BDF0E6', '#0F7F76'],
};

export const DEMO_EVENTS = [
  PET_PARADE,
  ACOUSTIC_NIGHT,
  BAKING_CLASS,
  GAMING_CUP,
  FUN_RUN,
  ART_MORNING,
];
