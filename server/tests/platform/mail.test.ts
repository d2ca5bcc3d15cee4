import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { accountAdminRoutes, authRoutes, backgroundWorkRoutes as work, DAY, HOUR, MINUTE } from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { accessPerson, updatePerson } from '../../src/directory';
import { queueMail } from '../../src/platform';
import { readConfig } from '../../src/platform/config';
import { mailbox, smtpError } from '../support/mailbox';
import { scratchFolder, testServer } from '../support/testServer';
import { issueCertificate } from '../workCredentials/support/certificates';

async function serverFor(box, env = {}) {
  const server = await testServer({ env: { ...box.env, MUSTER_LOG_LEVEL: 'silent', ...env } });
  const admin = await server.admin();
  const queue = (addresses, options = {}) =>
    server.ctx.write(async (tx) => {
      for (const to of addresses) await queueMail(tx, { to, subject: 'Hello', text: '' }, options);
    });
  const listed = async () => (await admin.call(work.list)).items;
  const testMail = async () => (await admin.call(work.sendTestMail, { body: { to: admin.email } })).problem;
  return { server, admin, queue, listed, testMail };
}

const addresses = (count) => Array.from({ length: count }, (_, number) => `person${number}@example.test`);
const recipients = (box) => box.messages.map(({ to }) => to).sort();
const never = () => new Promise(() => {});

test('bulk mail keeps within the default limits of a relay that throttles, and leaves room for a reset', async () => {
  const box = await mailbox();
  const env = { MUSTER_MAIL_PER_MINUTE: '', MUSTER_MAIL_PER_DAY: '40' };
  const { server, queue, listed } = await serverFor(box, env);
  const ana = await server.person('Ana Ribeiro');
  const [times, seen] = [[], { open: 0, mostOpen: 0, refused: 0 }];
  box.screen = async () => {
    seen.mostOpen = Math.max(seen.mostOpen, ++seen.open);
    await new Promise((resolve) => setTimeout(resolve, 20));
    seen.open--;
    const within = (ms) => times.filter((time) => time > server.now() - ms).length;
    if (within(MINUTE) < 30 && within(DAY) < 40) return void times.push(server.now());
    seen.refused++;
    return smtpError(450, 'Too much mail');
  };
  await queue(addresses(50), { purpose: 'invitation' });
  await server.advance();
  expect(box.messages).toHaveLength(24);
  await server.advance(MINUTE);
  expect(box.messages).toHaveLength(32);
  expect(await listed()).toMatchObject([{ label: 'Invitation sent in bulk', state: 'waiting', count: 18 }]);

  await server.anonymous.call(authRoutes.forgot, { body: { email: ana.email } });
  await server.advance();
  expect(box.messages.at(-1).to).toBe(ana.email);
  await server.restart();
  await server.advance(DAY);
  expect(recipients(box)).toEqual([...addresses(50), ana.email].sort());
  expect(seen.refused).toBe(0);
  expect(seen.mostOpen).toBeLessThanOrEqual(3);
});

test('a security notice passes a backlog of alerts, and queued alerts do not follow a leaver or an old address', async () => {
  const box = await mailbox();
  const { server, admin, queue, listed } = await serverFor(box, { MUSTER_MAIL_PER_DAY: '20' });
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  await queue(addresses(20), { purpose: 'alert' });
  await server.advance();
  for (const { id, email } of [ana, wei]) await queue([email], { purpose: 'alert', userId: id });
  await queue(['notice@example.test']);
  await server.advance(MINUTE);
  expect([box.messages.length, box.messages.at(-1).to]).toEqual([19, 'notice@example.test']);
  expect(await listed()).toMatchObject([{ label: 'Mail about an unseen alert', count: 4 }]);

  await admin.call(accountAdminRoutes.update, { params: ana, body: { status: 'disabled' } });
  await server.ctx.write(async (tx) => updatePerson(tx, await accessPerson(tx, wei.id), { email: 'new@example.test' }));
  await server.advance(DAY);
  expect(recipients(box)).toEqual([...addresses(20), 'notice@example.test'].sort());
});

test('while a slow relay keeps the connections busy with bulk mail, a notice gets the next one', async () => {
  const box = await mailbox();
  const { server, queue } = await serverFor(box);
  const held = [];
  box.screen = (address) => new Promise((release) => held.push({ address, release }));
  await queue(addresses(5), { purpose: 'invitation' });
  await expect.poll(() => held.length).toBe(2);
  await queue(['notice@example.test']);
  held[0].release();
  await expect.poll(() => held[2]?.address).toBe('notice@example.test');
  box.screen = () => null;
  for (const { release } of held) release();
  await server.advance();
  expect(box.messages).toHaveLength(6);
});

