import * as z from 'zod';
import { baseSchema, idParams, idSchema, instantSchema, textSchema } from '../common';
import { defineRoutes } from '../route';
import { clientSchema, signInAnswerSchema, tokenSchema } from './signIn';
import {
  passkeyAssertionSchema,
  passkeyAttestationSchema,
  passkeyCreationSchema,
  passkeyRequestSchema,
} from './webauthn';

export const MAX_PASSKEYS = 20;

const passkeyName = textSchema(1, 60);

const passkeySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
  /** The server's earlier domain, if it was made for that and so no longer works. */
  formerDomain: z.string().nullable(),
});
export type Passkey = z.output<typeof passkeySchema>;

export const passkeyRoutes = defineRoutes({
  challenge: {
    method: 'POST',
    path: '/auth/passkey/options',
    summary: 'WebAuthn options with which to use a passkey, for signing in or confirming',
    access: 'public',
    response: passkeyRequestSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/passkey',
    summary: 'Signs in with a passkey alone, or with the `ticket` of a `code` step as the second factor',
    access: 'public',
    body: z.object({ passkey: passkeyAssertionSchema, ticket: tokenSchema.optional(), client: clientSchema }),
    response: signInAnswerSchema,
  },
  enrolmentOptions: {
    method: 'POST',
    path: '/auth/passkey/enrolment/options',
    summary: 'WebAuthn options with which to make a passkey in an `enrol` or `passkey` step',
    access: 'public',
    body: z.object({ ticket: tokenSchema }),
    response: passkeyCreationSchema,
  },
  enrol: {
    method: 'POST',
    path: '/auth/passkey/enrolment',
    summary: 'Completes that step with the new passkey',
    access: 'public',
    body: z.object({ ticket: tokenSchema, passkey: passkeyAttestationSchema, client: clientSchema }),
    response: signInAnswerSchema,
  },
  list: {
    method: 'GET',
    path: '/me/passkeys',
    summary: "The signed-in person's passkeys",
    response: z.object({ items: z.array(passkeySchema) }),
  },
  creationOptions: {
    method: 'POST',
    path: '/me/passkeys/options',
    summary: 'WebAuthn options with which to make a passkey',
    response: passkeyCreationSchema,
  },
  add: {
    method: 'POST',
    path: '/me/passkeys',
    summary: 'Adds a passkey. A first second factor comes with recovery codes',
    body: z.object({ name: passkeyName, passkey: passkeyAttestationSchema }),
    response: passkeySchema.extend({ recoveryCodes: z.array(z.string()).optional() }),
  },
  rename: {
    method: 'PATCH',
    path: '/me/passkeys/:id',
    summary: 'Renames a passkey',
    params: idParams,
    body: z.object({ name: passkeyName, base: baseSchema }),
    response: passkeySchema,
  },
  remove: {
    method: 'DELETE',
    path: '/me/passkeys/:id',
    summary: 'Removes a passkey, unless the policy needs it',
    params: idParams,
  },
});

/** What iOS and Android fetch before they let the phone app use this server's passkeys and open its links. */
export const appAssociationRoutes = defineRoutes({
  apple: {
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: 'Names the iOS app, from MUSTER_IOS_APP_ID',
    access: 'public',
    response: z.record(z.string(), z.unknown()),
  },
  android: {
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: 'Names the Android app, from MUSTER_ANDROID_PACKAGE and MUSTER_ANDROID_FINGERPRINTS',
    access: 'public',
    response: z.array(z.unknown()),
  },
});
