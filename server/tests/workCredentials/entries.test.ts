import { LDAP_PRESETS } from '@muster/contract';
import { BusyError, InvalidCredentialsError } from 'ldapts';
import { expect, test } from 'vitest';
import { verdictOn } from '../../src/workCredentials/ldap/checkPassword';
import { readEntry } from '../../src/workCredentials/ldap/entries';

test.each([
  [{ nsAccountLock: 'TRUE' }, true],
  [{ nsaccountlock: 'False' }, false],
  [{ pwdAccountLockedTime: '000001010000Z' }, true],
  [{ pwdAccountLockedTime: '20260105093000Z' }, false],
])('%o counts as disabled: %s', (attributes, isDisabled) => {
  expect(readEntry({ dn: 'uid=ana', ...attributes }, LDAP_PRESETS.freeIpa.attributes).isDisabled).toBe(isDisabled);
});

test('an expired password is told apart from a wrong one, and a busy directory from both', () => {
  const refusal = (data) => new InvalidCredentialsError(`80090308: AcceptSecurityContext error, data ${data}, v4563`);
  expect([refusal('532'), refusal('52e')].map(verdictOn)).toEqual(['mustChange', 'wrong']);
  expect(() => verdictOn(new BusyError())).toThrow(BusyError);
});