test('mail that the relay never answers holds up neither other mail nor shutdown, and times out', async () => {
  const box = await mailbox();
  const { server, queue, listed } = await serverFor(box);
  let hanging = 0;
  box.screen = (address) => (address.startsWith('stuck') ? never(hanging++) : null);
  await queue(['stuck@example.test', ...addresses(4)]);
  await expect.poll(() => [hanging, recipients(box)]).toEqual([1, addresses(4)]);
  await queue(['stuck2@example.test']);
  await expect.poll(() => hanging).toBe(2);
  await queue(['reset@example.test'], { purpose: 'reset' });
  await expect.poll(() => recipients(box)).toContain('reset@example.test');

  server.settings.MUSTER_SMTP_URL += '?socketTimeout=1000';
  await server.restart();
  await server.advance(MINUTE);
  const timedOut = { message: 'The relay did not answer in time.' };
  expect(await listed()).toMatchObject([{ state: 'retrying', count: 2, causes: [timedOut, timedOut] }]);
  box.screen = () => null;
  await server.advance(MINUTE);
  expect([box.messages.length, await listed()]).toEqual([7, []]);
});

test('a 5xx is reported at once and waits for an admin, on the overview and on the page of the person', async () => {
  const box = await mailbox();
  const { server, admin, queue, listed } = await serverFor(box);
  const [ana, wei, help] = [
    await server.person('Ana Ribeiro'),
    await server.person('Wei Chen'),
    await server.person('Sam Help', { roles: ['helpdesk'] }),
  ];
  let attempts = 0;
  box.screen = () => smtpError(550, `No such user ${++attempts}`);
  for (const { id, email } of [ana, wei]) await queue([email], { userId: id });
  await server.advance();
  await server.advance(DAY);
  expect(attempts).toBe(2);
  expect(await listed()).toMatchObject([{ state: 'failed', count: 2, can: { retry: true, dismiss: true } }]);
  const cause = { message: expect.stringContaining('550 No such user'), person: { id: ana.id, name: ana.name } };
  expect((await help.call(work.listForPerson, { params: ana })).items).toMatchObject([{ count: 1, causes: [cause] }]);

  box.screen = () => null;
  for (let tap = 0; tap < 2; tap++)
    await help.call(work.actForPerson, { params: ana, body: { kind: 'mail', action: 'retry' } });
  await server.advance();
  expect(await listed()).toMatchObject([{ count: 1, causes: [{ person: { id: wei.id } }] }]);
  await admin.call(work.act, { body: { kind: 'mail', action: 'dismiss' } });
  await server.advance(DAY);
  expect([recipients(box), await listed()]).toEqual([[ana.email], []]);
});

test('with the relay down for a day, an invitation waits and then lasts 7 days, and a dead reset link is not sent', async () => {
  const box = await mailbox();
  const { server, admin, listed } = await serverFor(box);
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  await box.down();
  await admin.call(accountAdminRoutes.invite, { params: ana });
  // The second replaces the first, whose link no longer works.
  await admin.call(accountAdminRoutes.invite, { params: ana });
  await server.anonymous.call(authRoutes.forgot, { body: { email: wei.email } });
  await server.advance();
  for (let hour = 0; hour < 24; hour++) await server.advance(HOUR);
  const refused = { message: expect.stringContaining('ECONNREFUSED') };
  expect(await listed()).toMatchObject([
    { label: 'Password reset mail', state: 'failed', can: { retry: false }, causes: [{ person: { id: wei.id } }] },
    { label: 'Invitation', state: 'retrying', count: 1, can: { retry: true, dismiss: false }, causes: [refused] },
  ]);

  await box.up();
  await server.advance(HOUR);
  expect(recipients(box)).toEqual([ana.email]);
  const body = { token: /token=([\w-]+)/.exec(box.messages[0].text)[1] };
  await server.advance(7 * DAY - MINUTE);
  expect((await server.anonymous.attempt(authRoutes.link, { body })).status).toBe(200);
  await server.advance(MINUTE);
  expect((await server.anonymous.attempt(authRoutes.link, { body })).status).toBe(400);
});

