import { ResultCodeError } from 'ldapts';
import type { SignInMethod } from '../../accounts';
import type { UserRow } from '../../directory';
import { forbidden, ApiError, type Context } from '../../platform';
import { findLink } from '../links';
import { DirectoryFault, SIGN_IN_TIMEOUT_MS, withDirectory } from './connection';
import { findByIds, hasLeft } from './entries';
import { ldapAuthority, ldapSetting } from './settings';

const INVALID_CREDENTIALS = 49;

const REASONS = {
  mustChange: ['Your work password must be changed first. Change it, then sign in here.', 'workPasswordExpired'],
  disabled: ['Your work account is disabled. Ask your helpdesk.', 'disabled'],
  expired: ['Your work account has expired. Ask your helpdesk.', 'disabled'],
  locked: ['Your work account is locked. Wait, or ask your helpdesk.', 'workAccountLocked'],
  restricted: ['Your work account may not sign in now, or from here. Ask your helpdesk.', 'workAccountRestricted'],
} as const;
type Verdict = 'right' | 'wrong' | keyof typeof REASONS;

/** Active Directory explains error 49 in its text, as "data 775". */
const SUB_CODES: Record<string, Verdict> = {
  530: 'restricted',
  531: 'restricted',
  532: 'mustChange',
  533: 'disabled',
  701: 'expired',
  773: 'mustChange',
  775: 'locked',
};
/** FreeIPA answers a lock-out, or an inactive account, with "constraint violation" or "unwilling to perform". */
const LOCKED_RESULTS = [19, 53];

export function verdictOn(error: unknown): Verdict {
  if (!(error instanceof ResultCodeError)) throw error;
  if (LOCKED_RESULTS.includes(error.code)) return 'locked';
  if (error.code !== INVALID_CREDENTIALS) throw error;
  return SUB_CODES[/\bdata (\w+)/.exec(error.message)?.[1] ?? ''] ?? 'wrong';
}

async function askDirectory(ctx: Context, userId: string, password: string): Promise<Verdict> {
  const connection = await ldapSetting.whenEnabled(ctx);
  if (!connection) throw new DirectoryFault('The directory is turned off.');
  const link = await findLink(ctx, { ...ldapAuthority(connection.settings), userId });
  if (!link) throw new DirectoryFault('The id attribute has changed, and no sync has linked this account again.');
  return withDirectory(connection, SIGN_IN_TIMEOUT_MS, async (client) => {
    const [entry, another] = await findByIds(client, connection.settings, [link.subject]);
    if (!entry || another) return 'wrong';
    return client.bind(entry.dn, password).then(() => (hasLeft(entry, ctx.now()) ? 'disabled' : 'right'), verdictOn);
  });
}

/** Finds the person's entry by its stable id and binds as it. Nothing about the password is kept. */
async function isRightPassword(ctx: Context, user: UserRow, password: string): Promise<boolean> {
  // A directory takes an empty password as an anonymous bind, and may stop reading one at a NUL.
  if (!password || password.includes('\0')) return false;
  const verdict = await askDirectory(ctx, user.id, password).catch((error: unknown) => {
    if (!(error instanceof DirectoryFault)) throw error;
    ctx.log.warn({ cause: error.message }, 'cannot check a work password');
    const message = 'Your work directory cannot be reached, so your password was not checked. Try again later.';
    throw new ApiError(503, 'directoryDown', message);
  });
  if (verdict === 'right' || verdict === 'wrong') return verdict === 'right';
  const [message, code] = REASONS[verdict];
  throw forbidden(message, code);
}

export const ldapMethod: SignInMethod = {
  ...ldapSetting.method,
  countsFailures: true,
  async checkPassword(ctx, user, password) {
    const isRight = await isRightPassword(ctx, user, password);
    return async () => isRight;
  },
};
