import {createHmac} from 'node:crypto';
import {expect, it, vi} from 'vitest';
import {createEmail, createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function requestCode(email: string) {
  await server.api.post('/auth/request').send({email}).expect(204);
  return server.mailer.findLatestCode(email);
}

function verifyCode(email: string, code: string | undefined) {
  return server.api.post('/auth/verify').send({email, code});
}

function createIncorrectCode(code: string | undefined) {
  return code === '000000' ? '000001' : '000000';
}

it('creates an account without a display name at the first sign-in', async () => {
  const email = createEmail();

  const response = await verifyCode(email, await requestCode(email));

  expect(response.body.user).toMatchObject({
    authSubject: email,
    displayName: '',
    role: 'fancier',
  });
});

it('returns a token that authenticates requests', async () => {
  const email = createEmail();
  const {body} = await verifyCode(email, await requestCode(email));

  const response = await server.api
    .get('/me')
    .auth(body.token, {type: 'bearer'});

  expect(response.body.id).toBe(body.user.id);
});

it('ignores the letter case and surrounding spaces of the email', async () => {
  const email = createEmail();

  const response = await verifyCode(
    ` ${email.toUpperCase()} `,
    await requestCode(email),
  );

  expect(response.body.user.authSubject).toBe(email);
});

it('names the code field when the code is incorrect', async () => {
  const email = createEmail();

  const response = await verifyCode(
    email,
    createIncorrectCode(await requestCode(email)),
  );

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'code', code: 'codeIncorrect'},
  ]);
});

it('accepts a code once when two requests send it concurrently', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const responses = await Promise.all([
    verifyCode(email, code),
    verifyCode(email, code),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
});

it.each([
  {failureCount: 4, expectedStatus: 200},
  {failureCount: 5, expectedStatus: 422},
])(
  'returns $expectedStatus for the correct code after $failureCount failures',
  async ({failureCount, expectedStatus}) => {
    const email = createEmail();
    const code = await requestCode(email);
    await Promise.all(
      Array.from({length: failureCount}, () =>
        verifyCode(email, createIncorrectCode(code)),
      ),
    );

    const response = await verifyCode(email, code);

    expect(response.status).toBe(expectedStatus);
  },
);

it('refuses a code after 10 minutes', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await server.database.query(
    `UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes' WHERE email = $1`,
    [email],
  );

  const response = await verifyCode(email, code);

  expect(response.body.code).toBe('codeExpired');
});

it('refuses an email that contains a header line', async () => {
  const response = await server.api
    .post('/auth/request')
    .send({email: 'a@example.com\r\nBcc: b@example.com'});

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'email', code: 'invalid'},
  ]);
});

it('signs a returning user in to the same account', async () => {
  const user = await createUser(server);

  const response = await verifyCode(user.email, await requestCode(user.email));

  expect(response.body.user.id).toBe(user.id);
});

it('stores a code as a keyed hash', async () => {
  const email = createEmail();

  const code = await requestCode(email);

  const {rows} = await server.database.query(
    'SELECT code_hash FROM sign_in_codes WHERE email = $1',
    [email],
  );
  expect(rows[0].code_hash).toEqual(
    createHmac('sha256', 'test-secret').update(`${email}:${code}`).digest(),
  );
});

it('writes the email in the requested language', async () => {
  const sendMail = vi.spyOn(server.mailer, 'sendMail');

  await server.api
    .post('/auth/request')
    .send({email: createEmail(), language: 'zh-Hans'});

  expect(sendMail.mock.lastCall?.[0].subject).toMatch(
    /^\d{6} 是您的 Loftline 登录验证码$/,
  );
});
