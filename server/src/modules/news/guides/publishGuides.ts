import sharp from 'sharp';
import type {ImageStorage} from '../../../clients/imageStorage.js';
import type {Database} from '../../../database/pool.js';
import {getOnlyRow} from '../../../database/rows.js';
import {storeImage} from '../../uploads/imageFiles.js';
import {upsertNewsTranslation} from '../publishing.js';
import {oneLoftGuide} from './oneLoftGuide.js';
import {raceDayGuide} from './raceDayGuide.js';
import {ringsGuide} from './ringsGuide.js';
import {speedGuide} from './speedGuide.js';
import {trainingGuide} from './trainingGuide.js';
import {windGuide} from './windGuide.js';

/** In reading order. */
export const GUIDES = [
  ringsGuide,
  speedGuide,
  oneLoftGuide,
  trainingGuide,
  windGuide,
  raceDayGuide,
];

/** Adds the guides that are missing and updates the text of the others, which keep their id, date and cover. */
export async function publishGuides(
  transaction: Database,
  imageStorage: ImageStorage,
  now: Date,
): Promise<void> {
  for (const [index, {slug, coverSvg, texts}] of GUIDES.entries()) {
    // Lists show the latest item first, so each guide is dated a millisecond before the previous one.
    const publishedAt = new Date(now.getTime() - index);
    const {id, hasCover} = getOnlyRow(
      await transaction.query<{id: string; hasCover: boolean}>(
        `INSERT INTO news (guide_slug, title, body, published_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (guide_slug) DO UPDATE SET title = excluded.title, body = excluded.body
         RETURNING id, cover_url IS NOT NULL AS "hasCover"`,
        [slug, texts.en.title, texts.en.body, publishedAt],
      ),
    );
    await upsertNewsTranslation(transaction, id, 'zh-Hans', texts['zh-Hans']);
    if (!hasCover) {
      const coverBytes = await sharp(Buffer.from(coverSvg))
        .png({compressionLevel: 0})
        .toBuffer();
      const coverUrl = await storeImage(
        transaction,
        imageStorage,
        null,
        coverBytes,
      );
      await transaction.query('UPDATE news SET cover_url = $2 WHERE id = $1', [
        id,
        coverUrl,
      ]);
    }
  }
}
