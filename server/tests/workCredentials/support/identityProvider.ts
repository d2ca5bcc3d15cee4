import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { importJWK, SignJWT } from 'jose';
import Provider from 'oidc-provider';

// Node 20 can deadlock when `export` is called on a key that it has just generated.
const AS_JWK = { publicKeyEncoding: { format: 'jwk' }, privateKeyEncoding: { format: 'jwk' } };
const newKey = (half) => ({ ...generateKeyPairSync('rsa', { modulusLength: 2048, ...AS_JWK })[half], kid: 'one' });
const signingKey = newKey('privateKey');

/** The library's own development pages load a font from the internet. */
const LOGIN_PAGE = `<!doctype html><html lang="en"><title>Northwind ID</title><form method="post">
<label>Account <input name="account"></label><button>Log in</button><button name="deny" value="1">Cancel</button></form>`;

/** A real oidc-provider on loopback that requires PKCE. `people` maps each subject to its claims, and may be edited. */
export async function startIdentityProvider(musterUrl, people, onFinished, options = {}) {
  const { omitsAuthTime = false, idTokenClaims } = options;
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const issuer = `http://127.0.0.1:${http.address().port}`;
  const [clientId, clientSecret] = ['muster', 'the client secret'];
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [`${musterUrl}/auth/sso/callback`],
        backchannel_logout_uri: `${musterUrl}/auth/sso/logout`,
        backchannel_logout_session_required: true,
      },
    ],
    jwks: { keys: [signingKey] },
    cookies: { keys: ['cookie key of the test provider'] },
    pkce: { required: () => true },
    claims: { email: ['email', 'email_verified'], profile: ['name', 'employee_id'] },
    features: { devInteractions: { enabled: false }, backchannelLogout: { enabled: true } },
    ttl: { Interaction: 600, Session: 600, Grant: 600, AccessToken: 600, IdToken: 600 },
    conformIdTokenClaims: !idTokenClaims,
    findAccount: (_, sub) => ({
      accountId: sub,
      claims: (use) => ({ sub, ...(use === 'id_token' && idTokenClaims ? idTokenClaims : people[sub]) }),
    }),
    renderError: (context, answer) => void (context.body = answer),
  });

  async function interact(request, response) {
    if (request.method === 'GET') return response.setHeader('content-type', 'text/html').end(LOGIN_PAGE);
    const form = new URLSearchParams(await text(request));
    if (form.has('deny')) return provider.interactionFinished(request, response, { error: 'access_denied' });
    const accountId = form.get('account');
    const grant = new provider.Grant({ accountId, clientId });
    grant.addOIDCScope('openid email profile');
    const consent = { grantId: await grant.save() };
    await provider.interactionFinished(request, response, { login: { accountId }, consent });
  }
  const sids = [];
  provider.on('authorization_code.saved', ({ sid }) => sids.push(sid));
  const serve = provider.callback();
  let otherKeys;
  http.on('request', (request, response) => {
    // Like Google, which ignores `max_age`.
    if (omitsAuthTime) request.url = request.url.replace(/&max_age=\d+/, '');
    if (otherKeys && request.url === '/jwks')
      return response.setHeader('content-type', 'application/json').end(otherKeys);
    return (request.url.startsWith('/interaction/') ? interact : serve)(request, response);
  });

  function stop() {
    http.close();
    http.closeAllConnections();
  }
  onFinished(stop);
  return {
    stop,
    /** A token with the provider's own signature. */
    sign: async (claims) =>
      new SignJWT({ iss: issuer, aud: clientId, jti: crypto.randomUUID(), ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: signingKey.kid, typ: 'logout+jwt' })
        .setIssuedAt(claims.iat)
        .sign(await importJWK(signingKey, 'RS256')),
    /** The provider's name for each session that it has opened for Muster. */
    sids,
    publishAnotherKey: () => void (otherKeys = JSON.stringify({ keys: [newKey('publicKey')] })),
    settings: {
      enabled: true,
      label: 'Northwind ID',
      issuer,
      clientId,
      clientSecret,
      secretIn: 'body',
      scopes: 'openid email profile',
      employeeIdClaim: 'employee_id',
      emailClaim: '',
    },
  };
}

/** Does what a browser would, from the provider's page up to the address at which Muster's client gets the answer. */
export async function visitProvider(url, form) {
  const cookies = new Map();
  while (!url.includes('#sso=')) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(url.includes('/interaction/') && { method: 'POST', body: new URLSearchParams(form) }),
    });
    for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    if (!response.headers.has('location')) throw new Error(await response.text());
    url = new URL(response.headers.get('location'), url).href;
  }
  return url;
}
