import type {Race} from '../../src/modules/races/schemas.js';
import {SAMPLE_ORGANIZERS, type SampleOrganizer} from './organizers.js';
import {RELEASE_SITES} from './releaseSites.js';

/** The rings of the test fancier's racing team. */
export const FANCIER_RINGS = [
  '2026-01-0123456',
  '2026-01-0123461',
  '2026-01-0123458',
  '2026-01-0123463',
  '2026-01-0123467',
  '2026-01-0123470',
  '2025-01-0871204',
  '2025-01-0871219',
] as const;

/** Has one result, in `grandNational`, which nobody has claimed. */
export const UNCLAIMED_RING = '2024-10-0123456';

export interface SampleRace
  extends
    Pick<Race, 'name' | 'status' | 'entryCount'>,
    Partial<
      Pick<Race, 'kind' | 'prizeCount' | 'neutralization' | 'speedDecimalCount'>
    > {
  organizer: SampleOrganizer;
  site: {name: string; lat: number; lng: number};
  /** Days from today and a local time. Without it, the release is timed so that birds are arriving now. */
  release?: [dayOffset: number, time: string];
  /** True when `entryCount` is only the organizer's figure, without a basketing list. */
  isEntryCountTyped?: boolean;
  results?: {count: number; firstSpeedMpm: number; lastSpeedMpm: number};
  /** The test fancier's entries, with each one's rank or null for a bird without a result. */
  fancierRanks?: (number | null)[];
  /** The rings of `fancierRanks`. Defaults to FANCIER_RINGS. */
  fancierRings?: readonly string[];
}

const {
  bohai,
  chaobai,
  daxing,
  fenghuang,
  fenhe,
  haihe,
  jingyun,
  jinnan,
  langfang,
  qilu,
  yanzhao,
  zhongyuan,
} = SAMPLE_ORGANIZERS;

