import { z } from 'zod';
import { latinFigures } from '../numbers.js';
import { email, requiredText, text } from './fields.js';

const newPassword = text(256).min(8, 'At least 8 characters');
export const mailedCode = requiredText(20).overwrite((code) => latinFigures(code).replace(/\s/g, ''));
export const secretToken = requiredText(200);
const invite = secretToken
  .regex(/^[\w-]+$/, 'Not an invitation')
  .optional()
  .describe('The token of an invitation that is waiting');

export const profileSchema = z.object({ displayName: requiredText(80) });
export const signUpSchema = profileSchema.extend({ email, password: newPassword, invite });
export const signInSchema = z.object({ email, password: text(256).min(1, 'Required') });
export const magicRequestSchema = z.object({ email, invite });
export const magicCodeSchema = z.object({ email, code: mailedCode });
export const passwordChangeSchema = z.object({ currentPassword: text(256).optional(), password: newPassword });
