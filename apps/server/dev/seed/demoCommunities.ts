import {
  ART_MORNING,
  BAKING_CLASS,
  FUN_RUN,
  GAMING_CUP,
  PET_PARADE,
  type DemoEvent,
} from './demoEvents';

interface DemoPost {
  hoursAgo: number;
  body: string;
  exclusive?: boolean;
  emojis?: [string, string, string];
  event?: DemoEvent;
}

export interface DemoCommunity {
  name: string;
  description: string;
  isJoinedByShopper?: boolean;
  iconEmoji: string;
  /** The background of the icon and of post images. */
  tint: string;
  coverEmojis: [string, string, string];
  coverBackground: [center: string, edge: string];
  posts: DemoPost[];
}

export const DEMO_COMMUNITIES: DemoCommunity[] = [
  {
    name: 'Pet Parents',
    description: 'Meetups, grooming perks and pet-friendly spots at every Pasyal mall.',
    isJoinedByShopper: true,
    iconEmoji: 'paw-prints',
    tint: '#FEF3D3',
    coverEmojis: ['bone', 'dog-face', 'cat-face'],
    coverBackground: ['#7FA66B', '#0F5F59'],
    posts: [
      {
        hoursAgo: 2,
        body: 'Free nail trim for the first 50 pets at the parade. Show this post at Balahibo Pet Shop.',
        exclusive: true,
        emojis: ['bone', 'poodle', 'scissors'],
        event: PET_PARADE,
      },
      { hoursAgo: 26, body: 'The pet park on Level 5 now stays open until 9:00 PM on weekends.' },
      {
        hoursAgo: 60,
        body: 'Hot day? You’ll find fresh water bowls beside every customer desk, and pet strollers to borrow with any valid ID.',
        emojis: ['sun', 'dog', 'droplet'],
      },
      {
        hoursAgo: 200,
        body: 'Welcome! Pets on a leash or in a carrier can go everywhere except the supermarket, the food court and the cinemas.',
      },
    ],
  },
  {
    name: 'Home Bakers',
    description: 'Recipes, small classes and first dibs on baking supplies.',
    isJoinedByShopper: true,
    iconEmoji: 'cupcake',
    tint: '#FEE9E4',
    coverEmojis: ['cookie', 'birthday-cake', 'croissant'],
    coverBackground: ['#E8836B', '#9F1239'],
    posts: [
      {
        hoursAgo: 7,
        body: 'Our next class is ube cupcakes with macapuno frosting. There are only ten stations, so register early.',
        event: BAKING_CLASS,
      },
      {
        hoursAgo: 100,
        body: 'For softer pandesal, swap a third of the water for evaporated milk, and let the shaped rolls rise a full hour before they go in.',
        exclusive: true,
        emojis: ['egg', 'bread', 'butter'],
      },
      {
        hoursAgo: 260,
        body: 'Humid kitchen? Chill cookie dough for 30 minutes and it will hold its shape in the oven.',
      },
    ],
  },
  {
    name: 'Pasyal Run Club',
    description: 'Easy morning runs around the mall grounds. Every pace is welcome.',
    iconEmoji: 'running-shoe',
    tint: '#E3F7E8',
    coverEmojis: ['stopwatch', 'running-shoe', 'sports-medal'],
    coverBackground: ['#F2B84B', '#B4430C'],
    posts: [
      {
        hoursAgo: 5,
        body: 'Members can borrow the newest trainers from Takbo Athletics for the fun run. Show this post to reserve your size.',
        exclusive: true,
      },
      {
        hoursAgo: 30,
        body: 'Registration for the Sunrise 5K is open. Bring the whole barkada: one ticket covers up to ten.',
        event: FUN_RUN,
      },
      {
        hoursAgo: 150,
        body: 'New to running? Alternate two minutes of jogging with one of walking, three times a week. You’ll be ready for 5 km in a month.',
        emojis: ['sun', 'stopwatch', 'droplet'],
      },
    ],
  },
  {
    name: 'Gamers’ Guild',
    description: 'Tournaments, launch nights and hands-on demos at the Gadget Zone.',
    iconEmoji: 'video-game',
    tint: '#F3E8FF',
    coverEmojis: ['headphone', 'joystick', 'trophy'],
    coverBackground: ['#B08AF0', '#4C1D95'],
    posts: [
      {
        hoursAgo: 20,
        body: 'The bracket is full! If a squad drops out, its spots reopen in the app right away.',
        event: GAMING_CUP,
      },
      {
        hoursAgo: 80,
        body: 'Members get the first hour on the new demo consoles at Kidlat Digital, every Friday from opening time.',
        exclusive: true,
        emojis: ['star', 'video-game', 'headphone'],
      },
    ],
  },
  {
    name: 'Young Families',
    description: 'Weekend activities and practical tips for a mall day with little ones.',
    iconEmoji: 'teddy-bear',
    tint: '#DFF0FD',
    coverEmojis: ['balloon', 'teddy-bear', 'kite'],
    coverBackground: ['#6FB3F0', '#1E3A8A'],
    posts: [
      {
        hoursAgo: 12,
        body: 'Paint, clay and kites, and we do the cleaning up. Save a spot for your little artist.',
        event: ART_MORNING,
      },
      {
        hoursAgo: 50,
        body: 'Members ride the carousel for free on weekday mornings. Show this post at the Play Park.',
        exclusive: true,
      },
      {
        hoursAgo: 170,
        body: 'Every Pasyal mall has a quiet nursing room with a changing table and a bottle warmer. Ask at the customer desk.',
        emojis: ['star', 'baby-bottle', 'teddy-bear'],
      },
    ],
  },
];
