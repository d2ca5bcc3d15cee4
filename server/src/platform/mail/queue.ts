import { randomUUID } from 'node:crypto';
import { SECOND } from '@muster/contract';
import { sql } from 'kysely';
import type { Context, Scope, Tx } from '../context';
import { batchesOf } from '../database/store';
import { tooMany } from '../errors';
import { defineHook } from '../hooks';
import { queueOf, schedule, type Job } from '../jobs/schedule';
import { endAttempt, isMoreUrgent, MAX_ATTEMPT_MS, reserveAttempt, type MailClass } from './pacing';
import { transmit, type Limits, type Mail } from './transport';

/** Under the time after which the apps give up on a request. */
const TEST_TIMEOUT_MS = 12 * SECOND;
/** Within the lease, or another server would send the mail again while a slow relay was still taking it. */
const SEND_TIMEOUT_MS = MAX_ATTEMPT_MS - 15 * SECOND;

type Purpose = 'reset' | 'invitation' | 'notice' | 'alert' | 'unseen';

export const canMail = ({ config }: Scope) => config.mail.MUSTER_SMTP_URL !== undefined;

/** A link into the web client, for a path such as `/tasks/…`. */
export const appLink = ({ config }: Scope, path: string) => `${config.publicUrl}/app${path}`;

/** The relay has accepted a mail for this person. */
export const mailSent = defineHook<{ userId: string; purpose: Purpose }>();

async function attempt(ctx: Context, id: string, mail: Mail, limits: Limits, onSent?: (tx: Tx) => Promise<void>) {
  await transmit(ctx.config, mail, limits).catch(async (error) => {
    await ctx.write((tx) => endAttempt(tx, id, 'failed'));
    throw error;
  });
  await ctx.write(async (tx) => {
    await onSent?.(tx);
    await endAttempt(tx, id, 'sent');
  });
}

/** A long queue would otherwise take each connection again the moment that it is free. */
async function isMoreUrgentMailDue({ db, now }: Tx, mailClass: MailClass): Promise<boolean> {
  const queues = mailJobs.filter((job) => isMoreUrgent(job.mailClass, mailClass)).map(queueOf);
  if (queues.length === 0) return false;
  const due = db.selectFrom('jobs').select('kind').where('queue', 'in', queues).where('runAt', '<=', now());
  return !!(await due.limit(1).executeTakeFirst());
}

type MailJob = Job<string> & { mailClass: MailClass };

const mailJob = (kind: string, purpose: Purpose, mailClass: MailClass, label: string): MailJob => ({
  kind,
  mailClass,
  label,
  priority: mailClass === 'awaited' ? 'urgent' : 'normal',
  leaseMs: MAX_ATTEMPT_MS,
  reserve: async (tx, runId) => !(await isMoreUrgentMailDue(tx, mailClass)) && reserveAttempt(tx, runId, mailClass),
  perform(ctx, sealed, { runId, subjectId: userId, signal }) {
    const onSent = userId ? (tx: Tx) => mailSent.fire(tx, { userId, purpose }) : undefined;
    return attempt(ctx, runId, JSON.parse(ctx.secrets.unseal(sealed)), { timeoutMs: SEND_TIMEOUT_MS, signal }, onSent);
  },
});

const JOBS = {
  reset: mailJob('awaitedMail', 'reset', 'awaited', 'Password reset mail'),
  invitation: mailJob('invitationMail', 'invitation', 'awaited', 'Invitation'),
  bulkInvitation: mailJob('bulkInvitationMail', 'invitation', 'bulk', 'Invitation sent in bulk'),
  notice: mailJob('mail', 'notice', 'notice', 'Mailed notice'),
  alert: mailJob('alertMail', 'alert', 'alert', 'Mail about an unseen alert'),
  unseen: mailJob('unseenMail', 'unseen', 'bulk', 'Mail about unseen notifications'),
};
export const mailJobs = Object.values(JOBS);

interface MailOptions {
  purpose?: Purpose;
  /** Whom it is for. Their page in the admin console shows it while it waits, and if it fails. */
  userId?: string;
  /** An invitation that someone is waiting for passes those that were sent in bulk. */
  isAwaited?: boolean;
  /** After this it is no longer sent, but listed as failed. */
  usefulUntil?: number;
}

/**
 * Sends after commit, with retries. It is stored sealed because it may hold a sign-in link.
 * Without SMTP, or for someone who has no address, it does nothing.
 */
export async function queueMail(
  tx: Tx,
  mail: Omit<Mail, 'to'> & { to: string | null },
  options: MailOptions = {},
): Promise<void> {
  if (!canMail(tx) || !mail.to) return;
  const { isAwaited, purpose = 'notice', userId, usefulUntil } = options;
  const key = randomUUID();
  // Every attempt has the same id, so a mailbox can drop the copy that follows a lost answer.
  const messageId = `<${key}@${new URL(tx.config.publicUrl).hostname}>`;
  const payload = tx.secrets.seal(JSON.stringify({ ...mail, messageId }));
  const job = purpose === 'invitation' && !isAwaited ? JOBS.bulkInvitation : JOBS[purpose];
  await schedule(tx, job, { key, payload, subjectId: userId, expiresAt: usefulUntil });
}

async function cancelQueued({ db }: Tx, jobs: Job<string>[], userIds: string[]): Promise<void> {
  const kinds = jobs.map(({ kind }) => kind);
  for (const ids of batchesOf(userIds)) {
    // The concatenation keeps the planner off the primary key, which would read all waiting mail.
    await db
      .deleteFrom('jobs')
      .where('subjectId', 'in', ids)
      .where(sql<string>`kind || ''`, 'in', kinds)
      .execute();
  }
}

/** Cancels these people's unsent invitations and resets, whose links no longer work. */
export const cancelLinkMail = (tx: Tx, userIds: string[]) =>
  cancelQueued(tx, [JOBS.reset, JOBS.invitation, JOBS.bulkInvitation], userIds);

/** Cancels these people's unsent mail about notifications, which may wait for days and holds what they could read. */
export const cancelUnseenMail = (tx: Tx, userIds: string[]) => cancelQueued(tx, [JOBS.alert, JOBS.unseen], userIds);

/** Sends at once and only once, for a test. Returns why it failed, or null. */
export async function sendMailNow(ctx: Context, mail: Mail): Promise<string | null> {
  const id = randomUUID();
  if (!(await ctx.write((tx) => reserveAttempt(tx, id, 'awaited')))) {
    throw tooMany('Muster has sent as much mail as its settings allow for now. Try again later.', 60);
  }
  return attempt(ctx, id, mail, { timeoutMs: TEST_TIMEOUT_MS }).then(
    () => null,
    (error: Error) => error.message,
  );
}
