// The input rules of the account forms, composed from the rules that the server applies.
import { z } from 'zod';

import { emailSchema, passwordSchema, verificationCodeSchema } from '../domain/schemas.js';

export const emailFormSchema = z.object({ email: emailSchema });

export const codeFormSchema = z.object({ code: verificationCodeSchema });

// The length rules apply only to new passwords: at sign-in, a short password is an incorrect one.
export const signInFormSchema = emailFormSchema.extend({ password: z.string().min(1) });

export const newPasswordFormSchema = codeFormSchema.extend({ password: passwordSchema });
