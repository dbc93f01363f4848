import {z} from 'zod';
import {languageSchema} from '../../http/schemas.js';
import {userSchema} from '../users/schemas.js';

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const codeRequestSchema = z
  .object({email: emailSchema, language: languageSchema.default('en')})
  .meta({id: 'CodeRequest'});

export const codeVerificationSchema = z
  .object({email: emailSchema, code: z.string().regex(/^\d{6}$/)})
  .meta({id: 'CodeVerification'});

export const sessionSchema = z
  .object({token: z.string(), user: userSchema})
  .meta({id: 'Session'});
