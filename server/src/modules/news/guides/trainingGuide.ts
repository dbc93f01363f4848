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

const OPEN_BASKET = `
  <rect x="-2" y="-7" width="58" height="7" rx="3" fill="#b9773f" transform="rotate(-104)"/>
  <rect width="84" height="42" rx="6" fill="#e5ab6c"/>
  <path d="M5 28h74M5 35h74" stroke="#b9773f" stroke-width="2" stroke-dasharray="7 5"/>
  <rect x="9" y="9" width="66" height="13" rx="2" fill="#6b4527"/>
  <path d="M20 8v15m11 0V8m11 0v15m11 0V8m11 0v15" stroke="#e5ab6c" stroke-width="3"/>
  <rect x="-2" y="-2" width="88" height="6" rx="3" fill="#b9773f"/>`;

export const trainingGuide: Guide = {
  slug: 'training-releases',
  coverSvg: drawCover(
    ['#a9abf2', '#ffe2c2'],
    [
      '<circle cx="204" cy="126" r="26" fill="#fff4d0"/>',
      drawCloud([40, 34, 0.8]),
      drawLandscape(),
      drawTree([258, 172, 0.9]),
      transformShape([72, 140, 1], OPEN_BASKET),
      drawFlock(INK_COLOR, [
        [122, 108, 0.48, -26],
        [160, 72, 0.4, -24],
        [204, 78, 0.3, -14],
        [204, 38, 0.27, -20],
        [244, 52, 0.23, -12],
        [254, 24, 0.17, -14],
      ]),
    ],
  ),
  texts: {
    en: {
      title: 'First tosses: how far, how often, how early',
      body: `A training release, or toss, teaches young birds to leave the basket and head straight home. Confidence matters more than distance.

# When they are ready
Start when the youngsters fly strongly as a flock for most of an hour, range out of sight and come in when called. That is often at three to four months old.
First let them spend a few quiet hours in the basket at home, and teach them to drink from its trough.

# A simple plan
Fanciers’ plans differ. This one is cautious.
1. Begin at 3 to 5 km, in the direction your races come from.
2. Move to 10, 20, 30 and then 50 km.
3. Repeat each distance until the birds come home promptly.
4. Toss two or three times a week, with rest after a hard flight.
5. Later, release in small groups so that each bird learns to find its own way.

# On the day
Choose a clear, calm morning once the sun is well up. Find open ground away from wires, and let the basket stand for ten minutes or so before you open it. Have food and water waiting at home.
> Stay home in fog, rain, thunder, strong wind or great heat. Leave behind any bird that looks unwell.

# Keep a record
Log each toss under Training Releases on the Me tab. Loftline works out the distance and the first bird’s speed, so you can see when the team is ready to go further.`,
    },
    'zh-Hans': {
      title: '幼鸽初次训放：多远、多勤、多早',
      body: `训放是为了让幼鸽学会出笼后直接往家飞。起步阶段，信心比距离更重要。

# 什么时候开始
幼鸽能成群家飞将近一小时，会飞出视线之外，听到信号就进棚，就可以开始了。这时多为三四月龄。
上路之前，先让它们在家里的放飞笼中安静地待上几个小时，并学会在笼中饮水。

# 一个简单的计划
各家的训法不同，下面是比较稳妥的一种。
1. 从 3 至 5 公里开始，方向与比赛的司放方向一致。
2. 逐步增加到 10、20、30、50 公里。
3. 每一站重复几次，归巢顺利后再加距离。
4. 每周两到三次，飞得吃力时多休息几天。
5. 后期分小批放飞，让每羽鸽子学会自己定向。

# 训放当天
选晴朗、风小的早晨，等太阳升高再放。地点要开阔，远离电线。到达后静置十分钟左右再开笼，家里提前备好水和饲料。
> 遇到雾、雨、雷电、大风或高温，不要训放。状态不好的鸽子留在家里。

# 做好记录
在“我的”页面的“训放记录”里记下每一次训放。Loftline 会算出空距和首羽归巢的分速，帮您判断何时可以加站。`,
    },
  },
};
