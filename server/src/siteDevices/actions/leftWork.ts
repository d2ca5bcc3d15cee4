import { createDecipheriv } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { Readable } from 'node:stream';
import {
  DAY,
  LEFT_WORK_DAYS,
  leftItemSchema,
  MAX_LEFT_ITEM_BYTES,
  SEAL_NONCE_BYTES,
  WAITS_FOR_ANSWER,
} from '@muster/contract';
import type { Attachment, ErrorBody, LeftItem } from '@muster/contract';
import { accountDisabled, closeSessions, isActive, sealKeyOf } from '../../accounts';
import { recordAudit } from '../../audit';
import { accessPerson } from '../../directory';
import { storeUpload } from '../../files';
import { notify } from '../../notifications';
import { ApiError, invalid, newId, parseInput, SYSTEM, tooLarge } from '../../platform';
import type { Context, Scope, Tx, UserActor } from '../../platform';
import type { SiteSignIn } from '../access';
import type { LeftWorkRow } from '../tables';
import { replayCall } from './replay';

const TAG_BYTES = 16;

/** Only the author's sign-in had the key, so a part that opens is theirs and unchanged. */
function unseal(scope: Scope, session: SiteSignIn, partId: string, sealed: Buffer): Buffer {
  try {
    const key = Buffer.from(sealKeyOf(scope, session.id), 'hex');
    const nonce = sealed.subarray(0, SEAL_NONCE_BYTES);
    const text = sealed.subarray(SEAL_NONCE_BYTES, -TAG_BYTES);
    const decipher = createDecipheriv('chacha20-poly1305', key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAAD(Buffer.from(partId), { plaintextLength: text.length }).setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(text), decipher.final()]);
  } catch {
    throw invalid('This was not sealed by that sign-in.');
  }
}

/** A request that is not well formed is refused like any other, so that its author gets the text back. */
const readableItemSchema = leftItemSchema.or(
  leftItemSchema.pick({ stored: true }).transform((item) => ({ ...item, call: { name: '', input: {} } })),
);

function readItem(bytes: Buffer): LeftItem {
  if (bytes.length > MAX_LEFT_ITEM_BYTES) throw tooLarge('This item is too large.');
  try {
    return parseInput(readableItemSchema, JSON.parse(bytes.toString()));
  } catch {
    throw invalid('This item cannot be read.');
  }
}

const partsOf = ({ db }: Scope, session: SiteSignIn) =>
  db.selectFrom('leftWork').selectAll().where('sessionId', '=', session.id);

const hasArrived = async (scope: Scope, session: SiteSignIn, partId: string) =>
  !!(await partsOf(scope, session).where('partId', '=', partId).executeTakeFirst());

async function recordPart(
  tx: Tx,
  { id: sessionId, userId }: SiteSignIn,
  part: Pick<LeftWorkRow, 'partId' | 'kind' | 'subject' | 'content'>,
) {
  await tx.db
    .insertInto('leftWork')
    .values({ id: newId(), sessionId, userId, ...part, createdAt: tx.now() })
    .onConflict((stored) => stored.columns(['sessionId', 'partId']).doNothing())
    .execute();
}

/** The author as they are now, with no more power than a PIN gives. */
async function authorOf(scope: Scope, session: SiteSignIn) {
  const user = await accessPerson(scope, session.userId);
  const { id, name, department } = user;
  const actor: UserActor = {
    kind: 'user',
    id,
    sessionId: session.id,
    name,
    department,
    roles: [],
    signedInWith: 'pin',
  };
  return { actor, isActive: isActive(scope, user) };
}

export async function takeFile(
  ctx: Context,
  session: SiteSignIn,
  partId: string,
  sealed: { name: string; bytes: AsyncIterable<Buffer> },
) {
  const file = unseal(ctx, session, partId, await buffer(sealed.bytes));
  const name = unseal(ctx, session, `${partId}/name`, Buffer.from(sealed.name, 'hex')).toString();
  if (await hasArrived(ctx, session, partId)) return;
  const { actor } = await authorOf(ctx, session);
  const attachment = await storeUpload(ctx, actor, { name, bytes: Readable.from([file]) });
  const content = JSON.stringify(attachment);
  await ctx.write((tx) => recordPart(tx, session, { partId, kind: 'file', subject: null, content }));
}

