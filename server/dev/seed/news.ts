import {subDays, subHours} from 'date-fns';
import {publishGuides} from '../../src/modules/news/guides/publishGuides.js';
import {upsertNewsItem} from '../../src/modules/news/publishing.js';
import {seedImage, type SampleImageName} from './images.js';
import {SAMPLE_ORGANIZERS, type SampleOrganizer} from './organizers.js';
import {createSeedId} from './seedId.js';
import type {SeedContext} from './seedStep.js';

interface SampleNews {
  organizer: SampleOrganizer;
  ageHours: number;
  title: string;
  body: string;
  coverName?: SampleImageName;
  imageNames?: SampleImageName[];
}

const SAMPLE_NEWS: SampleNews[] = [
  {
    organizer: SAMPLE_ORGANIZERS.jingyun,
    ageHours: 20,
    title: 'Autumn Final: what visitors need to know',
    body: `The gates open at 10:00 on race day, and every owner is welcome to watch the birds come home.
# Getting here
- Park on Chaobai Road and walk in by the east gate.
- A free bus leaves Xiji town square every half hour.
- Tea and lunch are served in the hall.
> Please stay behind the rope and keep umbrellas closed. A startled bird can lose minutes on the roof.
# After the race
The referees check the prize birds the next morning. Owners can collect the others in the week that follows; bring your ring cards.`,
    coverName: 'race-center',
    imageNames: ['release', 'trophy'],
  },
  {
    organizer: SAMPLE_ORGANIZERS.haihe,
    ageHours: 44,
    title: 'The Haihe Gold Cup trophy is on show',
    body: `This year’s cup has arrived and stands in the visitors’ hall until basketing.
The team came through its last training flight well and is now resting, with one easy flight around the loft each morning.`,
    coverName: 'trophy',
  },
  {
    organizer: SAMPLE_ORGANIZERS.qilu,
    ageHours: 120,
    title: '下一届收鸽须知',
    body: `下一届比赛现已接受预订，请鸽友提前安排作育。
# 交鸽要求
1. 幼鸽 30 至 45 日龄，能独立采食。
2. 佩戴当年统一足环，交鸽时出示足环证。
3. 入棚前一周完成疫苗接种。
> 外地鸽友可就近交给各地代收点。`,
    coverName: 'red-pigeon',
  },
  {
    organizer: SAMPLE_ORGANIZERS.jingyun,
    ageHours: 200,
    title: 'A new transporter, with water in every crate',
    body: `Our new truck carries fewer birds in each crate and has a drinking trough along every row.
All its doors open on one lever, so the whole team leaves within seconds.`,
    coverName: 'release',
  },
  {
    organizer: SAMPLE_ORGANIZERS.daxing,
    ageHours: 260,
    title: 'Order next season’s rings at the clubhouse',
    body: 'The secretary takes ring orders on every basketing evening. If you have moved your loft, please book a new survey of its position at the same time.',
  },
];

export async function seedNews(context: SeedContext): Promise<void> {
  const {database, imageStorage, now} = context;
  await publishGuides(database, imageStorage, subDays(now, 3));
  for (const [index, sample] of SAMPLE_NEWS.entries()) {
    const {organizer, title, body, coverName, imageNames = []} = sample;
    const newsId = createSeedId(801 + index);
    const coverUrl =
      coverName && (await seedImage(context, organizer.ownerUserId, coverName));
    const imageUrls: string[] = [];
    for (const imageName of imageNames) {
      imageUrls.push(
        await seedImage(context, organizer.ownerUserId, imageName),
      );
    }
    await upsertNewsItem(database, organizer.id, newsId, {
      title,
      body,
      coverUrl,
      imageUrls,
    });
    await database.query('UPDATE news SET published_at = $2 WHERE id = $1', [
      newsId,
      subHours(now, sample.ageHours),
    ]);
  }
}
