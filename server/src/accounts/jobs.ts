import { DAY, END_NOTICE_DAYS, HOUR, MINUTE, personStream, type SignInPolicy } from '@muster/contract';
import { recordAudit } from '../audit';
import { accessPerson, peopleDisabled, updatePerson, type UserRow } from '../directory';
import { batchesOf, defineBatchJob, definePruningJob, inBatches, isInList, schedule, SYSTEM } from '../platform';
import type { Job, Tx } from '../platform';
import { isActive, sponsorWhoCanExtend } from './access';
import { dropPendingAccess } from './actions/credentials';
import { erasePinsAndBadges } from './methods/pin';
import { formatMoment, notifyAccount, type Notice } from './notices';
import { activeWithRole } from './queries';
import { liveSessionsAfter, SESSIONS_PER_BATCH } from './sessions/inBulk';
import { closeSessions } from './sessions/sessions';

const LOOK_AHEAD_MS = MINUTE;
/** Per transaction. What is left over is due at once. */
const ACCOUNTS_PER_RUN = 25;
const NAMES_PER_NOTICE = 10;

const endingAccounts = ({ db }: Tx, by: number) =>
  db.selectFrom('users').selectAll().where('status', '=', 'active').where('expiresAt', '<=', by).orderBy('expiresAt');

async function endAccount(tx: Tx, id: string) {
  const user = await accessPerson(tx, id);
  if (user.status === 'disabled' || isActive(tx, user)) return;
  await updatePerson(tx, user, { status: 'disabled', disabledBy: 'expiry' });
  await recordAudit(tx, { action: 'account.expired', actor: SYSTEM, subjectId: id });
}

async function notifyAdmins(tx: Tx, notice: Notice) {
  for (const admin of await activeWithRole(tx, 'directoryAdmin')) await notifyAccount(tx, admin, notice);
}

async function notifyOfEndDate(tx: Tx, user: UserRow, expiresAt: number) {
  await tx.db.insertInto('endNotices').values({ userId: user.id, expiresAt }).execute();
  const sponsor = await sponsorWhoCanExtend(tx, user);
  const ends = async (readerId: string | null) =>
    `It ends on ${await formatMoment(tx, expiresAt, readerId, user.sponsorId, user.createdBy)}.`;
  const body = `${await ends(user.id)} If you need longer, ask ${sponsor?.name ?? 'your administrator'}.`;
  await notifyAccount(tx, user, { title: 'Your access ends soon', body });
  const subject = { title: `Access for ${user.name} ends soon`, about: user.id };
  if (sponsor) {
    const link = `/settings/sponsored/${user.id}`;
    await notifyAccount(tx, sponsor, {
      ...subject,
      body: `${await ends(sponsor.id)} As their sponsor, you can extend it.`,
      link,
    });
  } else if (user.isExternal) {
    await notifyAdmins(tx, {
      ...subject,
      body: `${await ends(null)} They have no sponsor to extend it.`,
      link: `/admin/people/${user.id}`,
    });
  }
}

/** Requests check the dates themselves. This closes sockets, tells other features and gives notice. */
export const expiryJob: Job<null> = {
  kind: 'endings',
  label: 'Ending expired sign-ins and accounts',
  async run(tx) {
    await tx.lock('endings');
    const expired = tx.db
      .selectFrom('sessions')
      .select('id')
      .where('endedAt', 'is', null)
      .where('expiresAt', '<=', tx.now())
      .limit(SESSIONS_PER_BATCH);
    await closeSessions(tx, (row) => row('id', 'in', expired), 'sessionExpired');
    for (const { id } of await endingAccounts(tx, tx.now()).limit(ACCOUNTS_PER_RUN).execute()) await endAccount(tx, id);

    const unnotified = await endingAccounts(tx, tx.now() + END_NOTICE_DAYS * DAY)
      .where('expiresAt', '>', tx.now())
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('endNotices')
              .select('userId')
              .whereRef('userId', '=', 'users.id')
              .whereRef('endNotices.expiresAt', '=', 'users.expiresAt'),
          ),
        ),
      )
      .limit(ACCOUNTS_PER_RUN)
      .execute();
    for (const user of unnotified) await notifyOfEndDate(tx, user, user.expiresAt!);

    const horizon = tx.now() + (unnotified.length === ACCOUNTS_PER_RUN ? 0 : LOOK_AHEAD_MS);
    const upcoming = [
      await endingAccounts(tx, horizon).limit(1).executeTakeFirst(),
      await tx.db
        .selectFrom('sessions')
        .select('expiresAt')
        .where('endedAt', 'is', null)
        .orderBy('expiresAt')
        .limit(1)
        .executeTakeFirst(),
    ];
    await scheduleExpiryCheck(tx, Math.min(horizon, ...upcoming.map((next) => next?.expiresAt ?? Infinity)));
  },
};

