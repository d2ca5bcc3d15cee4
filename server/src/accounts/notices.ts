import type { UserRow } from '../directory';
import { notify } from '../notifications';
import { appLink, queueMail, SYSTEM, type Tx } from '../platform';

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
  await queueMail(tx, { to: user.email, subject: title, text: `${title}.\n\n${body}\n\n${appLink(tx, link)}\n` });
}

/** The server does not know the reader's time zone, so it names its own. */
export const formatMoment = (time: number) =>
  `${new Date(time).toLocaleString('en-GB', { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' })} UTC`;
