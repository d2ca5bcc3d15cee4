import * as z from 'zod';
import { clientSchema, newPinSchema, signedInSchema, tokenSchema } from '../accounts';
import { typedPasswordSchema, typedPinSchema } from '../accounts';
import { baseSchema, idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema } from '../common';
import { usernameSchema } from '../directory';
import { defineRoutes } from '../route';

export const ENROLMENT_CODE_MINUTES = 15;
export const MAX_DEVICES_PER_SITE = 200;

const nameSchema = textSchema(1, 60);
const deviceParams = idParams.extend({ deviceId: idSchema });

const siteDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Null until its code has been entered. */
  enrolledAt: instantSchema.nullable(),
  codeExpiresAt: instantSchema.nullable(),
  lastUsedAt: instantSchema.nullable(),
  /** When it was last slowed for wrong PINs across many people. */
  reportedAt: instantSchema.nullable(),
});
export type SiteDevice = z.output<typeof siteDeviceSchema>;

export const siteDeviceRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/sites/:id/devices',
    summary: "A site's devices, for its leads and directory admins",
    params: idParams,
    query: pageQuery,
    response: pageOf(siteDeviceSchema).extend({ siteName: z.string() }),
  },
  create: {
    method: 'POST',
    path: '/sites/:id/devices',
    summary: 'Makes a single-use code with which a device enrols. Repeating the id replaces an unused code',
    params: idParams,
    body: z.object({ id: idSchema.optional(), name: nameSchema }),
    response: z.object({ id: idSchema, code: z.string() }),
  },
  rename: {
    method: 'PATCH',
    path: '/sites/:id/devices/:deviceId',
    summary: 'Renames a device',
    params: deviceParams,
    body: z.object({ name: nameSchema, base: baseSchema }),
    response: siteDeviceSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/sites/:id/devices/:deviceId',
    summary: 'Removes a device, and ends its sign-ins',
    params: deviceParams,
  },
});

const enrolledDeviceSchema = z.object({ name: z.string(), siteName: z.string(), idleMinutes: z.number() });
export type EnrolledDevice = z.output<typeof enrolledDeviceSchema>;

const claimSchema = z.object({
  deviceToken: tokenSchema,
  username: usernameSchema.optional(),
  badge: textSchema(1, 100).optional(),
});
/** Who someone says that they are. */
export type PinClaim = Omit<z.output<typeof claimSchema>, 'deviceToken'>;
const namesOnePerson = ({ username, badge }: PinClaim) => !username !== !badge;
const NOBODY_NAMED = { path: ['username'], error: 'Give a username or a badge' };

const fromDevice = { method: 'POST', access: 'public' } as const;

export const siteSignInRoutes = defineRoutes({
  enrol: {
    ...fromDevice,
    path: '/auth/site-device',
    summary: "Trades an enrolment code for the device's token, once",
    body: z.object({ code: textSchema(1, 64) }),
    response: enrolledDeviceSchema.extend({ deviceToken: z.string() }),
  },
  describe: {
    ...fromDevice,
    path: '/auth/site-device/status',
    summary: 'What a site device shows and how long it may idle, or 401 `deviceRemoved`',
    body: z.object({ deviceToken: tokenSchema }),
    response: enrolledDeviceSchema,
  },
  prompt: {
    ...fromDevice,
    path: '/auth/pin/prompt',
    summary: 'How many digits to ask for. An unknown username gets a made-up answer',
    body: claimSchema.refine(namesOnePerson, NOBODY_NAMED),
    response: z.object({ digits: z.number() }),
  },
  signIn: {
    ...fromDevice,
    path: '/auth/pin',
    summary: "Signs in a person of the device's site, with no role, and ends the device's earlier sign-ins",
    body: claimSchema.extend({ pin: typedPinSchema, client: clientSchema }).refine(namesOnePerson, NOBODY_NAMED),
    response: signedInSchema,
  },
  firstPin: {
    ...fromDevice,
    path: '/auth/pin/first',
    summary: "Spends a slip's temporary password on a PIN, and signs in with it",
    body: z.object({
      deviceToken: tokenSchema,
      username: usernameSchema,
      password: typedPasswordSchema,
      pin: newPinSchema,
      client: clientSchema,
    }),
    response: signedInSchema,
  },
});
