import {expect, it} from 'vitest';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {runAdmin} from '../support/admin.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('grants the admin role to an email address in any letter case', async () => {
  const user = await createUser(server);

  await runAdmin(server, 'admins', 'grant', user.email.toUpperCase());

  const response = await user.api.get('/me');
  expect(response.body.role).toBe('admin');
});

it('revokes the admin role', async () => {
  const user = await createUser(server, {role: 'admin'});

  await runAdmin(server, 'admins', 'revoke', user.email);

  const response = await user.api.get('/me');
  expect(response.body.role).toBe('fancier');
});

it('lists an administrator', async () => {
  const user = await createUser(server, {role: 'admin'});

  expect(await runAdmin(server, 'admins', 'list')).toContain(user.email);
});

it("refuses to replace an organizer's role", async () => {
  const {email} = await createOrganizerUser(server);

  await expect(runAdmin(server, 'admins', 'grant', email)).rejects.toThrow(
    'must have the role fancier, but has organizer',
  );
});

it('names an email address that has no account', async () => {
  await expect(
    runAdmin(server, 'admins', 'grant', 'nobody@example.com'),
  ).rejects.toThrow('user nobody@example.com does not exist');
});
