import * as z from 'zod';

const base64url = (max: number) =>
  z
    .string()
    .max(max)
    .regex(/^[\w-]+$/);

// These keep only what is checked. Phones send null for the optional parts of WebAuthn's JSON forms.
export const passkeyAssertionSchema = z.object({
  id: base64url(1400),
  response: z.object({
    clientDataJSON: base64url(4000),
    authenticatorData: base64url(4000),
    signature: base64url(4000),
  }),
});
export type PasskeyAssertion = z.output<typeof passkeyAssertionSchema>;

export const passkeyAttestationSchema = z.object({
  id: base64url(1400),
  response: z.object({ clientDataJSON: base64url(4000), attestationObject: base64url(20_000) }),
});
export type PasskeyAttestation = z.output<typeof passkeyAttestationSchema>;

const publicKey = z.literal('public-key');
const required = z.literal('required');

export const passkeyRequestSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  timeout: z.number(),
  userVerification: required,
});
export type PasskeyRequest = z.output<typeof passkeyRequestSchema>;

export const passkeyCreationSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.number() })),
  timeout: z.number(),
  attestation: z.literal('none'),
  excludeCredentials: z.array(z.object({ type: publicKey, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.boolean(),
    userVerification: required,
  }),
});
export type PasskeyCreation = z.output<typeof passkeyCreationSchema>;
