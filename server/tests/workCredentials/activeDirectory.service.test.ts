import { HOUR, MINUTE } from '@muster/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { connectedTo } from './support/organisation';
import { DOMAIN, quotedPassword, startSamba } from './support/samba';

let samba;
let stop;
beforeAll(async () => (samba = await startSamba((step) => (stop = step))), 120_000);
afterAll(() => stop?.());

/** Someone in the domain, whom a server of their own has synced. */
async function synced(name) {
  const mail = `${name.toLowerCase()}@example.test`;
  const dn = await samba.add(name, { mail, department: 'Finance' });
  const muster = await connectedTo(samba.settings);
  await muster.sync();
  return { ...muster, dn, mail };
}

test('the binary objectGUID follows a person through a rename, past the referrals at the domain root', async () => {
  const { dn, mail, sync, login } = await synced('Ana');
  const { searchReferences } = await samba.asAdmin((client) => client.search(DOMAIN, { filter: '(mail=*)' }));
  expect(searchReferences).not.toEqual([]);
  const { user } = (await login(mail)).body;
  expect(user.department).toBe('Finance');
  await samba.change(dn, { mail: 'costa@example.test', unicodePwd: quotedPassword('Another-password-77') });
  await samba.asAdmin((client) => client.modifyDN(dn, 'CN=Costa'));
  await sync();
  expect((await login('costa@example.test')).body.code).toBe('wrongCredentials');
  expect((await login('costa@example.test', 'Another-password-77')).body.user.id).toBe(user.id);
});

test('bit 2 of userAccountControl refuses the sign-in at once, and disables the account at the next sync', async () => {
  const { dn, mail, sync, login, stored } = await synced('Ben');
  await samba.add('Stays', { mail: 'stays@example.test', userAccountControl: String(0x10200) });
  await samba.change(dn, { userAccountControl: String(0x10202) });
  expect(await login(mail)).toMatchObject({ status: 403, body: { code: 'disabled' } });
  await sync();
  expect([(await stored(mail)).status, (await stored('stays@example.test')).status]).toEqual(['disabled', 'active']);
});

test('an account past accountExpires is a leaver, whether a sync finds it so or it runs out between two', async () => {
  const fileTime = (ms) => String((BigInt(ms) + 11_644_473_600_000n) * 10_000n);
  const { dn, mail, server, sync, stored } = await synced('Fay');
  await samba.add('Gus', { mail: 'gus@example.test', accountExpires: fileTime(server.now() + HOUR) });
  await samba.change(dn, { accountExpires: fileTime(server.now() - HOUR) });
  const statuses = async () => [(await stored(mail)).status, (await stored('gus@example.test')).status];
  await sync();
  expect(await statuses()).toEqual(['disabled', 'active']);
  await server.advance(HOUR + 2 * MINUTE);
  expect(await statuses()).toEqual(['disabled', 'disabled']);
});

test.each([
  ['Cy', { pwdLastSet: '0' }, /must be changed/],
  ['Di', { accountExpires: '130000000000000000' }, /has expired/],
])('the reason behind error 49 reaches the person (%s)', async (name, change, reason) => {
  const { dn, mail, login } = await synced(name);
  await samba.change(dn, change);
  expect((await login(mail)).body.message).toMatch(reason);
  expect((await login(mail, 'not the password')).body.code).toBe('wrongCredentials');
});

test('a burst of wrong passwords stops short of the lock-out, and a locked account says so', async () => {
  const halfAnHour = String(-30 * 60 * 1e7);
  await samba.change(DOMAIN, {
    lockoutThreshold: '10',
    lockoutDuration: halfAnHour,
    lockOutObservationWindow: halfAnHour,
  });
  const { server, dn, mail, login } = await synced('Eli');
  const answers = await Promise.all(Array.from({ length: 15 }, (_, at) => login(mail, `guess ${at}`)));
  expect(answers.filter(({ status }) => status === 429).length).toBeGreaterThanOrEqual(10);
  const { searchEntries } = await samba.asAdmin((client) => client.search(dn, { attributes: ['badPwdCount'] }));
  expect(searchEntries[0].badPwdCount).toBe('5');

  for (let tries = 0; tries < 5; tries++) await samba.asAdmin((client) => client.bind(dn, 'elsewhere').catch(() => {}));
  await server.advance(60 * 60_000);
  expect((await login(mail)).body.code).toBe('workAccountLocked');
});
