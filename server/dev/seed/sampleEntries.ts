import {TEST_ACCOUNTS} from '../testAccounts.js';
import {FANCIER_RINGS, type SampleRace} from './sampleRaces.js';

export interface SampleEntry {
  ringNumber: string;
  ownerName: string;
}

const PROVINCE_CODES = ['01', '03', '02', '01', '15', '03', '16', '04', '06'];
const ENTRIES_PER_OWNER = 6;

function combineNames(
  surnames: string,
  givenNames: string,
  separator: string,
): string[] {
  return surnames
    .split(' ')
    .flatMap(surname =>
      givenNames.split(' ').map(givenName => surname + separator + givenName),
    );
}

const LATIN_NAMES = combineNames(
  'Zhang Wang Chen Sun Liu Zhao Yang Huang Zhou Wu Xu Ma Zhu Hu Guo He Gao Lin Luo Zheng Liang Song Tang Han Feng Dong Cao Yuan Deng',
  'Jianguo Xiulan Baoshan Delong Haitao Guiying Zhiqiang Yong Lei Min Jun Fang Wenbin Lihua Guoliang Xiaodong Tao Hong Chunlin Ping Gang Shufen Yuming',
  ' ',
);
const CHINESE_NAMES = combineNames(
  '张 王 陈 孙 刘 赵 杨 黄 周 吴 徐 马 郭',
  '建国 秀兰 宝山 德龙 海涛 桂英 志强 勇 磊 文斌 春林',
  '',
);

/** Returns a fraction from 0 up to 1 that looks random and depends only on `index` and `seed`. */
export function computePseudoRandom(index: number, seed: number): number {
  return Math.abs(Math.sin(index * 12.9898 + seed * 78.233) * 43_758.5453) % 1;
}

/** The entry at `index` is the same in every race of an organizer, which gives each bird a history. */
function createRosterEntry(
  {organizer}: SampleRace,
  index: number,
): SampleEntry {
  const organizerSerial = Number(organizer.id.slice(-2));
  const names = /\p{Script=Han}/u.test(organizer.name)
    ? CHINESE_NAMES
    : LATIN_NAMES;
  const ownerIndex = Math.floor(index / ENTRIES_PER_OWNER);
  // 7919 is coprime to the modulus, so no two owners of an organizer share a block of serials.
  const blockIndex =
    2000 + ((ownerIndex * 7919 + organizerSerial * 1013) % 27_000);
  const serial =
    blockIndex * 100 +
    organizerSerial * ENTRIES_PER_OWNER +
    (index % ENTRIES_PER_OWNER);
  const provinceCode = PROVINCE_CODES[ownerIndex % PROVINCE_CODES.length];
  return {
    ringNumber: ['2026', provinceCode, String(serial).padStart(7, '0')].join(
      '-',
    ),
    ownerName: names[(ownerIndex * 47 + organizerSerial) % names.length] ?? '',
  };
}

/** Returns the race's entries in rank order; those past `results.count` have no result. */
export function createSampleEntries(race: SampleRace): SampleEntry[] {
  const {entryCount, fancierRanks = [], fancierRings = FANCIER_RINGS} = race;
  const entries = Array.from(
    {length: entryCount - fancierRanks.length},
    (_, index) => ({
      entry: createRosterEntry(race, index),
      sortKey: computePseudoRandom(index, entryCount),
    }),
  )
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({entry}) => entry);
  const fancierEntries = fancierRings
    .slice(0, fancierRanks.length)
    .map((ringNumber, index) => ({
      ringNumber,
      rank: fancierRanks[index] ?? entryCount,
    }))
    .sort((first, second) => first.rank - second.rank);
  for (const {ringNumber, rank} of fancierEntries) {
    entries.splice(rank - 1, 0, {
      ringNumber,
      ownerName: TEST_ACCOUNTS.fancier.displayName,
    });
  }
  return entries;
}
