import {drawCover, drawStandingPigeon, transformShape} from './coverShapes.js';
import type {Guide} from './guide.js';

const DRINKER = `
  <circle cy="-72" r="6" fill="none" stroke="#7676ee" stroke-width="3"/>
  <path d="M-25-12-19-52Q0-82 19-52L25-12Z" fill="#fff"/>
  <path d="M-21-12-17-38Q-8-43 0-38T17-38L21-12Z" fill="#8fc0f5"/>
  <path d="M-34-15H34L30 0H-30Z" fill="#7676ee" stroke="#7676ee" stroke-width="2"/>`;

const HEART =
  '<path d="M0 14C-26-2-12-22 0-9 12-22 26-2 0 14Z" fill="#e5645c"/>';

export const raceDayGuide: Guide = {
  slug: 'race-day-care',
  coverSvg: drawCover(
    ['#d3e89b', '#f0f6dc'],
    [
      '<circle cx="140" cy="98" r="74" fill="#fff" opacity=".55"/>',
      '<rect y="176" width="320" height="24" fill="#8fb250"/>',
      drawStandingPigeon([46, 21, 0.84]),
      transformShape([232, 175, 1], DRINKER),
      transformShape([222, 50, 0.95, 12], HEART),
    ],
  ),
  texts: {
    en: {
      title: 'Race-day care, from basketing to recovery',
      body: `A race asks a pigeon for hours of unbroken work. Your part is to send only fit birds and to help them recover.

# Before basketing
Handle each bird. Look for bright eyes, clean white wattles, quiet breathing, smooth feathers and firm droppings.
Keep a bird at home if it is injured, underweight, about to lay or missing several flight feathers.
Give the last meal some hours before basketing, so that no bird travels on a full crop. Leave water until you go.

# While you wait
- Check that the clock and its antenna have power, and that the trap is open.
- Put out fresh water and a little light grain.
- Keep visitors, pets and anything that flaps away from the landing board.
- Check the actual release time. Bad weather can postpone it.

# When a bird comes home
1. Call it in as you always do. It is not timed until it crosses the antenna.
2. Offer water first, not too cold. Pigeon electrolytes can help after a hot or hard race; follow the label.
3. Give a small, light meal, and a normal one later.
4. Once it has settled, check its wings, breast and legs for injuries.
5. Let it rest: a few days after a short race, and two weeks or more after a long, hard one.
> Separate any bird that stays fluffed up, will not eat, breathes with effort or is wounded, and ask a bird vet. Do not give antibiotics without a diagnosis.

# Late birds
Leave a way in, with food and water. Many come home the next morning, and some after weeks. Keep a long-absent bird apart until you are sure it is healthy.`,
    },
    'zh-Hans': {
      title: '比赛日护理：从集鸽到赛后恢复',
      body: `一场比赛，鸽子要连续飞上几个小时。鸽主要做的，是只送状态好的鸽子上笼，并帮它们恢复体力。

# 集鸽之前
逐羽上手检查：眼睛有神，鼻瘤洁白，呼吸平稳，羽毛顺滑，粪便成形。
受伤、偏瘦、即将产蛋或缺了几根大条的鸽子，应留在家里。
最后一餐在集鸽前几个小时喂完，不要让鸽子带着满嗉的食物上路。饮水一直供应到出发。

# 等待归巢
- 确认鸽钟和扫描踏板已通电，进鸽门已打开。
- 备好清水和少量清淡饲料。
- 让客人、宠物和会飘动的东西远离降落台。
- 核对实际开笼时间，天气不好时可能延期司放。

# 归巢之后
1. 用平时的信号唤它进棚，经过扫描踏板才算报到。
2. 先给水，水不要太凉。天热或赛程艰苦时，可按说明加入鸽用电解质。
3. 先少量喂些易消化的饲料，稍后再正常喂食。
4. 等它安定下来，检查翅膀、胸部和腿脚有没有受伤。
5. 让它充分休息：短距离赛后休息几天，艰苦的长距离赛后休息两周以上。
> 鸽子持续蓬毛、不吃食、呼吸费力或有外伤时，要隔离并请教禽类兽医。没有确诊，不要使用抗生素。

# 迟归的鸽子
留好入口、饲料和水。不少鸽子第二天早上归巢，也有几周后才回来的。在外多日的鸽子先单独饲养，确认健康后再合群。`,
    },
  },
};
