import {expect, it} from 'vitest';
import {createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('keeps the fields that an update omits', async () => {
  const user = await createUser(server);
  await user.api.patch('/me').send({loftLat: 39.68, loftLng: 116.4});

  const response = await user.api.patch('/me').send({displayName: '李伟'});

  expect(response.body).toMatchObject({
    displayName: '李伟',
    loftLat: 39.68,
    loftLng: 116.4,
  });
});

it('refuses a loft latitude without a longitude', async () => {
  const user = await createUser(server);

  const response = await user.api.patch('/me').send({loftLat: 39.68});

  expect(response.body.fieldErrors).toMatchObject([{field: 'loftLng'}]);
});

it('counts the length of a display name in code points', async () => {
  const user = await createUser(server);

  const response = await user.api
    .patch('/me')
    .send({displayName: '🕊'.repeat(40)});

  expect(response.status).toBe(200);
});

it.each([
  {displayName: '   ', expectedError: {code: 'required'}},
  {displayName: 'a'.repeat(41), expectedError: {code: 'tooLong', limit: 40}},
  {displayName: 'Li\0Wei', expectedError: {code: 'invalid'}},
])(
  'refuses a display name with the code $expectedError.code',
  async ({displayName, expectedError}) => {
    const user = await createUser(server);

    const response = await user.api.patch('/me').send({displayName});

    expect(response.body.fieldErrors).toMatchObject([
      {field: 'displayName', ...expectedError},
    ]);
  },
);
