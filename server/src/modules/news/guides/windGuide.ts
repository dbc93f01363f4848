import {
  drawCloud,
  drawCover,
  drawFlock,
  drawLandscape,
  INK_COLOR,
  transformShape,
} from './coverShapes.js';
import type {Guide} from './guide.js';

const WINDSOCK = `
  <path d="M0 0v124M14-16 0 0l14 16" fill="none" stroke="${INK_COLOR}" stroke-width="2"/>
  <path d="M0-4v128" stroke="${INK_COLOR}" stroke-width="4.5"/>
  <path d="M14-17 104-2V14L14 17Z" fill="#f08a4b"/>
  <path d="M32-14 50-11V15.8L32 16.4ZM68-8 86-5V14.6L68 15.2Z" fill="#fffaf0"/>
  <ellipse cx="14" rx="3.5" ry="17" fill="#b9562a"/>`;

export const windGuide: Guide = {
  slug: 'wind',
  coverSvg: drawCover(
    ['#8fc0f5', '#e6f2fd'],
    [
      drawCloud([6, 78, 0.6]),
      drawCloud([262, 20, 0.7]),
      drawLandscape(),
      `<path d="M112 28h72a8 8 0 1 0-8-9M100 92h84a8 8 0 1 1-8 9M132 40h64"
       fill="none" stroke="#fff" stroke-width="3.5"/>`,
      transformShape([66, 58, 1], WINDSOCK),
      drawFlock(INK_COLOR, [[236, 66, 0.66, 2]]),
    ],
  ),
  texts: {
    en: {
      title: 'Reading the wind along the race line',
      body: `In still air a racing pigeon covers roughly 1,100 to 1,200 metres a minute. The air it flies in moves too, so the wind can change a race by hours.

# Three kinds of wind
A wind is named for where it comes from. For birds flying north, a south wind is a tailwind.
- A tailwind pushes them home. Speeds are high and arrivals come close together.
- A headwind holds them back. They fly low, tire sooner and arrive far apart.
- A crosswind drifts them sideways, which tends to favor lofts on the downwind side.

# How much it matters
> Each 1 m/s of tailwind adds about 60 m/min. Each 1 m/s of headwind takes about as much away.
Take a 360 km race and a bird that flies 1,200 m/min in still air.
- No wind: 5 hours.
- A 5 m/s tailwind: 1,500 m/min, or 4 hours.
- A 5 m/s headwind: 900 m/min, or 6 hours 40 minutes.

# Look along the whole line
The wind at your loft says little about the wind 300 km away. Open a race’s weather in Loftline and move the time slider to the hour when the birds should pass each point. A positive figure is a tailwind and a negative one is a headwind.
Forecasts give the wind near the ground, and it is often stronger higher up. Rain, fog and low cloud can delay birds more than any wind, so treat an arrival estimate as a guide and be at the loft early.`,
    },
    'zh-Hans': {
      title: '看懂赛线上的风',
      body: `无风时，赛鸽每分钟大约飞 1,100 至 1,200 米。空气本身也在流动，所以一场风能让归巢时间相差几个小时。

# 三种风
风向指的是风吹来的方向。鸽子向北飞，南风就是顺风。
- 顺风推着鸽子走，分速高，归巢集中。
- 逆风时鸽子贴地低飞，体力消耗大，归巢时间拉得很开。
- 侧风会把鸽群吹偏，位于下风一侧的鸽舍往往占便宜。

# 影响有多大
> 顺风每增加 1 米/秒，分速约提高 60 米；逆风则大致降低同样多。
以空距 360 公里、无风分速 1,200 米为例。
- 无风：用时 5 小时。
- 顺风 5 米/秒：分速 1,500 米，用时 4 小时。
- 逆风 5 米/秒：分速 900 米，用时 6 小时 40 分。

# 要看整条赛线
自家鸽舍的风，说明不了 300 公里外的情况。在 Loftline 中打开比赛的沿线天气，把时间滑块移到鸽群预计经过各点的时刻。正数是顺风，负数是逆风。
预报给出的是近地面的风，高处的风往往更大。雨、雾和低云造成的延误可能比风还大，所以预计归巢时间只作参考，最好提早守棚。`,
    },
  },
};
