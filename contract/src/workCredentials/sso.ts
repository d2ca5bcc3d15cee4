import * as z from 'zod';
import { authRoutes } from '../accounts';
import { baseSchema, textSchema } from '../common';
import { ADMINS_ONLY } from '../directory';
import { defineRoutes } from '../route';
import { connectionTestSchema, workSettingsSchema } from './ldap';

/** Where the system browser hands a provider's answer back to the phone app. */
export const SSO_APP_LINK = 'muster://sso';

const ISSUER_HINT = 'Enter an https address such as https://login.example.com';
const SECURE_OR_LOOPBACK = /^(https:\/\/[^/@?#]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)(\/[^?#]*)?$/;

const ssoSettingsSchema = workSettingsSchema.extend({
  /** What follows "Continue with" on the button. */
  label: textSchema(1, 40),
  issuer: textSchema(1, 500)
    .pipe(z.url(ISSUER_HINT).regex(SECURE_OR_LOOPBACK, ISSUER_HINT))
    .refine((issuer) => !issuer.includes('/.well-known/'), 'Leave out /.well-known/ and what follows it'),
  clientId: textSchema(1, 500),
  secretIn: z.enum(['body', 'header']),
  scopes: textSchema(1, 500).regex(/(^| )openid( |$)/, 'Include openid'),
  /** The claims that are trusted to link an account, once. An empty one is not used. */
  employeeIdClaim: textSchema(0, 200),
  emailClaim: textSchema(0, 200),
});
export type SsoSettings = z.output<typeof ssoSettingsSchema>;

/** Without `clientSecret` the stored one is kept, unless the issuer has changed. */
const ssoInputSchema = ssoSettingsSchema
  .extend({ clientSecret: z.string().min(1).max(2000).optional(), base: baseSchema })
  .refine((settings) => settings.employeeIdClaim || settings.emailClaim, {
    path: ['employeeIdClaim'],
    error: 'Name at least one claim to link accounts by',
  });

const ssoAnswerSchema = z.object({ settings: ssoSettingsSchema.nullable(), redirectUri: z.string() });
const { client } = authRoutes.login.body.shape;

export const ssoRoutes = defineRoutes({
  settings: {
    method: 'GET',
    path: '/admin/sso',
    summary: 'The single sign-on settings, without the secret',
    access: ADMINS_ONLY,
    response: ssoAnswerSchema,
  },
  save: {
    method: 'PUT',
    path: '/admin/sso',
    summary: 'Saves the single sign-on settings',
    access: ADMINS_ONLY,
    body: ssoInputSchema,
    response: ssoAnswerSchema,
  },
  test: {
    method: 'POST',
    path: '/admin/sso/test',
    summary: 'Tries single sign-on settings without saving them, and names what is wrong',
    access: ADMINS_ONLY,
    body: ssoInputSchema,
    response: connectionTestSchema,
  },
  offer: {
    method: 'GET',
    path: '/auth/sso',
    summary: "The provider's name, if single sign-on is on",
    access: 'public',
    response: z.object({ label: z.string().nullable() }),
  },
  start: {
    method: 'POST',
    path: '/auth/sso/start',
    summary: "Gives the provider's page to open, and an attempt that only the caller must keep",
    access: 'public',
    body: z.object({ client }),
    response: z.object({ url: z.string(), attempt: z.string() }),
  },
  callback: {
    method: 'GET',
    path: '/auth/sso/callback',
    summary: "Passes the provider's answer on to the web client or the phone app, as the fragment `sso=…`",
    access: 'public',
    query: z.object({ state: z.string().max(500).default('') }),
    status: 303,
  },
  logout: {
    method: 'POST',
    path: '/auth/sso/logout',
    summary: "OpenID Connect back-channel logout: ends the sign-ins that the provider's token names",
    access: 'public',
    form: true,
    body: z.object({ logout_token: z.string().max(16_000) }),
  },
  finish: {
    method: 'POST',
    path: '/auth/sso/finish',
    summary: "Trades an attempt and the provider's answer for a sign-in",
    access: 'public',
    body: z.object({ attempt: z.string().max(2000), answer: z.string().max(16_000), client }),
    response: authRoutes.login.response,
  },
});
