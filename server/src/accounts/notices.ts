import type { UserRow } from '../directory';
import { notify } from '../notifications';
import { appLink, queueMail, SYSTEM, type Scope, type Tx } from '../platform';

const SECURITY_SCREEN = '/settings/security';
export const IF_UNEXPECTED = 'If you did not expect this, tell your administrator at once.';

export interface Notice {
  title: string;
  body: string;
  link?: string;
  /** The account that it is about, if that is not the reader's own. */
  about?: string;
}

/** In the app and by mail, since whoever took over an account could hide the first from its owner. */
export async function notifyAccount(tx: Tx, user: Pick<UserRow, 'id' | 'email'>, notice: Notice): Promise<void> {
  const { title, body, link = SECURITY_SCREEN, about: targetId = user.id } = notice;
  await notify(tx, [user.id], { kind: 'account', targetType: 'account', targetId, title, body, link, actor: SYSTEM });
  await queueMail(
    tx,
    { to: user.email, subject: title, text: `${title}.\n\n${body}\n\n${appLink(tx, link)}\n` },
    { userId: user.id },
  );
}

/** In the time zone of the reader's latest device, or else of the next person's, so that it names the day that screens do. */
export async function formatMoment({ db }: Scope, time: number, ...readerIds: (string | null)[]): Promise<string> {
  let timeZone;
  for (const userId of readerIds) {
    const sessions = db
      .selectFrom('sessions')
      .select('timeZone')
      .where('userId', '=', userId ?? '');
    const latest = sessions.where('timeZone', 'is not', null).orderBy('rotatedAt', 'desc').limit(1);
    timeZone ??= (await latest.executeTakeFirst())?.timeZone;
  }
  const date = { day: 'numeric', month: 'long', year: 'numeric', hour: '2-digit', minute: '2-digit' } as const;
  return new Date(time).toLocaleString('en-GB', { ...date, timeZone: timeZone ?? 'UTC', timeZoneName: 'short' });
}
