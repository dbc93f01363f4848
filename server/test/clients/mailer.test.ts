import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, it, onTestFinished} from 'vitest';
import {createSmtpMailer} from '../../src/clients/mailer.js';

const MAIL = {
  to: 'li.wei@example.com',
  subject: 'Code',
  text: 'Your code is 482716.',
};

async function startSmtpServer(handlers: object) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return `smtp://127.0.0.1:${server.server.address().port}`;
}

it('delivers a message over SMTP', async () => {
  const messages: string[] = [];
  const url = await startSmtpServer({
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });

  await createSmtpMailer({url, from: 'Loftline <codes@example.com>'}).sendMail(
    MAIL,
  );

  expect(messages).toEqual([
    expect.stringMatching(/To: li\.wei@example\.com.*Your code is 482716\./s),
  ]);
});

it('rejects when the SMTP server never sends its greeting', async () => {
  const url = await startSmtpServer({onConnect: () => undefined});

  const delivery = createSmtpMailer({
    url,
    from: 'codes@example.com',
    timeoutMs: 200,
  }).sendMail(MAIL);

  await expect(delivery).rejects.toMatchObject({code: 'ETIMEDOUT'});
});
