import {expect, it} from 'vitest';
import {createOrganizerInput} from '../factories/organizers.js';
import {createUpload} from '../factories/uploads.js';
import {
  createOrganizerUser,
  createUser,
  type TestUser,
} from '../factories/users.js';
import {runAdmin} from '../support/admin.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

function sendApplication(user: TestUser, fields = {}) {
  return user.api
    .put('/me/organizer-application')
    .send(createOrganizerInput(fields));
}

function sendProfile(user: TestUser, fields = {}) {
  return user.api.put('/me/organizer').send(createOrganizerInput(fields));
}

it('returns no organizer before the user applies', async () => {
  const user = await createUser(server);

  const response = await user.api.get('/me/organizer');

  expect(response.body).toEqual({organizer: null});
});

it('leaves an applicant a fancier with a pending organizer', async () => {
  const user = await createUser(server);

  await sendApplication(user, {status: 'approved'});

  const response = await user.api.get('/me');
  expect(response.body).toMatchObject({
    role: 'fancier',
    organizerStatus: 'pending',
  });
});

it('stores the normalized province', async () => {
  const response = await sendApplication(await createUser(server), {
    province: '河北省',
  });

  expect(response.body.province).toBe('Hebei');
});

it('creates one organizer for two simultaneous applications', async () => {
  const user = await createUser(server);

  const [first, second] = await Promise.all([
    sendApplication(user).expect(200),
    sendApplication(user).expect(200),
  ]);

  expect(second.body.id).toBe(first.body.id);
});

it('makes a rejected application pending when it is sent again', async () => {
  const user = await createOrganizerUser(server, {status: 'pending'});
  await runAdmin(
    server,
    'organizers',
    'reject',
    user.organizerId,
    '--reason=No address',
  );

  const response = await sendApplication(user);

  expect(response.body).toMatchObject({status: 'pending', statusReason: null});
});

it.each(['approved', 'suspended'])(
  'refuses an application when the caller has an organizer that is %s',
  async status => {
    const response = await sendApplication(
      await createOrganizerUser(server, {status}),
    );

    expect(response.body).toMatchObject({
      status: 409,
      code: 'alreadyOrganizer',
    });
  },
);

it('refuses an application from an administrator', async () => {
  const response = await sendApplication(
    await createUser(server, {role: 'admin'}),
  );

  expect(response.body).toMatchObject({status: 409, code: 'adminCannotApply'});
});

it('names a blank field', async () => {
  const response = await sendApplication(await createUser(server), {
    city: '  ',
  });

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'city', code: 'required'},
  ]);
});

it("refuses another user's upload as the logo", async () => {
  const logoUrl = await createUpload(await createUser(server));

  const response = await sendProfile(await createOrganizerUser(server), {
    logoUrl,
  });

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'logoUrl', code: 'invalidUpload'},
  ]);
});

it('publishes an edited profile without a new review', async () => {
  const organizer = await createOrganizerUser(server);
  const logoUrl = await createUpload(organizer);

  await sendProfile(organizer, {intro: 'Since 2009.', logoUrl});

  const response = await server.api.get(`/organizers/${organizer.organizerId}`);
  expect(response.body).toMatchObject({
    intro: 'Since 2009.',
    logoUrl,
    status: 'approved',
  });
});

it.each(['pending', 'rejected', 'suspended'])(
  'refuses a profile edit by a %s organizer',
  async status => {
    const response = await sendProfile(
      await createOrganizerUser(server, {status}),
    );

    expect(response.status).toBe(403);
  },
);
