import * as z from 'zod';
import { LIMITS } from '../limits';
import { lengthOf } from '../text/length';
import { emailSchema, nameSchema, optionalText } from '../text/schemas';
import { codeSchema } from './signIn';

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

const newPasswordSchema = z
  .string()
  .refine(text => text === '' || lengthOf(text) >= PASSWORD_LENGTH.min, 'password')
  .refine(text => lengthOf(text) <= PASSWORD_LENGTH.max, 'tooLong');

export const addressFormSchema = z.object({ email: emailSchema });

export const passwordFormSchema = z.object({ password: z.string().min(1, 'required') });

export const codeFormSchema = z.object({ code: codeSchema });

/** With an empty password, the account signs in by code alone. */
export const signUpFormSchema = z.object({ displayName: nameSchema, password: newPasswordSchema });

export const newPasswordFormSchema = z.object({ password: newPasswordSchema.min(1, 'password') });

export const companyValuesSchema = optionalText(LIMITS.companyValues);