export const scheduleExpiryCheck = (tx: Tx, runAt = tx.now()) =>
  schedule(tx, expiryJob, { key: 'next', runAt, payload: null });

/** Applies shorter lifetimes to the sign-ins that exist. Longer ones apply from each sign-in's next refresh. */
export const shortenSessionsJob = defineBatchJob<Pick<SignInPolicy, 'idleHours' | 'totalDays'>>({
  kind: 'shortenSessions',
  label: 'Applying the sign-in policy',
  priority: 'urgent',
  async runBatch(tx, { idleHours, totalDays }, cursor) {
    const ids = await liveSessionsAfter(tx.db, cursor);
    for (const [since, lifetimeMs] of [
      ['rotatedAt', idleHours * HOUR],
      ['createdAt', totalDays * DAY],
    ] as const) {
      await tx.db
        .updateTable('sessions')
        .set('expiresAt', (row) => row(since, '+', lifetimeMs))
        .where(isInList(tx.db, 'id', ids))
        .where('endedAt', 'is', null)
        .where('expiresAt', '>', (row) => row(since, '+', lifetimeMs))
        .execute();
    }
    if (ids.length === SESSIONS_PER_BATCH) return { cursor: ids.at(-1)!, done: ids.length };
    await scheduleExpiryCheck(tx);
    return null;
  },
});

async function reportLostSponsors(tx: Tx, userIds: string[]) {
  const orphans = await inBatches(userIds, (ids) =>
    tx.db
      .selectFrom('users')
      .innerJoin('users as sponsor', 'sponsor.id', 'users.sponsorId')
      .select(['users.id', 'users.name', 'sponsor.name as sponsorName'])
      .where('users.sponsorId', 'in', ids)
      .where('users.status', '=', 'active')
      .execute(),
  );
  const [first] = orphans;
  if (!first) return;
  const sponsors = new Set(orphans.map(({ sponsorName }) => sponsorName));
  const names = orphans.slice(0, NAMES_PER_NOTICE).map(({ name }) => name);
  if (orphans.length > names.length) names.push(`${orphans.length - names.length} more`);
  await notifyAdmins(tx, {
    title: sponsors.size === 1 ? `Sponsor ${first.sponsorName} has left` : `${sponsors.size} sponsors have left`,
    body: `Choose a new sponsor for ${new Intl.ListFormat('en-GB').format(names)}.`,
    link: orphans.length === 1 ? `/admin/people/${first.id}` : '/admin/people?standing=sponsorLeft',
    about: first.id,
  });
}

/** Their sign-ins and links end too, so that enabling the account again does not revive a lost device. */
export const endDisabledSessions = peopleDisabled.listen(async (tx, { userIds }) => {
  tx.signal({ type: 'close', rooms: userIds.map(personStream), code: 'disabled' });
  for (const batch of batchesOf(userIds)) {
    await closeSessions(tx, (row) => row('userId', 'in', batch), 'disabled');
    await dropPendingAccess(tx, batch);
    await erasePinsAndBadges(tx, batch);
  }
  await reportLostSponsors(tx, userIds);
});

export const pruneSignInsJob = definePruningJob(
  { kind: 'pruneSignIns', label: 'Clearing old sign-ins' },
  async ({ db, now }, limit) => {
    const old = db
      .selectFrom('sessions')
      .select('id')
      .where('endedAt', '<', now() - 90 * DAY);
    const { numDeletedRows } = await db
      .deleteFrom('sessions')
      .where('id', 'in', old.limit(limit))
      .executeTakeFirstOrThrow();
    await db
      .deleteFrom('knownDevices')
      .where('lastSignInAt', '<', now() - 400 * DAY)
      .execute();
    await db.deleteFrom('signInFailures').where('forgetAt', '<', now()).execute();
    await db.deleteFrom('spentChallenges').where('expiresAt', '<', now()).execute();
    await db.deleteFrom('signInTickets').where('expiresAt', '<', now()).execute();
    await db.deleteFrom('passwordLinks').where('isInvitation', '=', 0).where('expiresAt', '<', now()).execute();
    return Number(numDeletedRows);
  },
);
