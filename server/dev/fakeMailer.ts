import type {Mailer} from '../src/clients/mailer.js';

export interface FakeMailer extends Mailer {
  findLatestCode(email: string): string | undefined;
}

export function createFakeMailer(
  onCodeSent?: (email: string, code: string) => void,
): FakeMailer {
  const codesByEmail = new Map<string, string>();
  return {
    sendMail({to, text}) {
      const code = /\d{6}/.exec(text)?.[0];
      if (code) {
        codesByEmail.set(to, code);
        onCodeSent?.(to, code);
      }
      return Promise.resolve();
    },
    findLatestCode: email => codesByEmail.get(email.toLowerCase()),
  };
}
