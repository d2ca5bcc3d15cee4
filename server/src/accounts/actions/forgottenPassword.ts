import { MINUTE, RESET_LINK_MINUTES, signInKeyOf } from '@muster/contract';
import { recordAudit } from '../../audit';
import { findBySignInName, isProtected, type UserRow } from '../../directory';
import { notify } from '../../notifications';
import { canMail, hashToken, queueMail, schedule, SYSTEM, type Job, type Scope, type Tx } from '../../platform';
import { awaitsSponsor, isActive, isRevoked, sponsorWhoCanExtend } from '../access';
import { countWithin } from '../failures';
import { DEFAULT_PASSWORD_HELP, workPasswordHelp } from '../methods';
import { activeWithRole } from '../queries';
import { createLink } from './recovery';
import { unconfirmedAddressOf } from './unconfirmedAddresses';

/** Within a link's lifetime, so that a stranger cannot flood an inbox. */
const MAX_REQUESTS = 3;

export interface Helpers {
  userIds: string[];
  /** The screen on which they can help. */
  link: string;
}

declare module '../../platform/feature' {
  interface Feature {
    /** People close to this person who can give them a new way in, and are asked instead of the helpdesk. */
    signInHelpers?(scope: Scope, user: UserRow): Promise<Helpers | null>;
  }
}

async function helpersOf(tx: Tx, user: UserRow): Promise<Helpers> {
  for (const feature of tx.features) {
    const helpers = await feature.signInHelpers?.(tx, user);
    if (helpers?.userIds.length) return helpers;
  }
  const helpdesk = (await isProtected(tx, user)) ? [] : await activeWithRole(tx, 'helpdesk');
  const people = helpdesk.length > 0 ? helpdesk : await activeWithRole(tx, 'directoryAdmin');
  return { userIds: people.map(({ id }) => id), link: `/admin/people/${user.id}` };
}

const notifyHelpers = (tx: Tx, user: UserRow, { userIds, link }: Helpers, title: string, body: string) =>
  notify(tx, userIds, { kind: 'account', targetType: 'account', targetId: user.id, title, body, link, actor: SYSTEM });

async function askForHelp(tx: Tx, user: UserRow) {
  const isNew = await tx.db
    .insertInto('resetRequests')
    .values({ userId: user.id, createdAt: tx.now() })
    .onConflict((stored) => stored.column('userId').doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!isNew) return;
  const body = 'Anyone can ask in their name, so check that it was them.';
  await notifyHelpers(tx, user, await helpersOf(tx, user), `${user.name} cannot sign in`, body);
}

async function instructionsFor(tx: Tx, user: UserRow): Promise<string> {
  if (!isActive(tx, user)) {
    const sponsor = await sponsorWhoCanExtend(tx, user);
    const helper = sponsor ? `your sponsor, ${sponsor.name},` : 'your administrator';
    return `Your access has ended, so a new password would not let you in. Ask ${helper} to extend it.`;
  }
  if (user.signInMethod !== 'password') {
    const help = (await workPasswordHelp(tx)) ?? DEFAULT_PASSWORD_HELP;
    return `You sign in with your work account, whose password Muster cannot change. ${help}`;
  }
  const link = await createLink(tx, user.id, false);
  return `Choose a new password here:\n\n${link}\n\nThe link works once, for ${RESET_LINK_MINUTES} minutes.`;
}

/** Runs after the answer has gone, so the time taken does not reveal who has an account. */
export const forgottenPasswordJob: Job<string> = {
  kind: 'forgottenPassword',
  label: 'Answering "Forgot password"',
  priority: 'urgent',
  async run(tx, name) {
    const user = await findBySignInName(tx, name);
    if (!user || isRevoked(user)) return;
    await recordAudit(tx, { action: 'password.resetRequested', actor: SYSTEM, subjectId: user.id });
    if (!canMail(tx) || !user.email || awaitsSponsor(user) || (await unconfirmedAddressOf(tx, user)))
      return askForHelp(tx, user);
    const text = `${await instructionsFor(tx, user)}\n\nIf you did not ask for this, you can ignore it.`;
    await queueMail(
      tx,
      { to: user.email, subject: 'Reset your Muster password', text },
      { purpose: 'reset', userId: user.id, usefulUntil: tx.now() + RESET_LINK_MINUTES * MINUTE },
    );
  },
};

/** Counts by what was typed, so that the answer is the same whether or not it names an account. */
export async function requestReset(tx: Tx, name: string) {
  const key = hashToken(signInKeyOf(name));
  await tx.lock(`failures:forgot:${key}`);
  const { count, forgetAt } = await countWithin(tx, `forgot:${key}`, RESET_LINK_MINUTES * MINUTE);
  if (count > MAX_REQUESTS) return { retryInMinutes: Math.ceil((forgetAt - tx.now()) / MINUTE) };
  await schedule(tx, forgottenPasswordJob, { key, payload: name });
  return { retryInMinutes: null };
}
