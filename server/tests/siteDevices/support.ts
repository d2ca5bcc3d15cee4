import { randomBytes, randomUUID } from 'node:crypto';
import { accountAdminRoutes, leftWorkRoutes, pinRoutes, SITE_DEVICE_HEADER } from '@muster/contract';
import { siteDeviceRoutes, siteSignInRoutes } from '@muster/contract';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { withSites } from '../sites/support';

export const PIN = '480731';
export const WRONG_PIN = '480732';

/** Enrols a device, and gives what that device can do. */
export async function enrolledDevice(server, by, site, name = 'Bay tablet') {
  const { id, code } = await by.call(siteDeviceRoutes.create, { params: { id: site.id }, body: { name } });
  const { deviceToken } = await server.anonymous.call(siteSignInRoutes.enrol, { body: { code } });
  const post = (route, body) => server.anonymous.attempt(route, { body: { deviceToken, ...body } });
  const tryPin = (claim, pin = PIN) => post(siteSignInRoutes.signIn, { ...claim, pin });
  const headers = { [SITE_DEVICE_HEADER]: deviceToken };

  async function signIn({ username }, pin = PIN) {
    const { status, body } = await tryPin({ username }, pin);
    if (status !== 200) throw new Error(body.message);
    return { ...body, ...server.withToken(body.accessToken) };
  }

  function seal({ sealKey }, partId, bytes) {
    const nonce = randomBytes(12);
    const cipher = chacha20poly1305(Buffer.from(sealKey, 'hex'), nonce, Buffer.from(partId));
    return Buffer.concat([nonce, cipher.encrypt(bytes)]);
  }

  /** Seals an item as the app does, and hands it in. */
  function handIn(siteSignIn, item, partId = randomUUID()) {
    const whole = { stored: { key: `outbox:${partId}`, value: {} }, ...item };
    const file = { name: partId, content: seal(siteSignIn, partId, Buffer.from(JSON.stringify(whole))) };
    const [params, query] = [{ id: siteSignIn.id, partId }, { sentAt: new Date(server.now()).toISOString() }];
    return server.anonymous.attempt(leftWorkRoutes.sendItem, { params, query, file, headers });
  }

  async function handInFile(siteSignIn, content, partId = randomUUID()) {
    const name = seal(siteSignIn, `${partId}/name`, Buffer.from('Shelf 4.jpg')).toString('hex');
    const file = { name, content: seal(siteSignIn, partId, Buffer.from(content)) };
    await server.anonymous.call(leftWorkRoutes.sendFile, { params: { id: siteSignIn.id, partId }, file, headers });
    return partId;
  }

  const end = ({ id }, isEmpty = false, hasLostParts = false) =>
    server.anonymous.attempt(leftWorkRoutes.end, { params: { id }, body: { isEmpty, hasLostParts }, headers });

  return {
    id,
    params: { id: site.id, deviceId: id },
    deviceToken,
    post,
    tryPin,
    signIn,
    seal,
    handIn,
    handInFile,
    end,
  };
}

/** Two sites, a tablet at Leeds, and Omar, who works there with a PIN and no address. */
export async function withTablet() {
  const setting = await withSites();
  const { server, maya, leeds, staff } = setting;
  let lastNumber = 104416;
  async function worker(name, site = leeds, fields = {}) {
    const username = String(++lastNumber);
    const person = await staff(name, site, { email: null, username, ...fields });
    await person.call(pinRoutes.set, { body: { pin: PIN } });
    return { ...person, username };
  }
  return {
    ...setting,
    worker,
    omar: await worker('Omar Haddad'),
    tablet: await enrolledDevice(server, maya, leeds),
    setPolicy: (body) => maya.call(accountAdminRoutes.setPolicy, { body }),
    badgeFor: async ({ id }) => (await maya.call(pinRoutes.issueBadges, { body: { userIds: [id] } })).items[0].badge,
    stateOf: async ({ id }) => (await maya.call(accountAdminRoutes.get, { params: { id } })).credentialState,
  };
}
