import * as z from 'zod';
import { emailSchema, MINUTE, textSchema } from '../common';
import { profileFields, usernameSchema, userSchema } from '../directory';
import { defineRoutes } from '../route';

export const MIN_PASSWORD_LENGTH = 15;
export const MAX_PASSWORD_LENGTH = 128;
export const SHARED_COMPUTER_IDLE_MS = 15 * MINUTE;
export const RESET_LINK_MINUTES = 30;

/**
 * Optional on `/auth/…`, as a query string: `key` is a random secret that the device keeps, `name` is what the Security
 * screen shows, `zone` is its time zone, `shared=1` marks a shared computer, `tab` is a random name for the page there,
 * and `site` is a site device's token.
 */
export const DEVICE_HEADER = 'muster-device';

/** In code points after normalising, so that an emoji or an accented letter counts once. */
export const passwordLength = (password: string) => [...password.normalize('NFKC')].length;

export const SAME_PASSWORD = 'Choose a password other than your current one.';

export const typedPasswordSchema = z.string().min(1, 'Required').max(1024);
export const newPasswordSchema = z
  .string()
  .max(1024, { error: `Use at most ${MAX_PASSWORD_LENGTH} characters`, abort: true })
  .refine((it) => passwordLength(it) >= MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .refine((it) => passwordLength(it) <= MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
/** From an authenticator app, or a recovery code. */
export const oneTimeCodeSchema = textSchema(1, 64);
export const tokenSchema = z.string().max(500);

/** With `web`, the refresh token travels in an HttpOnly cookie and never reaches scripts. */
export const clientSchema = z.enum(['web', 'phone']).optional();

/** `username` takes an address too. */
const signInNameFields = { email: emailSchema.optional(), username: usernameSchema.optional() };
export const signInNameIn = ({ email, username }: { email?: string; username?: string }) => email ?? username ?? '';
const NO_NAME = { path: ['email'], error: 'Give an e-mail address or a username' };

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: userSchema,
  /** Given once, when this sign-in enrolled a second factor. */
  recoveryCodes: z.array(z.string()).optional(),
  /** On a site device. The device seals unsent work with `sealKey` when the person leaves, and then erases the key. */
  siteSignIn: z.object({ id: z.string(), sealKey: z.string(), withPin: z.boolean() }).optional(),
});
export type SignedIn = z.output<typeof signedInSchema>;

export const enrolmentSchema = z.object({ ticket: z.string(), secret: z.string(), uri: z.string() });
export type Enrolment = z.output<typeof enrolmentSchema>;

/** Which second factors someone can give now. A recovery code always works. */
export const acceptedFactorsSchema = z.object({ app: z.boolean(), passkey: z.boolean() });
export type AcceptedFactors = z.output<typeof acceptedFactorsSchema>;

export const signInAnswerSchema = z.union([
  signedInSchema,
  z.object({ step: z.enum(['newPassword', 'passkey']), ticket: z.string() }),
  z.object({ step: z.literal('code'), ticket: z.string(), accepts: acceptedFactorsSchema }),
  enrolmentSchema.extend({ step: z.literal('enrol') }),
]);
export type SignInAnswer = z.output<typeof signInAnswerSchema>;

declare module '../events' {
  interface ServerEvents {
    /** The last event on a socket whose sign-in has ended. */
    'session:end': { code: 'disabled' | 'signedOut' | 'sessionExpired' };
  }
}

export const authRoutes = defineRoutes({
  organisation: {
    method: 'GET',
    path: '/organisation',
    summary: 'What the sign-in screens show',
    access: 'public',
    response: z.object({
      name: z.string(),
      needsSetup: z.boolean(),
      canMail: z.boolean(),
      /** The help text about a forgotten work password. */
      passwordHelp: z.string().nullable(),
      /** The web address and the phone apps at which passkeys work. Null if the public URL cannot carry them. */
      passkeys: z.object({ origin: z.string(), ios: z.boolean(), android: z.boolean() }).nullable(),
    }),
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
    body: z
      .object({ ...signInNameFields, password: typedPasswordSchema, client: clientSchema })
      .refine(signInNameIn, NO_NAME),
    response: signInAnswerSchema,
  },
  continue: {
    method: 'POST',
    path: '/auth/continue',
    summary: 'Completes a step of signing in, with a new password or a code',
    access: 'public',
    body: z.object({
      ticket: tokenSchema,
      newPassword: newPasswordSchema.optional(),
      code: oneTimeCodeSchema.optional(),
      client: clientSchema,
    }),
    response: signInAnswerSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trades a refresh token for new tokens. Repeating a random `attempt` recovers a lost answer at any time',
    access: 'public',
    body: z.object({ refreshToken: tokenSchema.optional(), attempt: z.string().min(16).max(100).optional() }),
    response: signedInSchema,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Ends the sign-in that the refresh token belongs to',
    access: 'public',
    body: z.object({ refreshToken: tokenSchema.optional() }),
  },
  closeTab: {
    method: 'POST',
    path: '/auth/close-tab',
    summary: "Reports that a shared computer's tab is closing. The sign-in ends soon after its last tab does",
    access: 'public',
    body: z.object({ tab: z.string().max(64) }),
  },
  forgot: {
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Mails a reset link, or asks whoever can help. The answer is the same whether or not the account exists',
    access: 'public',
    body: z.object(signInNameFields).refine(signInNameIn, NO_NAME),
    status: 202,
    /** Set when this was asked too often, so that nothing was sent. */
    response: z.object({ retryInMinutes: z.number().nullable() }),
  },
  link: {
    method: 'POST',
    path: '/auth/link',
    summary: 'Says whose a mailed link is, without using it up',
    access: 'public',
    body: z.object({ token: tokenSchema }),
    response: z.object({ email: z.string(), name: z.string(), isInvitation: z.boolean() }),
  },
  reset: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Sets a password with a mailed link, and ends all sign-ins',
    access: 'public',
    body: z.object({ token: tokenSchema, newPassword: newPasswordSchema }),
  },
  ratePassword: {
    method: 'POST',
    path: '/auth/password-check',
    summary: 'Says why a password would be refused, while it is being typed',
    access: 'public',
    body: z.object({
      password: newPasswordSchema,
      name: textSchema(0, 254).default(''),
      email: textSchema(0, 254).default(''),
      organisation: textSchema(0, 254).optional(),
      /** The ticket or the mailed link's token that will save it, which says whose it is. */
      ticket: tokenSchema.optional(),
      token: tokenSchema.optional(),
    }),
    response: z.object({ problem: z.string().nullable() }),
  },
  me: { method: 'GET', path: '/me', summary: 'The signed-in person', response: userSchema },
});