/** The uploads that an item names, by the ids that the device gave them. */
async function filesNamedIn(scope: Scope, session: SiteSignIn, item: LeftItem): Promise<Record<string, Attachment>> {
  const text = JSON.stringify(item);
  const files = await partsOf(scope, session).where('kind', '=', 'file').execute();
  return Object.fromEntries(
    files.filter(({ partId }) => text.includes(partId)).map(({ partId, content }) => [partId, JSON.parse(content!)]),
  );
}

const heldBack = (cause: string) => ({ code: 'heldBack', message: `${cause} Send it again if it is yours.` });

async function reasonToHold(scope: Scope, session: SiteSignIn, { waitsFor }: LeftItem): Promise<ErrorBody | undefined> {
  const wasEndedByOthers = session.endedAt !== null && session.endedAt < session.expiresAt;
  if (session.isDeviceRemoved) return heldBack('The device was removed before this was sent.');
  if (session.isDoubted || wasEndedByOthers) return heldBack('Your sign-in was reset before this was sent.');
  if (session.createdAt < scope.now() - LEFT_WORK_DAYS * DAY)
    return heldBack(`This stayed on the device for over ${LEFT_WORK_DAYS} days.`);
  if (waitsFor && (await partsOf(scope, session).where('subject', '=', waitsFor).executeTakeFirst()))
    return { code: WAITS_FOR_ANSWER, message: 'It waits for an answer that was not saved.' };
}

const notifyAuthor = (tx: Tx, session: SiteSignIn, body: string) =>
  notify(tx, [session.userId], {
    kind: 'account',
    targetType: 'account',
    targetId: session.userId,
    title: `Work that you left on ${session.deviceName} was not saved`,
    body,
    link: '/tasks',
    actor: SYSTEM,
  });

async function notifyOfFirstRefusal(tx: Tx, session: SiteSignIn) {
  if (await partsOf(tx, session).where('kind', '=', 'refused').executeTakeFirst()) return;
  await notifyAuthor(tx, session, 'You get it back, with the reason, when you next sign in on a site device.');
}

export async function takeItem(
  ctx: Context,
  session: SiteSignIn,
  partId: string,
  { bytes, sentAt }: { bytes: AsyncIterable<Buffer>; sentAt: string },
): Promise<void> {
  const item = readItem(unseal(ctx, session, partId, await buffer(bytes)));
  if (await hasArrived(ctx, session, partId)) return;
  const [author, files] = [await authorOf(ctx, session), await filesNamedIn(ctx, session, item)];

  async function send(call: NonNullable<LeftItem['call']>): Promise<ErrorBody | null> {
    const reason = author.isActive ? await reasonToHold(ctx, session, item) : accountDisabled().body;
    if (reason) return reason;
    try {
      await replayCall(ctx, author.actor, call, { files, sentAt });
      return null;
    } catch (error) {
      // The device tries these again later.
      if (!(error instanceof ApiError) || error.status === 429 || error.status >= 500) throw error;
      return error.body;
    }
  }

  // Every call is safe to repeat, so a crash between it and the record below does no harm.
  const problem = item.call ? await send(item.call) : null;
  await ctx.write(async (tx) => {
    if (item.call && !problem) return recordPart(tx, session, { partId, kind: 'sent', subject: null, content: null });
    if (problem && author.isActive) await notifyOfFirstRefusal(tx, session);
    const content = JSON.stringify({ stored: item.stored, problem, files });
    await recordPart(tx, session, {
      partId,
      kind: problem ? 'refused' : 'kept',
      subject: item.subject ?? null,
      content,
    });
  });
}

export async function endSiteSignIn(
  tx: Tx,
  session: SiteSignIn,
  { isEmpty, hasLostParts }: { isEmpty: boolean; hasLostParts?: boolean },
): Promise<void> {
  const { id, userId, deviceName: device } = session;
  if (await closeSessions(tx, (row) => row('id', '=', id), 'sessionExpired')) {
    const actor = { kind: 'user', id: userId } as const;
    await recordAudit(tx, { action: 'signIn.signedOut', actor, subjectId: userId, details: { device } });
  }
  if (!isEmpty) return;
  if (hasLostParts)
    await notifyAuthor(tx, session, 'Some of it could not be read. Check what you last did there, and do it again.');
  await tx.db.updateTable('sessions').set({ siteDeviceId: null }).where('id', '=', id).execute();
}
