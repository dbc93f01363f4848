import {
  drawCover,
  drawStandingPigeon,
  INK_COLOR,
  transformShape,
} from './coverShapes.js';
import type {Guide} from './guide.js';

const MAGNIFIED_RING = `
  <circle r="46" fill="#fff" stroke="#7676ee" stroke-width="4"/>
  <path d="M-26-16v32a26 10 0 0 0 52 0v-32Z" fill="#bcdc64"/>
  <path d="M-26 11v5a26 10 0 0 0 52 0v-5a26 10 0 0 1-52 0Z" fill="#8fb250"/>
  <ellipse cy="-16" rx="24.5" ry="9" fill="#5c8a4a" stroke="#dcefa6" stroke-width="3"/>
  <path d="M-19 3Q0 12 19 3" fill="none" stroke="${INK_COLOR}" stroke-width="3.5" stroke-dasharray="7 6 2 6 20"/>`;

export const ringsGuide: Guide = {
  slug: 'rings',
  coverSvg: drawCover(
    ['#d5d5fa', '#f1f0fd'],
    [
      '<circle cx="118" cy="100" r="72" fill="#fff" opacity=".55"/>',
      '<rect y="176" width="320" height="24" fill="#d89a63"/>',
      '<path d="M152 160Q190 156 204 134" fill="none" stroke="#7676ee" stroke-width="2.5" stroke-dasharray=".5 6"/>',
      drawStandingPigeon([42, 25, 0.82]),
      '<circle cx="139" cy="163.5" r="9" fill="none" stroke="#7676ee" stroke-width="2"/>',
      transformShape([231, 100, 0.9, -12], MAGNIFIED_RING),
    ],
  ),
  texts: {
    en: {
      title: 'How to read a pigeon’s ring',
      body: `Every racing pigeon wears a seamless ring on one leg. It goes on in the nest and stays for life, so its number is the bird’s identity on every basketing list and result sheet.

# What the number says
A Chinese ring such as CHN 2024-10-0123456 has four parts.
- CHN is the country. Result sheets usually leave it out.
- 2024 is the year of issue, normally the year the bird hatched.
- 10 is the association that issued it. Beijing is 01, Tianjin 02, Hebei 03 and Jiangsu 10.
- 0123456 is the bird’s own serial number.
Other countries order the parts differently. NL14-1234567 is a Dutch ring from 2014.

# Ringing a youngster
Ring at about five to seven days old. Earlier, the ring slips off. A few days later, the foot is too big.
1. Hold the three front toes together and pass them through the ring.
2. Slide the ring over the ball of the foot, with the back toe lying flat against the leg.
3. Ease the back toe out from under the ring.
4. Check the next day that the ring is still on.
> Never force a ring. Keep the ownership card that comes with it: you may need it to collect a prize or to transfer the bird.

# The other ring
The chip ring on the other leg is for electronic timing. It is linked to the permanent ring before a race, and it can be removed and used again.

# In Loftline
Add the whole ring number in My Pigeons. Loftline then finds that bird in every organizer’s lists and results.`,
    },
    'zh-Hans': {
      title: '看懂足环：赛鸽的身份证',
      body: `每羽赛鸽的脚上都有一枚无缝足环。足环在雏鸽时套上，终身佩戴，集鸽清单和成绩单都靠环号认鸽。

# 环号的含义
以 CHN 2024-10-0123456 为例，环号分为四段。
- CHN 是国家代码，成绩单上通常省略。
- 2024 是发环年份，一般就是鸽子的出生年份。
- 10 是发环协会的代码。北京为 01，天津为 02，河北为 03，江苏为 10。
- 0123456 是这羽鸽子的顺序号。
各国的排列方式不同，例如 NL14-1234567 是荷兰 2014 年的足环。

# 给雏鸽套环
出壳后五到七天套环最合适。太早容易脱落，再晚几天脚掌长大就套不进了。
1. 把三个前趾并拢，穿过足环。
2. 让后趾贴着腿，把足环轻轻推过脚掌。
3. 把后趾从环里轻轻拨出来。
4. 第二天再看一次，确认足环没有脱落。
> 套不进时不要硬套。随环发放的足环证要收好，领奖或转让时可能用到。

# 另一只脚上的环
另一只脚上的电子环用于扫描计时。赛前要把它和足环号绑定，用完可以取下再用。

# 在 Loftline 中
在“我的赛鸽”里填入完整环号，就能在各家的集鸽清单和成绩中自动找到这羽鸽子。`,
    },
  },
};
