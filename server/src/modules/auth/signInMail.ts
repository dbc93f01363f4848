import type {Mail} from '../../clients/mailer.js';
import type {Language} from '../../http/schemas.js';
import {CODE_LIFETIME_MINUTES} from './signInCodes.js';

export function createSignInMail(
  to: string,
  code: string,
  language: Language,
): Mail {
  if (language === 'zh-Hans') {
    return {
      to,
      subject: `${code} 是您的 Loftline 登录验证码`,
      text: `您的 Loftline 登录验证码是 ${code}，${CODE_LIFETIME_MINUTES} 分钟内有效。\n\n如非本人操作，请忽略此邮件。`,
    };
  }
  return {
    to,
    subject: `${code} is your Loftline sign-in code`,
    text: `Your Loftline sign-in code is ${code}. It works for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this email.`,
  };
}
