import * as z from 'zod';
import { enrolmentSchema, newPasswordSchema, oneTimeCodeSchema, tokenSchema } from './signIn';
import { acceptedFactorsSchema, typedPasswordSchema } from './signIn';
import { passkeyAssertionSchema } from './webauthn';
import { idParams, idSchema, instantSchema } from '../common';
import { defineRoutes } from '../route';

export const signInMethodSchema = z.enum(['password', 'ldap', 'oidc']);

const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  signedInAt: instantSchema,
  lastUsedAt: instantSchema,
  isCurrent: z.boolean(),
});
export type SignedInDevice = z.output<typeof deviceSchema>;
export const deviceListSchema = z.object({ items: z.array(deviceSchema) });

/** One of these is needed from someone who has a second factor. */
const secondFactorFields = { code: oneTimeCodeSchema.optional(), passkey: passkeyAssertionSchema.optional() };
const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

export const securityRoutes = defineRoutes({
  summary: {
    method: 'GET',
    path: '/me/security',
    summary: 'How the signed-in person signs in',
    response: z.object({
      signInMethod: signInMethodSchema,
      expiresAt: instantSchema.nullable(),
      secondFactor: z.object({
        isOn: z.boolean(),
        isRequired: z.boolean(),
        hasApp: z.boolean(),
        accepts: acceptedFactorsSchema,
        recoveryCodesLeft: z.number(),
      }),
    }),
  },
  confirm: {
    method: 'POST',
    path: '/me/confirm',
    summary:
      'Proves identity again after a 403 `confirmPassword`, with a passkey or the password, and retires the access token',
    body: z.object({ password: typedPasswordSchema.optional(), ...secondFactorFields }),
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Changes the password and ends all other sign-ins',
    body: z.object({
      /** The same for each try, so that one whose answer was lost is recognised. */
      attempt: idSchema.optional(),
      currentPassword: typedPasswordSchema,
      newPassword: newPasswordSchema,
      ...secondFactorFields,
    }),
  },
  beginEnrolment: {
    method: 'POST',
    path: '/me/second-factor/enrolment',
    summary: 'Makes a secret for an authenticator app',
    response: enrolmentSchema,
  },
  enrol: {
    method: 'POST',
    path: '/me/second-factor',
    summary: "Turns the second factor on, or moves it to another app, with that app's first code",
    body: z.object({ ticket: tokenSchema, code: oneTimeCodeSchema }),
    response: recoveryCodesSchema,
  },
  turnOffSecondFactor: {
    method: 'DELETE',
    path: '/me/second-factor',
    summary: 'Removes the authenticator app, unless the policy needs it',
  },
  renewRecoveryCodes: {
    method: 'POST',
    path: '/me/second-factor/recovery-codes',
    summary: 'Replaces all recovery codes',
    response: recoveryCodesSchema,
  },
  devices: { method: 'GET', path: '/me/sessions', summary: 'Live sign-ins, by last use', response: deviceListSchema },
  signOutDevice: { method: 'DELETE', path: '/me/sessions/:id', summary: 'Ends one sign-in', params: idParams },
  signOutOthers: { method: 'DELETE', path: '/me/sessions', summary: 'Ends every sign-in but this one' },
});
