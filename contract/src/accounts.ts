import { z } from 'zod';
import { emailSchema, idParams, idSchema, instantSchema, textSchema } from './common';
import { ADMINS_ONLY, profileFields, ROLES, userSchema } from './directory';
import { defineRoutes } from './route';

export const MIN_PASSWORD_LENGTH = 15;
export const MAX_PASSWORD_LENGTH = 128;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
const typedPasswordSchema = z.string().min(1, 'Required').max(1024);
const tokenSchema = z.string().max(500);

/** With `web`, the refresh token travels in an HttpOnly cookie and never reaches scripts. */
const clientSchema = z.enum(['web', 'phone']).optional();

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: userSchema,
});
export type SignedIn = z.output<typeof signedInSchema>;

const signInAnswerSchema = z.union([signedInSchema, z.object({ step: z.enum(['newPassword']), ticket: z.string() })]);
export type SignInAnswer = z.output<typeof signInAnswerSchema>;

const accountFields = profileFields.extend({
  isExternal: z.boolean().optional(),
  roles: z.array(z.enum(ROLES)).max(ROLES.length).optional(),
  expiresAt: instantSchema.nullable().optional(),
});

export const accountSchema = userSchema.extend({ expiresAt: instantSchema.nullable() });
export type Account = z.output<typeof accountSchema>;

declare module './events' {
  interface ServerEvents {
    /** The last event on a socket whose sign-in has ended. */
    'session:end': { code: 'disabled' | 'signedOut' };
  }
}

export const authRoutes = defineRoutes({
  organisation: {
    method: 'GET',
    path: '/organisation',
    summary: 'What the sign-in screen shows',
    access: 'public',
    response: z.object({ name: z.string(), needsSetup: z.boolean() }),
  },
  setup: {
    method: 'POST',
    path: '/auth/setup',
    summary: 'Names the organisation and creates its first admin, with the token that the server printed',
    access: 'public',
    body: z.object({
      token: tokenSchema,
      organisation: textSchema(1, 80),
      name: profileFields.shape.name,
      email: emailSchema,
      password: newPasswordSchema,
      client: clientSchema,
    }),
    response: signInAnswerSchema,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Signs in, or names the step that is still needed',
    access: 'public',
    body: z.object({ email: emailSchema, password: typedPasswordSchema, client: clientSchema }),
    response: signInAnswerSchema,
  },
  continue: {
    method: 'POST',
    path: '/auth/continue',
    summary: 'Completes a step of signing in',
    access: 'public',
    body: z.object({ ticket: tokenSchema, newPassword: newPasswordSchema, client: clientSchema }),
    response: signInAnswerSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trades a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: tokenSchema.optional() }),
    response: signedInSchema,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Ends the sign-in that the refresh token belongs to',
    access: 'public',
    body: z.object({ refreshToken: tokenSchema.optional() }),
  },
  me: { method: 'GET', path: '/me', summary: 'The signed-in person', response: userSchema },
});

export const accountAdminRoutes = defineRoutes({
  get: {
    method: 'GET',
    path: '/admin/users/:id',
    summary: 'One account',
    access: ADMINS_ONLY,
    params: idParams,
    response: accountSchema,
  },
  create: {
    method: 'POST',
    path: '/admin/users',
    summary: 'Creates a person with a temporary password',
    access: ADMINS_ONLY,
    body: accountFields.extend({ id: idSchema.optional() }),
    response: z.object({ user: accountSchema, temporaryPassword: z.string() }),
  },
  update: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Changes a profile, roles or status',
    access: ADMINS_ONLY,
    params: idParams,
    body: accountFields.extend({ status: userSchema.shape.status }).partial(),
    response: accountSchema,
  },
  issueCredentials: {
    method: 'POST',
    path: '/admin/users/:id/credentials',
    summary: "Issues a new temporary password and ends the person's sign-ins",
    access: ADMINS_ONLY,
    params: idParams,
    response: z.object({ temporaryPassword: z.string() }),
  },
});
