import {randomUUID} from 'node:crypto';
import {createNewsItem} from '../factories/news.js';
import {createComment, createPost} from '../factories/posts.js';
import {createRaceDay} from '../factories/raceDay.js';
import {
  createRace,
  FUTURE_RELEASE_AT,
  PAST_RELEASE_AT,
} from '../factories/races.js';
import {createUpload} from '../factories/uploads.js';
import type {TestServer} from '../support/testServer.js';

export const LINE_BODY = {
  name: 'Long toss',
  startLat: 37.2,
  startLng: 115,
  endLat: 39.7,
  endLng: 116.4,
};
export const RELEASE_BODY = {
  releaseLat: 39,
  releaseLng: 116,
  loftLat: 39.68,
  loftLng: 116.4,
  releasedAt: PAST_RELEASE_AT,
  birdCount: 20,
};

/** Creates one fancier and one organizer, who own one row of every kind. Most values are the rows' paths. */
export async function createFixture(server: TestServer) {
  const {organizer, user, race, pigeon, ringNumber, addResult, importEntries} =
    await createRaceDay(server);
  await importEntries([ringNumber]);
  const result = await addResult(ringNumber);
  const draft = await createRace(server, organizer, {
    status: 'draft',
    releaseAt: FUTURE_RELEASE_AT,
  });
  const upcomingRace = await createRace(server, organizer, {
    status: 'upcoming',
    releaseAt: FUTURE_RELEASE_AT,
  });
  const post = await createPost(user);
  const paths = {
    race: `/races/${race.id}`,
    draft: `/races/${draft.id}`,
    upcomingRace: `/races/${upcomingRace.id}`,
    result: `/results/${result.id}`,
    pigeon: `/me/pigeons/${pigeon.id}`,
    line: `/me/lines/${randomUUID()}`,
    release: `/me/training-releases/${randomUUID()}`,
    post: `/posts/${post.id}`,
    comment: `/posts/${post.id}/comments/${(await createComment(user, post)).id}`,
    news: `/news/${(await createNewsItem(organizer)).id}`,
    image: await createUpload(user),
  };
  await user.api.put(`${paths.result}/claim`).expect(204);
  await user.api.put(paths.line).send(LINE_BODY).expect(200);
  await user.api.put(paths.release).send(RELEASE_BODY).expect(200);
  return {
    organizer,
    values: {
      ...paths,
      ringNumber,
      userId: user.id,
      organizerId: organizer.organizerId,
    },
  };
}
