import {randomUUID} from 'node:crypto';
import {addMinutes, subMinutes} from 'date-fns';
import type {Database} from '../../src/database/pool.js';
import {getOnlyRow} from '../../src/database/rows.js';
import {upsertFollow} from '../../src/modules/follows/queries.js';
import {upsertPigeon} from '../../src/modules/pigeons/queries.js';
import {TEST_ACCOUNTS} from '../testAccounts.js';
import {seedImage} from './images.js';
import {SAMPLE_ORGANIZERS} from './organizers.js';
import {SAMPLE_POSTS, type SamplePost} from './samplePosts.js';
import {createSeedId} from './seedId.js';
import type {SeedContext} from './seedStep.js';

async function getUserIdByName(
  database: Database,
  displayName: string,
): Promise<string> {
  return getOnlyRow(
    await database.query<{id: string}>(
      'SELECT id FROM users WHERE display_name = $1',
      [displayName],
    ),
  ).id;
}

async function resolvePublisher(
  database: Database,
  publisher: SamplePost['publisher'],
): Promise<{authorUserId: string; organizerId?: string}> {
  if ('fancierName' in publisher) {
    return {
      authorUserId: await getUserIdByName(database, publisher.fancierName),
    };
  }
  const {id, ownerUserId} = SAMPLE_ORGANIZERS[publisher.organizerKey];
  return {authorUserId: ownerUserId, organizerId: id};
}

async function seedPost(
  context: SeedContext,
  postId: string,
  post: SamplePost,
): Promise<void> {
  const {database, now} = context;
  const {authorUserId, organizerId} = await resolvePublisher(
    database,
    post.publisher,
  );
  const createdAt = subMinutes(now, post.ageMinutes);
  await database.query(
    `INSERT INTO posts (id, author_user_id, organizer_id, text, created_at, pigeon_id)
     VALUES ($1, $2, $3, $4, $5, (SELECT id FROM pigeons WHERE user_id = $2 AND name = $6))`,
    [postId, authorUserId, organizerId, post.text, createdAt, post.pigeonName],
  );
  for (const [index, imageName] of post.imageNames.entries()) {
    await database.query(
      'INSERT INTO post_photos (post_id, position, url) VALUES ($1, $2, $3)',
      [postId, index + 1, await seedImage(context, authorUserId, imageName)],
    );
  }
  await database.query(
    'INSERT INTO likes (post_id, user_id) SELECT $1, id FROM users WHERE id <> $2 ORDER BY id DESC LIMIT $3',
    [postId, TEST_ACCOUNTS.newcomer.id, post.likeCount],
  );
  for (const [index, [displayName, text]] of (post.comments ?? []).entries()) {
    await database.query(
      'INSERT INTO comments (id, post_id, author_user_id, text, created_at) VALUES ($1, $2, $3, $4, $5)',
      [
        randomUUID(),
        postId,
        await getUserIdByName(database, displayName),
        text,
        addMinutes(createdAt, 2 * (index + 1)),
      ],
    );
  }
}

export async function seedFeed(context: SeedContext): Promise<void> {
  const {database} = context;
  const followedUserId = await getUserIdByName(database, 'Wang Xiulan');
  await upsertPigeon(database, followedUserId, randomUUID(), {
    ringNumber: '2025-02-0731902',
    name: 'Red Maple',
    sex: 'hen',
  });
  for (const [index, post] of SAMPLE_POSTS.entries()) {
    await seedPost(context, createSeedId(1001 + index), post);
  }
  await upsertFollow(database, TEST_ACCOUNTS.fancier.id, {
    targetType: 'user',
    targetId: followedUserId,
  });
  await upsertFollow(database, TEST_ACCOUNTS.fancier.id, {
    targetType: 'organizer',
    targetId: SAMPLE_ORGANIZERS.jingyun.id,
  });
}
