import {
  drawCloud,
  drawCover,
  drawFlock,
  drawLandscape,
  drawTree,
  INK_COLOR,
  transformShape,
} from './coverShapes.js';
import type {Guide} from './guide.js';

const LOFT_SECTIONS = Array.from({length: 7}, (_, index) =>
  transformShape(
    [8 + index * 26, 11, 1],
    `<rect width="18" height="19" rx="2" fill="#4b5080"/>
     <path d="M6 0v19m6 0V0" stroke="#c9cbf3"/>
     <rect x="7" y="35" width="4" height="9" fill="${INK_COLOR}"/>`,
  ),
).join('');

const LOFT = `
  <path d="M95-28v-26" stroke="${INK_COLOR}" stroke-width="2"/>
  <path d="M96-54l22 7-22 7Z" fill="#e5645c"/>
  <rect width="190" height="46" fill="#fffaf0"/>
  <path d="M-8 0 6-18H184L198 0Z" fill="${INK_COLOR}"/>
  <path d="M73 0 95-28 117 0Z" fill="#fffaf0" stroke="${INK_COLOR}" stroke-width="3.5"/>
  <circle cx="95" cy="-10" r="4.5" fill="#7676ee"/>
  ${LOFT_SECTIONS}
  <rect x="-4" y="32" width="198" height="4" rx="2" fill="#e59a5c"/>`;

export const oneLoftGuide: Guide = {
  slug: 'one-loft-races',
  coverSvg: drawCover(
    ['#ffd9a3', '#fff4e0'],
    [
      '<circle cx="244" cy="88" r="30" fill="#fff" opacity=".8"/>',
      drawCloud([236, 34, 0.75]),
      drawLandscape(),
      drawTree([54, 172, 0.95]),
      drawTree([268, 174, 0.8]),
      transformShape([76, 124, 0.88], LOFT),
      drawFlock(INK_COLOR, [
        [130, 68, 0.36, 18],
        [92, 46, 0.28, 16],
        [84, 82, 0.24, 10],
        [56, 58, 0.2, 14],
        [132, 30, 0.2, 20],
        [60, 26, 0.15, 16],
      ]),
    ],
  ),
  texts: {
    en: {
      title: 'Your first one-loft race',
      body: `In a one-loft race, many fanciers send young birds to a single loft. The birds get the same food, care and training and fly home to the same trap, so the race tests the pigeon more than its handler.

# How a season runs
1. Intake. You send weaned youngsters, usually 30 to 45 days old, before they have learned to home to your own loft.
2. Settling. They learn their new home and begin to fly around it.
3. Training. The loft releases them from growing distances and publishes each flight’s arrivals.
4. Racing. One or more shorter races lead to the final, often about 500 km.
5. Prizes and auction. Prize birds are commonly sold, and the owner and the loft share the price.

# Read the rules before you pay
- What is the entry fee, when is it due, and what happens if your bird is lost first?
- Are the prizes guaranteed, or do they shrink with the number of paid birds?
- Which vaccinations are required? Most lofts ask for paramyxovirus.
- Who referees basketing and the release?
- Can you take your bird back after the final?
> Birds are lost in every season, even at a well-run loft. Compare a loft’s past intake with the number that flew its final, and spend only what you can afford to lose.

# Follow from home
Add your rings in My Pigeons and follow the loft in Organizers. When one of your birds is on a basketing list, that flight appears in My Races.`,
    },
    'zh-Hans': {
      title: '第一次交公棚，先弄清这些事',
      body: `公棚赛是各地鸽友把幼鸽交到同一个鸽棚，统一饲养、统一训练、统一比赛。条件人人相同，比的主要是鸽子本身。

# 一个赛季的流程
1. 收鸽。交已经断奶的幼鸽，一般为 30 至 45 日龄，此时还没有认自家的巢。
2. 开家。幼鸽熟悉新环境，开始绕棚家飞。
3. 训放。公棚由近到远安排路训，并公布每一站的归巢情况。
4. 比赛。先飞一关或几关较短的比赛，最后是决赛，空距多在 500 公里左右。
5. 颁奖和拍卖。获奖鸽通常统一拍卖，所得由鸽主与公棚分成。

# 交费之前，细读规程
- 参赛费多少，何时交？赛前丢失的鸽子怎么处理？
- 奖金是固定的，还是按实际交费羽数折算？
- 入棚前要打哪些疫苗？多数公棚要求接种鸽副黏病毒（新城疫）疫苗。
- 集鸽和司放由谁监赛？
- 决赛之后能不能领回自己的鸽子？
> 管理再好的公棚，每个赛季也会丢鸽。先对比它往年的收鸽羽数和决赛上笼羽数，量力而行。

# 在家也能跟踪
在“我的赛鸽”里添加环号，并在“赛事机构”里关注这家公棚。您的鸽子一出现在集鸽清单上，这场比赛就会进入“我的比赛”。`,
    },
  },
};