test('beyond loopback, nothing is sent without TLS unless the operator allows it', async () => {
  const passwords = [];
  const onAuth = ({ password }, { secure }, done) => done(null, { user: passwords.push([password, secure]) });
  // This reaches the same listener, but is not one of the spellings that count as loopback.
  const afar = (box) => box.env.MUSTER_SMTP_URL.replace('127.0.0.1', 'muster:secret@[::ffff:127.0.0.1]');
  const plain = await mailbox({ onAuth, allowInsecureAuth: true });
  expect(await (await serverFor(plain, { MUSTER_SMTP_URL: afar(plain) })).testMail()).toMatch(/offers no TLS/);
  expect([passwords, plain.messages]).toEqual([[], []]);
  const allowed = await serverFor(plain, { MUSTER_SMTP_URL: afar(plain), MUSTER_SMTP_ALLOW_PLAINTEXT: 'true' });
  expect([await allowed.testMail(), plain.messages.length]).toEqual([null, 1]);

  const { certificateFile, keyFile } = issueCertificate(scratchFolder());
  const [cert, key] = [certificateFile, keyFile].map((file) => readFileSync(file));
  const secure = await mailbox({ onAuth, cert, key, disabledCommands: [] });
  expect(await (await serverFor(secure, { MUSTER_SMTP_URL: afar(secure) })).testMail()).toMatch(/certificate/);
  const trusting = await serverFor(secure, { MUSTER_SMTP_URL: `${afar(secure)}?tls.rejectUnauthorized=false` });
  expect(await trusting.testMail()).toBe(null);
  expect(passwords).toEqual([
    ['secret', false],
    ['secret', true],
  ]);
});

test.each([
  [{ MUSTER_SMTP_OAUTH_SCOPE: 'mail' }, { grant_type: 'client_credentials', scope: 'mail' }],
  [{ MUSTER_SMTP_OAUTH_REFRESH_TOKEN: 'again' }, { grant_type: 'refresh_token', refresh_token: 'again' }],
])('OAuth 2 with %o keeps its token until the relay rejects it, and explains a refusal', async (env, grant) => {
  const [requests, issuer] = [[], { validToken: '', isRefusing: false }];
  const tokens = createServer(async (request, response) => {
    requests.push(Object.fromEntries(new URLSearchParams(await readText(request))));
    if (issuer.isRefusing) return response.writeHead(401).end('{"error_description": "The secret has expired"}');
    response.end(JSON.stringify({ access_token: (issuer.validToken = `token${requests.length}`), expires_in: 3600 }));
  });
  await once(tokens.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => tokens.close());
  const box = await mailbox({
    authOptional: false,
    allowInsecureAuth: true,
    authMethods: ['XOAUTH2'],
    onAuth: ({ username, accessToken }, _session, done) =>
      done(
        null,
        username === 'muster@example.test' && accessToken === issuer.validToken
          ? { user: username }
          : { data: { status: '401' } },
      ),
  });
  const { testMail } = await serverFor(box, {
    MUSTER_SMTP_URL: box.env.MUSTER_SMTP_URL.replace('//', '//muster%40example.test@'),
    MUSTER_SMTP_OAUTH_TOKEN_URL: `http://127.0.0.1:${tokens.address().port}/token`,
    MUSTER_SMTP_OAUTH_CLIENT_ID: 'muster',
    MUSTER_SMTP_OAUTH_CLIENT_SECRET: 'secret',
    ...env,
  });
  expect([await testMail(), await testMail()]).toEqual([null, null]);
  expect(requests).toEqual([{ client_id: 'muster', client_secret: 'secret', ...grant }]);
  issuer.validToken = 'revoked';
  expect([await testMail(), requests.length]).toEqual([null, 2]);
  Object.assign(issuer, { validToken: 'revoked', isRefusing: true });
  expect(await testMail()).toContain('The secret has expired');
});

test('mail settings that cannot work are named, and a test mail needs a relay', async () => {
  const relay = { MUSTER_SMTP_URL: 'smtp://mail.example.test', MUSTER_MAIL_FROM: 'muster@example.test' };
  expect(() => readConfig({ ...relay, MUSTER_MAIL_FROM: '' })).toThrow('MUSTER_MAIL_FROM must be set when');
  expect(() => readConfig({ ...relay, MUSTER_MAIL_PER_DAY: '0' })).toThrow('MUSTER_MAIL_PER_DAY must be above 0.');
  const withTokenUrl = (url) => () => readConfig({ ...relay, MUSTER_SMTP_OAUTH_TOKEN_URL: url });
  expect(withTokenUrl('http://id.example.test')).toThrow('must start with https://');
  expect(withTokenUrl('https://id.example.test')).toThrow(/CLIENT_ID must be set.*must name the mailbox/);
  const admin = await (await testServer()).admin();
  expect((await admin.attempt(work.sendTestMail, { body: { to: admin.email } })).body.code).toBe('noMail');
});