export const SAMPLE_RACES = {
  liveFinal: {
    name: 'Jingyun Autumn Final',
    organizer: jingyun,
    status: 'live',
    site: RELEASE_SITES.hebi,
    entryCount: 3286,
    prizeCount: 600,
    results: {count: 412, firstSpeedMpm: 1386.03, lastSpeedMpm: 1297},
    fancierRanks: [4, 6, 238, null, null],
  },
  liveSprint: {
    name: 'Langfang Members Sprint',
    organizer: langfang,
    status: 'live',
    site: RELEASE_SITES.hengshui,
    entryCount: 186,
    prizeCount: 5,
    results: {count: 14, firstSpeedMpm: 1242.6, lastSpeedMpm: 1188},
  },
  clubClassic: {
    name: 'Daxing Club Classic',
    organizer: daxing,
    status: 'upcoming',
    site: RELEASE_SITES.xingtai,
    release: [1, '07:30'],
    entryCount: 864,
    prizeCount: 60,
    fancierRanks: FANCIER_RINGS.map(() => null),
  },
  goldCup: {
    name: 'Haihe Gold Cup',
    organizer: haihe,
    status: 'upcoming',
    site: RELEASE_SITES.kaifeng,
    release: [3, '07:00'],
    entryCount: 4120,
    isEntryCountTyped: true,
    prizeCount: 400,
  },
  qiluDerby: {
    name: '齐鲁翔宇预赛',
    organizer: qilu,
    status: 'upcoming',
    site: RELEASE_SITES.xuzhou,
    release: [4, '07:40'],
    entryCount: 2750,
    isEntryCountTyped: true,
    prizeCount: 200,
    speedDecimalCount: 4,
  },
  aceChallenge: {
    name: 'Jingyun Ace Challenge',
    organizer: jingyun,
    status: 'upcoming',
    site: RELEASE_SITES.handan,
    release: [7, '07:15'],
    entryCount: 1200,
    isEntryCountTyped: true,
    prizeCount: 100,
  },
  valleyOpen: {
    name: 'Fenhe Valley Open Championship for Young Birds',
    organizer: fenhe,
    status: 'upcoming',
    site: RELEASE_SITES.yuncheng,
    release: [16, '07:30'],
    entryCount: 940,
    isEntryCountTyped: true,
  },
  draft: {
    name: 'Jingyun Yearling Cup',
    organizer: jingyun,
    status: 'draft',
    site: RELEASE_SITES.xinxiang,
    release: [21, '07:00'],
    entryCount: 0,
    isEntryCountTyped: true,
  },
  cancelled: {
    name: '渤海湾精英赛',
    organizer: bohai,
    status: 'cancelled',
    site: RELEASE_SITES.hengshui,
    release: [-9, '07:20'],
    entryCount: 410,
    isEntryCountTyped: true,
  },
  grandNational: {
    name: 'Yanzhao Grand National',
    organizer: yanzhao,
    status: 'finished',
    site: RELEASE_SITES.xuchang,
    release: [-5, '06:50'],
    entryCount: 20_000,
    isEntryCountTyped: true,
    prizeCount: 1000,
    neutralization: {startTime: '18:30', endTime: '06:00'},
    results: {count: 20_000, firstSpeedMpm: 1318.4, lastSpeedMpm: 620},
    fancierRanks: [27, 1843, 19_420],
    fancierRings: [UNCLAIMED_RING, FANCIER_RINGS[6], FANCIER_RINGS[7]],
  },
  semiFinal: {
    name: 'Jingyun Semi-final',
    organizer: jingyun,
    status: 'finished',
    site: RELEASE_SITES.xingtai,
    release: [-7, '07:10'],
    entryCount: 3540,
    prizeCount: 200,
    results: {count: 3310, firstSpeedMpm: 1352.7, lastSpeedMpm: 760},
    fancierRanks: [71, 412, 1260, 188, 2034, null],
  },
  qualifier: {
    name: 'Jingyun Qualifier',
    organizer: jingyun,
    status: 'finished',
    site: RELEASE_SITES.zhaoxian,
    release: [-14, '07:30'],
    entryCount: 1270,
    prizeCount: 100,
    results: {count: 1184, firstSpeedMpm: 1291.2, lastSpeedMpm: 780},
    fancierRanks: [165, 52, 301, 870, 644, 1012],
  },
  sprint: {
    name: 'Jingyun Sprint',
    organizer: jingyun,
    status: 'finished',
    site: RELEASE_SITES.dingzhou,
    release: [-21, '07:45'],
    entryCount: 986,
    prizeCount: 50,
    results: {count: 941, firstSpeedMpm: 1365.9, lastSpeedMpm: 840},
    fancierRanks: [88, 240, 19, 515, 372, 706],
  },
  trainingFlight: {
    name: 'Jingyun Warm-up',
    organizer: jingyun,
    status: 'finished',
    kind: 'training',
    site: RELEASE_SITES.dingzhou,
    release: [-28, '08:00'],
    entryCount: 620,
    results: {count: 604, firstSpeedMpm: 1204.5, lastSpeedMpm: 810},
    fancierRanks: [136, 77, 298, 45, 410, 233],
  },
  riverCup: {
    name: 'Chaobai River Cup',
    organizer: chaobai,
    status: 'finished',
    site: RELEASE_SITES.anyang,
    release: [-2, '07:00'],
    entryCount: 480,
    prizeCount: 30,
    results: {count: 322, firstSpeedMpm: 1274.8, lastSpeedMpm: 830},
  },
  districtOpen: {
    name: 'Jinnan District Open',
    organizer: jinnan,
    status: 'finished',
    site: RELEASE_SITES.heze,
    release: [-19, '06:45'],
    entryCount: 530,
    prizeCount: 40,
    results: {count: 377, firstSpeedMpm: 1411.3, lastSpeedMpm: 850},
    fancierRanks: [2, 96],
    fancierRings: FANCIER_RINGS.slice(6),
  },
  phoenixStage: {
    name: '凤凰四关赛第二关',
    organizer: fenghuang,
    status: 'finished',
    site: RELEASE_SITES.hengshui,
    release: [-12, '07:20'],
    entryCount: 360,
    prizeCount: 20,
    speedDecimalCount: 4,
    results: {count: 291, firstSpeedMpm: 1456.2, lastSpeedMpm: 900},
  },
  centralPlains: {
    name: '中原三百公里联翔',
    organizer: zhongyuan,
    status: 'finished',
    site: RELEASE_SITES.bozhou,
    release: [-40, '07:00'],
    entryCount: 450,
    prizeCount: 30,
    speedDecimalCount: 4,
    results: {count: 318, firstSpeedMpm: 1189.7, lastSpeedMpm: 720},
  },
} satisfies Record<string, SampleRace>;
