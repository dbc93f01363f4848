import {randomUUID} from 'node:crypto';
import {beforeEach, expect, it} from 'vitest';
import {createComment, createPost, listTexts} from '../factories/posts.js';
import {createUser} from '../factories/users.js';
import {runAdmin} from '../support/admin.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

beforeEach(async () => {
  await server.database.query('DELETE FROM reports');
});

async function createTargets() {
  const user = await createUser(server, {displayName: 'Cheap Rings'});
  const post = await createPost(user, {text: 'Buy medals'});
  return {user, post, comment: await createComment(user, post, 'Buy cups')};
}

async function createReport(targetType: string, target: {id: string}) {
  const reporter = await createUser(server);
  await reporter.api
    .put(`/me/reports/${targetType}/${target.id}`)
    .send({reason: 'spam'})
    .expect(204);
  return reporter;
}

it.each([
  ['post', 'Buy medals'],
  ['comment', 'Buy cups'],
  ['user', 'Cheap Rings'],
] as const)(
  'lists a reported %s with its text',
  async (targetType, expectedText) => {
    await createReport(targetType, (await createTargets())[targetType]);

    expect(await runAdmin(server, 'reports', 'list')).toMatch(
      new RegExp(`reportedTexts +${expectedText}\n`),
    );
  },
);

it('counts each reporter of a target once', async () => {
  const {post} = await createTargets();
  await createReport('post', post);
  const reporter = await createReport('post', post);
  await reporter.api
    .put(`/me/reports/post/${post.id}`)
    .send({reason: 'spam'})
    .expect(204);

  expect(await runAdmin(server, 'reports', 'list')).toMatch(/reportCount +2\n/);
});

it('keeps the reported text after its author replaces it', async () => {
  const {user, post} = await createTargets();
  await createReport('post', post);
  await user.api
    .put(`/posts/${post.id}`)
    .send({text: 'Nice birds'})
    .expect(200);

  expect(await runAdmin(server, 'reports', 'list')).toContain('Buy medals');
});

it.each([
  {command: 'reports dismiss post', targetType: 'post'},
  {command: 'posts remove', targetType: 'post'},
  {command: 'comments remove', targetType: 'comment'},
  {command: 'users suspend', targetType: 'user'},
  {command: 'users reset-profile --name Fancier', targetType: 'user'},
] as const)(
  'closes the reports with $command',
  async ({command, targetType}) => {
    const target = (await createTargets())[targetType];
    await createReport(targetType, target);

    await runAdmin(server, ...command.split(' '), target.id);

    expect(await runAdmin(server, 'reports', 'list')).toBe('0 listed');
  },
);

it('removes a post', async () => {
  const {post} = await createTargets();

  await runAdmin(server, 'posts', 'remove', post.id);

  expect((await server.api.get(`/posts/${post.id}`)).status).toBe(404);
});

it('removes a comment', async () => {
  const {post, comment} = await createTargets();

  await runAdmin(server, 'comments', 'remove', comment.id);

  expect(await listTexts(server, `/posts/${post.id}/comments`)).toEqual([]);
});

it.each([
  'reports dismiss post',
  'posts remove',
  'comments remove',
  'users suspend',
])('refuses %s of an unknown id', async command => {
  const id = randomUUID();

  await expect(runAdmin(server, ...command.split(' '), id)).rejects.toThrow(
    `${id} does not exist`,
  );
});

it("gives a visitor the operator's contact", async () => {
  const response = await server.api.get('/operator');

  expect(response.body).toEqual({contactEmail: 'operator@example.com'});
});
