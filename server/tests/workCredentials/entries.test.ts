import { LDAP_PRESETS } from '@muster/contract';
import { BusyError, InvalidCredentialsError } from 'ldapts';
import { expect, test } from 'vitest';
import { verdictOn } from '../../src/workCredentials/ldap/checkPassword';
import { hasLeft, readEntry } from '../../src/workCredentials/ldap/entries';

test.each([
  [{ nsAccountLock: 'TRUE' }, true],
  [{ nsaccountlock: 'False' }, false],
  [{ pwdAccountLockedTime: '000001010000Z' }, true],
  [{ pwdAccountLockedTime: '20260105093000Z' }, false],
])('%o counts as disabled: %s', (attributes, isDisabled) => {
  expect(readEntry({ dn: 'uid=ana', ...attributes }, LDAP_PRESETS.freeIpa.attributes).isDisabled).toBe(isDisabled);
});

test.each([
  [{ accountExpires: '0' }, null],
  [{ accountExpires: '9223372036854775807' }, null],
  [{ accountExpires: '134116992000000000' }, '2026-01-01T00:00:00Z'],
  [{ krbPrincipalExpiration: '20260630170000Z' }, '2026-06-30T17:00:00Z'],
  [{ lastDay: '2026-06-30', krbPrincipalExpiration: '20300101000000Z' }, '2026-07-01T00:00:00Z'],
])('%o ends at %s', (attributes, end) => {
  const entry = readEntry(
    { dn: 'uid=ana', ...attributes },
    { ...LDAP_PRESETS.freeIpa.attributes, leavingDate: 'lastDay' },
  );
  expect(entry.leavesAt).toBe(end && Date.parse(end));
  expect([Date.UTC(2025, 0), Date.UTC(2027, 0)].map((now) => hasLeft(entry, now))).toEqual([false, !!end]);
});

test('an expired password is told apart from a wrong one, and a busy directory from both', () => {
  const refusal = (data) => new InvalidCredentialsError(`80090308: AcceptSecurityContext error, data ${data}, v4563`);
  expect([refusal('532'), refusal('52e')].map(verdictOn)).toEqual(['mustChange', 'wrong']);
  expect(() => verdictOn(new BusyError())).toThrow(BusyError);
});
