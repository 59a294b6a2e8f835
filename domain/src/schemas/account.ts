import * as z from 'zod';
import { LIMITS } from '../limits';
import { ROLES } from '../roles';
import { email, problem, stored, text } from './fields';

export const newPassword = text
  .min(LIMITS.passwordMinLength, problem('password_short'))
  .max(LIMITS.passwordMaxLength, problem('password_long'));

export const signUpSchema = z.object({ email, password: newPassword });

export const signInSchema = z.object({
  email,
  password: text
    .min(1, problem('required'))
    .max(LIMITS.passwordMaxLength, problem('password_long')),
});

export const refreshSchema = z.object({ refreshToken: text.max(500) });

export const userSchema = z.object({
  id: stored.id,
  email: z.string(),
  name: z.string().nullable(),
  emailVerifiedAt: stored.time.nullable(),
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const grantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Grant = z.infer<typeof grantSchema>;

const role = z.enum(ROLES);

/** `GET /me`: what decides where someone lands after signing in. */
export const accountSchema = z.object({
  user: userSchema,
  memberships: z.array(z.object({ companyId: stored.id, companyName: z.string(), role })),
  /** The company and role are null until the address is proven to be theirs. */
  invites: z.array(
    z.object({ id: stored.id, companyName: z.string().nullable(), role: role.nullable() }),
  ),
});
export type Account = z.infer<typeof accountSchema>;
