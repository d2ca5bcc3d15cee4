import { DAY, MINUTE } from '@muster/contract';
import type { Tx } from '../context';
import type { Tables } from '../database/store';

/** How much of the relay's limits each class of mail may use. The rest is kept for the classes above it. */
const ALLOWED = {
  awaited: { share: 1, connections: 3 },
  notice: { share: 0.95, connections: 2 },
  alert: { share: 0.9, connections: 2 },
  bulk: { share: 0.8, connections: 2 },
};
export type MailClass = keyof typeof ALLOWED;

export const isMoreUrgent = (one: MailClass, other: MailClass) => ALLOWED[one].share > ALLOWED[other].share;

/** An attempt that has not ended by now was lost with its process. */
export const MAX_ATTEMPT_MS = 2 * MINUTE;

type State = Tables['mailAttempts']['state'];

async function hasRoom({ db, now }: Tx, states: State[], withinMs: number, limit: number): Promise<boolean> {
  const { count } = await db
    .selectFrom('mailAttempts')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('state', 'in', states)
    .where('startedAt', '>', now() - withinMs)
    .executeTakeFirstOrThrow();
  return count < Math.max(1, Math.floor(limit));
}

/** Records an attempt if the relay's limits leave room for it. The counts are stored, so all servers share them. */
export async function reserveAttempt(tx: Tx, id: string, mailClass: MailClass): Promise<boolean> {
  const { share, connections } = ALLOWED[mailClass];
  const { MUSTER_MAIL_PER_MINUTE: perMinute, MUSTER_MAIL_PER_DAY: perDay } = tx.config.mail;
  await tx.lock('mailAttempts');
  const isAllowed =
    (await hasRoom(tx, ['sending'], MAX_ATTEMPT_MS, connections)) &&
    (await hasRoom(tx, ['sending', 'sent', 'failed'], MINUTE, perMinute * share)) &&
    (await hasRoom(tx, ['sending', 'sent'], DAY, perDay * share));
  if (isAllowed) await tx.db.insertInto('mailAttempts').values({ id, state: 'sending', startedAt: tx.now() }).execute();
  return isAllowed;
}

export async function endAttempt({ db, now }: Tx, id: string, state: 'sent' | 'failed'): Promise<void> {
  await db.updateTable('mailAttempts').set({ state }).where('id', '=', id).execute();
  const old = db
    .selectFrom('mailAttempts')
    .select('id')
    .where('state', 'in', ['sending', 'sent', 'failed'])
    .where('startedAt', '<', now() - DAY)
    .limit(10);
  await db.deleteFrom('mailAttempts').where('id', 'in', old).execute();
}
