import { authRoutes, DEVICE_HEADER, MINUTE, notificationRoutes, securityRoutes } from '@muster/contract';
import { TOTP } from 'otpauth';
import { apiClient } from '../support/apiClient';
import { mailbox } from '../support/mailbox';
import { PASSWORD, testServer } from '../support/testServer';

export const NEW_PASSWORD = 'harbour velvet acorn thunder';

export const onDevice = (name, more = {}) => ({
  [DEVICE_HEADER]: new URLSearchParams({ key: name.padEnd(32, '-'), name, ...more }).toString(),
});

export const login = (server, email, password = PASSWORD, headers = {}) =>
  server.anonymous.attempt(authRoutes.login, { body: { email, password }, headers });
export const proceed = (server, { ticket }, proof) =>
  server.anonymous.attempt(authRoutes.continue, { body: { ticket, ...proof } });
export const refresh = (server, refreshToken, more = {}, headers = {}) =>
  server.anonymous.attempt(authRoutes.refresh, { body: { refreshToken, ...more }, headers });
export const statusOf = async (server, { accessToken }) =>
  (await server.withToken(accessToken).attempt(authRoutes.me)).status;

/** Moves the clock to the start of the next period, so that the code is unused and has its whole 30 seconds ahead. */
export async function codeFor(server, secret) {
  await server.advance(30_000 - (server.now() % 30_000));
  return new TOTP({ secret }).generate({ timestamp: server.now() });
}

export const tokenIn = ({ text }) => /#token=(\S+)/.exec(text)[1];

export async function serverWithMail(start = testServer) {
  const box = await mailbox();
  const server = await start({ env: box.env });
  /** All that has reached an address, once queued mail has gone. */
  const mailTo = async (email) => (await server.advance(), box.messages.filter(({ to }) => to === email));
  return { server, box, mailTo };
}

export const titlesFor = async (person) => (await person.call(notificationRoutes.list)).items.map(({ title }) => title);

/** A client whose sign-in is too old to change anything sensitive, and a way to renew its token. */
export async function staleSignIn(server, signedIn) {
  await server.advance(16 * MINUTE);
  let tokens = signedIn;
  const renew = async () => (tokens = (await refresh(server, tokens.refreshToken)).body);
  await renew();
  return {
    ...apiClient(
      () => server.url,
      async () => tokens.accessToken,
    ),
    renew,
  };
}

export async function enrolled(server, person) {
  const { ticket, secret } = await person.call(securityRoutes.beginEnrolment);
  const body = { ticket, code: await codeFor(server, secret) };
  return { secret, ...(await person.call(securityRoutes.enrol, { body })) };
}
