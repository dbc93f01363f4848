import {expect, it} from 'vitest';
import {createNewsItem} from '../factories/news.js';
import {createOrganizerInput} from '../factories/organizers.js';
import {createPost} from '../factories/posts.js';
import {createRace} from '../factories/races.js';
import {createUpload} from '../factories/uploads.js';
import {createOrganizerUser} from '../factories/users.js';
import {runAdmin} from '../support/admin.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

function runCommand(...commandArguments: string[]) {
  return runAdmin(server, 'organizers', ...commandArguments);
}

function suspendOrganizer({organizerId}: {organizerId: string}) {
  return runCommand('suspend', organizerId, '--reason=Unpaid prizes');
}

it("lists a pending application with its owner's email address", async () => {
  const applicant = await createOrganizerUser(server, {status: 'pending'});

  expect(await runCommand('list', '--status=pending')).toContain(
    applicant.email,
  );
});

it('leaves other statuses out of a filtered list', async () => {
  const {organizerId} = await createOrganizerUser(server);

  expect(await runCommand('list', '--status=pending')).not.toContain(
    organizerId,
  );
});

it('escapes the control characters in a listed name', async () => {
  await createOrganizerUser(server, {
    name: '公棚\u001b[2J\u009b\u202e\r\nstatus',
  });

  expect(await runCommand('list')).toContain(
    String.raw`公棚\u001b[2J\u009b\u202e\u000d\nstatus`,
  );
});

it('gives the owner of an approved application the organizer role', async () => {
  const applicant = await createOrganizerUser(server, {status: 'pending'});

  await runCommand('approve', applicant.organizerId);

  const response = await applicant.api.get('/me');
  expect(response.body).toMatchObject({
    role: 'organizer',
    organizerStatus: 'approved',
  });
});

it('shows the applicant the reason for a rejection', async () => {
  const applicant = await createOrganizerUser(server, {status: 'pending'});

  await runCommand('reject', applicant.organizerId, '--reason=地址不完整');

  const response = await applicant.api.get('/me/organizer');
  expect(response.body.organizer).toMatchObject({
    status: 'rejected',
    statusReason: '地址不完整',
  });
});

it('refuses a blank reason', async () => {
  const {organizerId} = await createOrganizerUser(server, {status: 'pending'});

  await expect(runCommand('reject', organizerId, '--reason= ')).rejects.toThrow(
    'reason:',
  );
});

it('refuses to reject an approved organizer', async () => {
  const {organizerId} = await createOrganizerUser(server);

  await expect(
    runCommand('reject', organizerId, '--reason=Late'),
  ).rejects.toThrow('must be pending to be rejected, but is approved');
});

it('refuses to approve an organizer whose owner deleted their account', async () => {
  const owner = await createOrganizerUser(server, {status: 'suspended'});
  await server.database.query('DELETE FROM users WHERE id = $1', [owner.id]);

  await expect(runCommand('approve', owner.organizerId)).rejects.toThrow(
    'deleted their account',
  );
});

it('names an organizer that does not exist', async () => {
  await expect(
    runCommand('approve', '00000000-0000-4000-8000-000000000999'),
  ).rejects.toThrow(
    'organizer 00000000-0000-4000-8000-000000000999 does not exist',
  );
});

it("keeps a suspended organizer's results public", async () => {
  const organizer = await createOrganizerUser(server);
  const race = await createRace(server, organizer);

  await suspendOrganizer(organizer);

  const response = await server.api.get(`/races/${race.id}/results`);
  expect(response.status).toBe(200);
});

it("hides a suspended organizer's news", async () => {
  const organizer = await createOrganizerUser(server);
  const item = await createNewsItem(organizer);

  await suspendOrganizer(organizer);

  const response = await server.api.get(`/news/${item.id}`);
  expect(response.status).toBe(404);
});

it("withholds a suspended organizer's street address", async () => {
  const organizer = await createOrganizerUser(server);

  await suspendOrganizer(organizer);

  const response = await server.api.get(`/organizers/${organizer.organizerId}`);
  expect(response.body).toMatchObject({status: 'suspended', addressText: ''});
});

it("withholds a suspended organizer's logo from its posts", async () => {
  const organizer = await createOrganizerUser(server);
  await organizer.api
    .put('/me/organizer')
    .send(createOrganizerInput({logoUrl: await createUpload(organizer)}))
    .expect(200);
  const post = await createPost(organizer, {
    organizerId: organizer.organizerId,
  });

  await suspendOrganizer(organizer);

  const response = await server.api.get(`/posts/${post.id}`);
  expect(response.body.organizer.logoUrl).toBeNull();
});

it('keeps the reason for a suspension from visitors', async () => {
  const organizer = await createOrganizerUser(server);

  await suspendOrganizer(organizer);

  const response = await server.api
    .get(`/organizers/${organizer.organizerId}`)
    .expect(200);
  expect(response.text).not.toContain('Unpaid prizes');
});

it('ends a suspension on approval', async () => {
  const organizer = await createOrganizerUser(server);
  await suspendOrganizer(organizer);

  await runCommand('approve', organizer.organizerId);

  const response = await organizer.api.get('/me/organizer');
  expect(response.body.organizer).toMatchObject({
    status: 'approved',
    statusReason: null,
  });
});
