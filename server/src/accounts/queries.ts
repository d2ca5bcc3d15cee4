import type { Account } from '@muster/contract';
import { presentUser, type UserRow } from '../directory';
import { optionalIsoTime } from '../platform';

export const presentAccount = (user: UserRow): Account => ({
  ...presentUser(user),
  expiresAt: optionalIsoTime(user.expiresAt),
});
