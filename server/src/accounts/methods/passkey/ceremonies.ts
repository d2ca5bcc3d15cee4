import {
  MINUTE,
  signInNameOf,
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreation,
  type PasskeyRequest,
} from '@muster/contract';
import { accessPerson, type UserRow } from '../../../directory';
import { ApiError, hashToken, randomToken, type Context, type Scope, type Tx } from '../../../platform';
import { organisationSetting } from '../../policy';
import { readToken, signToken } from '../../sessions/tokens';
import { passkeysOf } from './index';
import { allowedOrigins, requirePasskeyDomain } from './relyingParty';

const CHALLENGE_LIFETIME_MS = 15 * MINUTE;
const PROMPT_TIMEOUT_MS = 5 * MINUTE;
/** ES256, Ed25519 and RS256, as COSE numbers them. */
const ALGORITHMS = [-7, -8, -257];

/** Loaded on first use, since it is large and many servers never need it. */
const webauthn = () => import('@simplewebauthn/server');

const encode = (text: string) => Buffer.from(text).toString('base64url');

/** Signed rather than stored, because every visit to the sign-in page asks for one. `use` says what it is good for. */
const newChallenge = async (scope: Scope, use: string) =>
  encode(await signToken(scope, 'passkey', `${use} ${randomToken()}`, CHALLENGE_LIFETIME_MS));

const tookTooLong = () => new ApiError(400, 'passkeyStale', 'That took too long. Try the passkey again.');

function refuse(ctx: Context, error: unknown): never {
  if (error instanceof ApiError) throw error;
  ctx.log.warn({ cause: (error as Error).message }, 'refused a passkey');
  throw new ApiError(400, 'passkeyRefused', 'The passkey could not be checked. Try again, or use another way.');
}

/** What both ceremonies expect, and how to use up the challenge that was answered. */
function expectations(scope: Scope, use: string) {
  let subject = '';
  return {
    expected: {
      expectedRPID: requirePasskeyDomain(scope),
      expectedOrigin: allowedOrigins(scope),
      requireUserVerification: true,
      async expectedChallenge(challenge: string) {
        const claim = await readToken(scope, 'passkey', Buffer.from(challenge, 'base64url').toString());
        if (claim?.expired) throw tookTooLong();
        subject = claim?.subject ?? '';
        return subject.startsWith(`${use} `);
      },
    },
    async spendChallenge(tx: Tx) {
      const isFirstUse = await tx.db
        .insertInto('spentChallenges')
        .values({ hash: hashToken(subject), expiresAt: tx.now() + CHALLENGE_LIFETIME_MS })
        .onConflict((stored) => stored.column('hash').doNothing())
        .returning('hash')
        .executeTakeFirst();
      if (!isFirstUse) throw tookTooLong();
    },
  };
}

const asCredential = <Answer extends { id: string }>(answer: Answer) =>
  ({ ...answer, rawId: answer.id, type: 'public-key', clientExtensionResults: {} }) as const;

/** Every passkey is discoverable, so this names none and reveals nothing about any account. */
export const requestOptions = async (scope: Scope): Promise<PasskeyRequest> => ({
  rpId: requirePasskeyDomain(scope),
  challenge: await newChallenge(scope, 'use'),
  timeout: PROMPT_TIMEOUT_MS,
  userVerification: 'required',
});

export async function creationOptions(scope: Scope, user: UserRow): Promise<PasskeyCreation> {
  const domain = requirePasskeyDomain(scope);
  const existing = (await passkeysOf(scope, user.id)).filter((passkey) => passkey.domain === domain);
  return {
    challenge: await newChallenge(scope, `create:${user.id}`),
    rp: { id: domain, name: (await organisationSetting.read(scope)).name },
    user: { id: encode(user.id), name: signInNameOf(user) ?? user.name, displayName: user.name },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
    timeout: PROMPT_TIMEOUT_MS,
    attestation: 'none',
    excludeCredentials: existing.map(({ credentialId: id }) => ({ type: 'public-key', id })),
    authenticatorSelection: { residentKey: 'required', requireResidentKey: true, userVerification: 'required' },
  };
}

export type NewPasskey = Awaited<ReturnType<typeof verifyAttestation>>;

export async function verifyAttestation(ctx: Context, userId: string, attestation: PasskeyAttestation) {
  const { expected, spendChallenge } = expectations(ctx, `create:${userId}`);
  const { registrationInfo } = await (
    await webauthn()
  )
    .verifyRegistrationResponse({ ...expected, response: asCredential(attestation), supportedAlgorithmIDs: ALGORITHMS })
    .catch((error) => refuse(ctx, error));
  if (!registrationInfo) refuse(ctx, new Error('The attestation is not valid'));
  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  const columns = { credentialId, publicKey: Buffer.from(publicKey).toString('base64url'), counter };
  return { columns: { ...columns, domain: expected.expectedRPID }, spendChallenge };
}

const unknownPasskey = () =>
  new ApiError(400, 'passkeyUnknown', 'This passkey is not known here. It may have been removed. Sign in another way.');

export type UsedPasskey = (tx: Tx, ownerId?: string) => Promise<UserRow>;

/** Checks the signature. Returns a function that spends the challenge in a transaction and gives the passkey's owner. */
export async function verifyAssertion(ctx: Context, assertion: PasskeyAssertion): Promise<UsedPasskey> {
  const { expected, spendChallenge } = expectations(ctx, 'use');
  const stored = await ctx.db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', assertion.id)
    .executeTakeFirst();
  if (!stored) throw unknownPasskey();
  const credential = {
    id: stored.credentialId,
    publicKey: Buffer.from(stored.publicKey, 'base64url'),
    counter: stored.counter,
  };
  const { verified, authenticationInfo } = await (
    await webauthn()
  )
    .verifyAuthenticationResponse({ ...expected, response: asCredential(assertion), credential })
    .catch((error) => refuse(ctx, error));
  if (!verified) refuse(ctx, new Error('The signature is not valid'));

  return async (tx, ownerId = stored.userId) => {
    if (ownerId !== stored.userId)
      throw new ApiError(400, 'passkeyRefused', 'This passkey belongs to another account.');
    const owner = await accessPerson(tx, ownerId);
    await spendChallenge(tx);
    const isStillThere = await tx.db
      .updateTable('passkeys')
      .set({ counter: authenticationInfo.newCounter, lastUsedAt: tx.now() })
      .where('id', '=', stored.id)
      .returning('id')
      .executeTakeFirst();
    if (!isStillThere) throw unknownPasskey();
    return owner;
  };
}
