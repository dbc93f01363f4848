import {randomUUID} from 'node:crypto';
import type {Comment, Post, PostInput} from '../../src/modules/feed/schemas.js';
import type {TestServer} from '../support/testServer.js';
import type {TestUser} from './users.js';

export async function createPost(
  user: TestUser,
  fields: Partial<PostInput> = {},
): Promise<Post> {
  const response = await user.api
    .put(`/posts/${randomUUID()}`)
    .send({text: 'First bird home', ...fields})
    .expect(200);
  return response.body;
}

/** Inserts a post for each entry of `minutes`, at that many minutes past a fixed time and with it as the text. */
export async function insertTimedPosts(
  server: Pick<TestServer, 'database'>,
  author: {id: string},
  minutes: number[],
) {
  await server.database.query(
    `INSERT INTO posts (id, author_user_id, text, created_at)
     SELECT gen_random_uuid(), $1, minute, timestamptz '2025-11-14 00:00Z' + make_interval(mins => minute)
     FROM unnest($2::integer[]) AS minute`,
    [author.id, minutes],
  );
}

export async function createComment(
  user: TestUser,
  post: {id: string},
  text = 'Well flown!',
): Promise<Comment> {
  const response = await user.api
    .put(`/posts/${post.id}/comments/${randomUUID()}`)
    .send({text})
    .expect(200);
  return response.body.comment;
}

/** Returns the texts of the posts or comments on every page of the list at `path`. */
export async function listTexts(client: Pick<TestServer, 'api'>, path: string) {
  const texts: string[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: {items: {text: string}[]; nextCursor: string | null} = (
      await client.api.get(path).query({cursor}).expect(200)
    ).body;
    texts.push(...page.items.map(item => item.text));
    cursor = page.nextCursor;
  }
  return texts;
}
