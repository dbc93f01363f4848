import type {SampleImageName} from './images.js';
import type {SAMPLE_ORGANIZERS} from './organizers.js';

export interface SamplePost {
  /** A fancier is named by their display name. */
  publisher:
    {organizerKey: keyof typeof SAMPLE_ORGANIZERS} | {fancierName: string};
  ageMinutes: number;
  text: string;
  imageNames: SampleImageName[];
  /** The name of one of the author's pigeons. */
  pigeonName?: string;
  likeCount: number;
  /** Pairs of a display name and a text, oldest first. */
  comments?: [string, string][];
}

/** Newest first. Together they have every photo count from 0 to 9. */
export const SAMPLE_POSTS: SamplePost[] = [
  {
    publisher: {organizerKey: 'jingyun'},
    ageMinutes: 12,
    text: 'The first birds are home! The whole convoy got away cleanly under a clear sky.',
    imageNames: ['release', 'flock', 'race-center'],
    likeCount: 21,
    comments: [
      [
        'Zhang Jianguo',
        'Faster than I expected. How was the wind at the release?',
      ],
      [
        'Zhao Min',
        'Light and from the south. They cleared the site in four minutes.',
      ],
      ['孙德龙', '恭喜各位获奖鸽友，盼我家的也早点归巢！'],
      [
        'Li Wei',
        'Silver Arrow is in. Thank you for looking after her so well.',
      ],
    ],
  },
  {
    publisher: {fancierName: 'Wang Xiulan'},
    ageMinutes: 125,
    text: 'Our first club cup in eleven years.',
    imageNames: ['red-pigeon', 'trophy'],
    pigeonName: 'Red Maple',
    likeCount: 14,
    comments: [
      ['Chen Baoshan', 'Well deserved. She has her mother’s wing.'],
      ['Eileen Murphy', 'Congratulations from Cork!'],
    ],
  },
  {
    publisher: {fancierName: 'Li Wei'},
    ageMinutes: 340,
    text: 'North Wind on the evening before basketing. Tight feather, bright eye, and he ate like a horse.',
    imageNames: ['blue-pigeon'],
    pigeonName: 'North Wind',
    likeCount: 11,
    comments: [['Marc Van den Bossche', 'A fine cock. Good luck with him.']],
  },
  {
    publisher: {organizerKey: 'haihe'},
    ageMinutes: 610,
    text: 'A day at the loft, from the morning flight to the evening feed. Every bird is vaccinated and flying for over an hour.',
    imageNames: [
      'race-center',
      'flock',
      'loft',
      'blue-pigeon',
      'portrait',
      'red-pigeon',
      'release',
      'trophy',
      'flock',
    ],
    likeCount: 17,
  },
  {
    publisher: {fancierName: 'Eileen Murphy'},
    ageMinutes: 900,
    text: 'A question for the old hands: my young birds fly well around the loft but will not range. Would you start training tosses anyway, or wait?',
    imageNames: [],
    likeCount: 4,
    comments: [
      [
        'Marc Van den Bossche',
        'Wait two more weeks and feed a little lighter. They will go.',
      ],
      ['Eileen Murphy', 'Thank you, Marc. I will.'],
    ],
  },
  {
    publisher: {fancierName: '孙德龙'},
    ageMinutes: 1500,
    text: '今早八十公里训放，三十六羽全部归巢，头鸽用时五十八分钟。',
    imageNames: ['release', 'flock', 'loft', 'portrait'],
    likeCount: 9,
  },
  {
    publisher: {fancierName: 'Marc Van den Bossche'},
    ageMinutes: 2900,
    text: 'Greetings from Flanders. The breeders are paired and the new loft is finally finished.',
    imageNames: ['loft', 'blue-pigeon', 'red-pigeon', 'portrait', 'flock'],
    likeCount: 12,
  },
  {
    publisher: {organizerKey: 'daxing'},
    ageMinutes: 4400,
    text: 'Thank you to everyone who came to the prize evening, and to the members who cleaned the baskets afterwards.',
    imageNames: [
      'trophy',
      'race-center',
      'portrait',
      'red-pigeon',
      'blue-pigeon',
      'release',
    ],
    likeCount: 15,
  },
  {
    publisher: {fancierName: '赵桂英'},
    ageMinutes: 5900,
    text: '',
    imageNames: [
      'flock',
      'loft',
      'portrait',
      'red-pigeon',
      'trophy',
      'blue-pigeon',
      'release',
    ],
    likeCount: 6,
  },
  {
    publisher: {organizerKey: 'jingyun'},
    ageMinutes: 8800,
    text: 'The team has recovered well from the semi-final: two days of rest, a bath, and electrolytes in the water.',
    imageNames: [
      'race-center',
      'flock',
      'portrait',
      'loft',
      'blue-pigeon',
      'red-pigeon',
      'release',
      'trophy',
    ],
    likeCount: 13,
  },
];
