import {
  drawCover,
  drawFlock,
  INK_COLOR,
  transformShape,
} from './coverShapes.js';
import type {Guide} from './guide.js';

const DIAL_TICKS = Array.from(
  {length: 12},
  (_, index) =>
    `<path d="M0-42v5" transform="rotate(${index * 30})" stroke="${INK_COLOR}" stroke-width="2.5"/>`,
).join('');

const STOPWATCH = `
  <path d="M0-54v-12m-10-2h20M40-40l8-8" stroke="#bcdc64" stroke-width="9"/>
  <circle r="52" fill="#fffaf0" stroke="#bcdc64" stroke-width="9"/>
  <path d="M0 0V-32A32 32 0 0 1 27.7 16Z" fill="#c9cbf3"/>
  ${DIAL_TICKS}
  <path d="M0 0 28 16" stroke="#7676ee" stroke-width="4.5"/>
  <circle r="5.5" fill="${INK_COLOR}"/>`;

export const speedGuide: Guide = {
  slug: 'speed',
  coverSvg: drawCover(
    ['#33357a', '#6a6ad8'],
    [
      '<circle cx="116" cy="106" r="84" fill="#fff" opacity=".08"/>',
      transformShape([116, 108, 1], STOPWATCH),
      '<path d="M188 128l30-6m-20 18 42-8" stroke="#bcdc64" stroke-width="3.5"/>',
      drawFlock('#fff', [
        [230, 86, 0.92, -4],
        [254, 158, 0.3, -6],
      ]),
    ],
  ),
  texts: {
    en: {
      title: 'Race speed: why first home may not win',
      body: `Pigeons start together but fly to different lofts, so a race is won on speed, in metres per minute.
> Speed = distance in metres ÷ flying time in minutes

# A worked example
The birds are released at 06:00, 500,000 m from your loft. Your bird is clocked at 14:20, after 500 minutes. Its speed is 500,000 ÷ 500 = 1000.000 m/min, which is 60 km/h.
The distance is the shortest line over the earth from the release point to the loft. Detours do not count.

# Every loft has its own distance
- Loft A is 300 km away and clocks after 240 minutes: 1250.000 m/min.
- Loft B is 315 km away and clocks after 250 minutes: 1260.000 m/min.
Loft B’s bird came home ten minutes later and still wins. In a one-loft race all birds fly the same distance, so the first one clocked is the winner.

# Night hours
Pigeons normally rest after dark. In a long race the rules may stop the clock for set hours of the night, and those hours are taken off the flying time of a bird that arrives the next day.

# When your sum differs from the sheet
A surveyed distance can differ a little from a map’s, and clocks record fractions of a second that the sheet may not print. The organizer’s published result is the one that counts.
In Loftline, tap a result to see how its speed was reached.`,
    },
    'zh-Hans': {
      title: '分速怎么算？先到的不一定是冠军',
      body: `赛鸽同时放飞，却各回各的鸽舍，所以比赛比的是分速，也就是每分钟飞多少米。
> 分速 = 空距（米）÷ 飞行时间（分钟）

# 算一算
06:00 开笼，司放地到鸽舍的空距是 500,000 米。鸽子 14:20 归巢，共飞行 500 分钟。分速就是 500,000 ÷ 500 = 1000.000 米/分，相当于每小时 60 公里。
空距是司放地到鸽舍沿地球表面的最短距离，鸽子绕的路不算在内。

# 各家的空距不同
- 甲鸽舍空距 300 公里，用时 240 分钟，分速 1250.000。
- 乙鸽舍空距 315 公里，用时 250 分钟，分速 1260.000。
乙的鸽子晚到十分钟，名次却在前面。公棚赛中所有赛鸽空距相同，最先扫描报到的就是冠军。

# 扣除夜间时间
天黑后鸽子一般会落地休息。长距离比赛的规程可能规定夜间某一时段不计时，次日归巢的赛鸽要从飞行时间中扣除这一段。

# 自己算的和成绩单不一样？
测定的空距可能与地图上的距离略有出入，鸽钟记录的毫秒也不一定印在成绩单上。请以主办方公布的成绩为准。
在 Loftline 中点一下某条成绩，就能看到分速是怎么得出的。`,
    },
  },
};
