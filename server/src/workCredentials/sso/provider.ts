import { SECOND, ssoRoutes, type ConnectionTest, type SsoSettings } from '@muster/contract';
import { createRemoteJWKSet } from 'jose';
import * as oidc from 'openid-client';
import { randomToken, type Scope } from '../../platform';
import { connectionSetting, type Connection } from '../connectionSetting';
import { explainNetworkFault } from '../networkFaults';

const TIMEOUT_MS = 6 * SECOND;

export const ssoSetting = connectionSetting<SsoSettings>(
  { name: 'oidc', label: 'single sign-on' },
  'clientSecret',
  ({ issuer }) => issuer,
);

export const oidcMethod = ssoSetting.method;

export const redirectUri = ({ config }: Scope) => `${config.publicUrl}${ssoRoutes.callback.path}`;

const ENTRA_PATH = /^\/[\da-f-]{36}\/v2\.0\/\.well-known\/openid-configuration$/i;

/** Entra lists an application's own signing key only when the discovery request names the application. */
const namingApplication =
  (clientId: string): oidc.CustomFetch =>
  (address, options) => {
    const url = new URL(address);
    if (ENTRA_PATH.test(url.pathname)) url.searchParams.set('appid', clientId);
    return fetch(url, options as RequestInit);
  };

export const signingKeysOf = (provider: oidc.Configuration) =>
  createRemoteJWKSet(new URL(provider.serverMetadata().jwks_uri ?? ''), { timeoutDuration: TIMEOUT_MS });

export function discover({ settings, secret }: Connection<SsoSettings>) {
  const issuer = new URL(settings.issuer);
  const authenticate = settings.secretIn === 'header' ? oidc.ClientSecretBasic : oidc.ClientSecretPost;
  return oidc.discovery(issuer, settings.clientId, undefined, authenticate(secret), {
    timeout: TIMEOUT_MS / SECOND,
    [oidc.customFetch]: namingApplication(settings.clientId),
    // The settings allow http on loopback only.
    execute: [oidc.enableNonRepudiationChecks, ...(issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [])],
  });
}

const refusesClient = (error: unknown) =>
  error instanceof oidc.WWWAuthenticateChallengeError ||
  (error instanceof oidc.ResponseBodyError && ['invalid_client', 'unauthorized_client'].includes(error.error));

/** In an admin's words. */
export function explainProviderFault(error: unknown, { issuer }: SsoSettings): string {
  if (refusesClient(error)) return 'The provider refused the client ID or its secret.';
  if (error instanceof oidc.ResponseBodyError || error instanceof oidc.AuthorizationResponseError) {
    return `The provider answered: ${error.error_description ?? error.error}`;
  }
  if (error instanceof oidc.ClientError && error.code !== 'OAUTH_TIMEOUT') {
    return `${issuer} did not answer as this OpenID Connect issuer (${error.message}). Check its exact spelling.`;
  }
  return explainNetworkFault(error, new URL(issuer).host);
}

export async function testProvider(scope: Scope, connection: Connection<SsoSettings>): Promise<ConnectionTest> {
  const passed: string[] = [];
  try {
    const provider = await discover(connection);
    passed.push('The provider was found.');
    const keys = signingKeysOf(provider);
    await keys.reload();
    if (!keys.jwks()?.keys.length) return { passed, failure: 'The provider publishes no signing keys.' };
    passed.push('Its signing keys were read.');
    // A provider checks the client before the code, so a made-up code shows whether the secret is right.
    const madeUp = { code: randomToken(), code_verifier: randomToken(), redirect_uri: redirectUri(scope) };
    await oidc.genericGrantRequest(provider, 'authorization_code', madeUp).catch((error: unknown) => {
      if (!(error instanceof oidc.ResponseBodyError && error.error === 'invalid_grant')) throw error;
    });
    passed.push('The provider did not object to the client ID or its secret.');
    return { passed, failure: null };
  } catch (error) {
    return { passed, failure: explainProviderFault(error, connection.settings) };
  }
}
