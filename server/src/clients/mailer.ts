import {createTransport} from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

interface SmtpOptions {
  url: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer({
  url,
  from,
  timeoutMs = 8000,
}: SmtpOptions): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({...mail, from});
    },
  };
}
