import type { Scope } from '../../../platform';
import type { SignInMethod } from '../index';
import { passkeyDomain } from './relyingParty';

export const passkeysOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('passkeys').selectAll().where('userId', '=', userId).orderBy('createdAt').orderBy('id').execute();

export const passkeyMethod: SignInMethod = {
  name: 'passkey',
  label: 'a passkey',
  isEnabled: async (scope) => passkeyDomain(scope) !== null,
};
