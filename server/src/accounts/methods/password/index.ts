import type { Scope } from '../../../platform';
import type { SignInMethod } from '../index';
import { matchesHash, tidySecret } from './hashing';

export const passwordOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('passwords').selectAll().where('userId', '=', userId).executeTakeFirst();

export const passwordMethod: SignInMethod = {
  name: 'password',
  label: 'a Muster password',
  isEnabled: async () => true,
  async checkPassword(ctx, user, password) {
    const stored = await passwordOf(ctx, user.id);
    const matches = await matchesHash(stored?.hash, stored?.temporaryUntil ? tidySecret(password) : password);
    return async (tx) => {
      if (!matches) return false;
      // Hashing happens outside the transaction, so the password may have been replaced meanwhile.
      await tx.lock(`person:${user.id}`);
      return (await passwordOf(tx, user.id))?.hash === stored?.hash;
    };
  },
};
