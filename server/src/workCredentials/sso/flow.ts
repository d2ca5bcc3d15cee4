import { MINUTE, SECOND, SSO_APP_LINK, type SsoSettings } from '@muster/contract';
import * as oidc from 'openid-client';
import type { Proof } from '../../accounts';
import {
  ApiError,
  appLink,
  conflict,
  hashToken,
  notSignedIn,
  randomToken,
  type Context,
  type Scope,
} from '../../platform';
import { discover, explainProviderFault, redirectUri, ssoSetting } from './provider';

const ATTEMPT_LIFETIME_MS = 15 * MINUTE;
/** A new sign-in counts as recent proof of who is there, so an older one at the provider will not do. */
const MAX_PROVIDER_SIGN_IN_AGE_MS = 5 * MINUTE;
const CLOCK_TOLERANCE_MS = MINUTE;
const PHONE_STATE = 'phone.';

/**
 * One sign-in in progress. It is sealed and kept by the browser tab or app that started it, so any server process can
 * finish it, and the provider's answer is useless anywhere else.
 */
interface Attempt {
  issuer: string;
  expiresAt: number;
  checks: Required<Pick<oidc.AuthorizationCodeGrantChecks, 'pkceCodeVerifier' | 'expectedNonce'>> & {
    expectedState: string;
  };
}

export interface Identity {
  settings: SsoSettings;
  issuer: string;
  subject: string;
  proof: Proof;
  /** Includes those of the userinfo endpoint, which costs a request and matters only for the first link. */
  claims(): Promise<Record<string, unknown>>;
}

const startAgain = () => notSignedIn('This sign-in took too long or was started elsewhere. Try again.', 'ssoStale');

/** A provider's session ids are unique only among its own. */
export const providerSessionKey = (issuer: string, sid: string) => hashToken(JSON.stringify([issuer, sid]));

export async function requireEnabled(scope: Scope) {
  const connection = await ssoSetting.whenEnabled(scope);
  if (!connection) throw conflict('Single sign-on is not turned on.', 'ssoOff');
  return connection;
}

/** The cause goes to the log, since the person signing in can do nothing about it. */
export const refuseFor = (ctx: Context, settings: SsoSettings) => (error: unknown) => {
  ctx.log.warn({ cause: explainProviderFault(error, settings) }, 'single sign-on failed');
  if (error instanceof oidc.AuthorizationResponseError) {
    throw notSignedIn(`${settings.label} did not sign you in. Try again, or ask your helpdesk.`, 'ssoDenied');
  }
  if (error instanceof oidc.ResponseBodyError && error.error === 'invalid_grant') throw startAgain();
  throw new ApiError(503, 'ssoDown', `Signing in with ${settings.label} is not working now. Try again later.`);
};

export async function startAttempt(ctx: Context, isWeb: boolean) {
  const connection = await requireEnabled(ctx);
  const { settings } = connection;
  const provider = await discover(connection).catch(refuseFor(ctx, settings));
  const checks = {
    pkceCodeVerifier: randomToken(),
    expectedNonce: randomToken(),
    expectedState: `${isWeb ? '' : PHONE_STATE}${randomToken()}`,
  };
  const url = oidc.buildAuthorizationUrl(provider, {
    redirect_uri: redirectUri(ctx),
    scope: settings.scopes,
    state: checks.expectedState,
    nonce: checks.expectedNonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(checks.pkceCodeVerifier),
    code_challenge_method: 'S256',
    max_age: String(MAX_PROVIDER_SIGN_IN_AGE_MS / SECOND),
  });
  const attempt: Attempt = { issuer: settings.issuer, expiresAt: ctx.now() + ATTEMPT_LIFETIME_MS, checks };
  return { url: url.href, attempt: ctx.secrets.seal(JSON.stringify(attempt)) };
}

/** One redirect URI serves both clients. A fragment keeps the code out of further logs. */
export const returnAddress = (scope: Scope, state: string, answer: string) =>
  `${state.startsWith(PHONE_STATE) ? SSO_APP_LINK : appLink(scope, '/sign-in')}#${new URLSearchParams({ sso: answer })}`;

function openAttempt({ secrets }: Scope, sealed: string): Partial<Attempt> {
  try {
    return JSON.parse(secrets.unseal(sealed));
  } catch {
    return {};
  }
}

export async function verifyAnswer(ctx: Context, sealedAttempt: string, answer: string): Promise<Identity> {
  const connection = await requireEnabled(ctx);
  const { settings } = connection;
  const { issuer, expiresAt = 0, checks } = openAttempt(ctx, sealedAttempt);
  const answered = Object.assign(new URL(redirectUri(ctx)), { search: answer });
  const isOwn = issuer === settings.issuer && answered.searchParams.get('state') === checks?.expectedState;
  if (!isOwn || expiresAt <= ctx.now()) throw startAgain();

  const refuse = refuseFor(ctx, settings);
  const provider = await discover(connection).catch(refuse);
  const tokens = await oidc.authorizationCodeGrant(provider, answered, checks).catch(refuse);
  // With a nonce to expect, the grant fails unless there is a valid ID token.
  const idToken = tokens.claims()!;
  const earliest = expiresAt - ATTEMPT_LIFETIME_MS - MAX_PROVIDER_SIGN_IN_AGE_MS - CLOCK_TOLERANCE_MS;
  if ((idToken.auth_time ?? Infinity) * SECOND < earliest) {
    throw notSignedIn(`Sign out of ${settings.label}, then try again.`, 'ssoNotRecent');
  }
  return {
    settings,
    issuer: idToken.iss,
    subject: idToken.sub,
    proof: {
      method: 'oidc',
      isFresh: idToken.auth_time !== undefined,
      providerSession: typeof idToken.sid === 'string' ? providerSessionKey(idToken.iss, idToken.sid) : undefined,
    },
    async claims() {
      // An address links someone only if their name fits, so the name is wanted with it.
      const wanted = [settings.employeeIdClaim, settings.emailClaim, settings.emailClaim && 'name'];
      const isComplete = wanted.every((claim) => !claim || claim in idToken);
      if (isComplete || !provider.serverMetadata().userinfo_endpoint) return idToken;
      return { ...(await oidc.fetchUserInfo(provider, tokens.access_token, idToken.sub).catch(refuse)), ...idToken };
    },
  };
}
