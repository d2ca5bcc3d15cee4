import { MAX_PASSKEYS, type EditBase } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson, type UserRow } from '../../directory';
import {
  conflict,
  forbidden,
  invalid,
  mergeEdit,
  newId,
  notFound,
  type Scope,
  type Tx,
  type UserActor,
} from '../../platform';
import { requireFullSignIn, requireRecentAuth, userRef } from '../access';
import { countRecoveryCodes, replaceRecoveryCodes } from '../methods/authenticator';
import { passkeysOf } from '../methods/passkey';
import type { NewPasskey, UsedPasskey } from '../methods/passkey/ceremonies';
import { settleRemoval } from '../methods/secondFactors';
import { IF_UNEXPECTED, notifyAccount } from '../notices';
import type { Device } from '../sessions/devices';
import { accessTicket } from '../sessions/tickets';
import type { PasskeyRow } from '../tables';
import { admit, nextStep } from './signIn';

async function accessPasskey(scope: Scope, actor: UserActor, id: string): Promise<PasskeyRow> {
  const passkey = (await passkeysOf(scope, actor.id)).find((own) => own.id === id);
  if (!passkey) throw notFound('passkey');
  return passkey;
}

export async function requireRoomForPasskey(scope: Scope, userId: string): Promise<void> {
  if ((await passkeysOf(scope, userId)).length < MAX_PASSKEYS) return;
  throw conflict(`You can have ${MAX_PASSKEYS} passkeys. Remove one first.`);
}

const record = (tx: Tx, action: string, { userId, name }: PasskeyRow) =>
  recordAudit(tx, { action, actor: userRef(userId), subjectId: userId, details: { name } });

/** Someone's first second factor comes with recovery codes. The caller holds the person's lock. */
export async function addPasskey(tx: Tx, user: UserRow, name: string, { columns, spendChallenge }: NewPasskey) {
  const earlier = await tx.db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', columns.credentialId)
    .executeTakeFirst();
  if (earlier?.userId === user.id) return { passkey: earlier };
  if (earlier) throw conflict('This passkey belongs to another account.');
  await requireRoomForPasskey(tx, user.id);
  await spendChallenge(tx);
  const passkey = { ...columns, id: newId(), userId: user.id, name, createdAt: tx.now(), lastUsedAt: null };
  await tx.db.insertInto('passkeys').values(passkey).execute();
  // A sign-in that was waiting to add a second factor must now show this one.
  await tx.db.deleteFrom('signInTickets').where('userId', '=', user.id).execute();
  await record(tx, 'secondFactor.passkeyAdded', passkey);
  await notifyAccount(tx, user, { title: 'A passkey was added to your account', body: IF_UNEXPECTED });
  const hasCodes = (await countRecoveryCodes(tx, user.id)) > 0;
  return { passkey, recoveryCodes: hasCodes ? undefined : await replaceRecoveryCodes(tx, user.id) };
}

export async function renamePasskey(
  tx: Tx,
  actor: UserActor,
  id: string,
  edit: { name: string; base?: EditBase },
): Promise<PasskeyRow> {
  await accessPerson(tx, actor.id);
  const passkey = await accessPasskey(tx, actor, id);
  requireFullSignIn(actor);
  const { name } = mergeEdit({ name: passkey.name }, edit);
  await tx.db.updateTable('passkeys').set({ name }).where('id', '=', id).execute();
  return { ...passkey, name };
}

export async function removePasskey(tx: Tx, actor: UserActor, id: string): Promise<void> {
  const user = await accessPerson(tx, actor.id);
  const passkey = await accessPasskey(tx, actor, id);
  await requireRecentAuth(tx, actor);
  await tx.db.deleteFrom('passkeys').where('id', '=', id).execute();
  await settleRemoval(tx, user);
  await record(tx, 'secondFactor.passkeyRemoved', passkey);
  await notifyAccount(tx, user, { title: 'A passkey was removed from your account', body: IF_UNEXPECTED });
}

/** Alone it is both factors. For linked staff it only follows their work sign-in, so the directory still decides who gets in. */
export async function signInWithPasskey(tx: Tx, spendPasskey: UsedPasskey, token: string | undefined, device: Device) {
  if (!token) {
    const user = await spendPasskey(tx);
    if (user.signInMethod !== 'password') {
      throw forbidden('Sign in with your work account first. Your passkey is then the second step.', 'workSignInFirst');
    }
    return nextStep(tx, user, device, { method: 'passkey', isFresh: true, hasSecondFactor: true });
  }
  const { step, user, proof, tokenHash } = await accessTicket(tx, token);
  if (step !== 'code') throw invalid('This step does not take a passkey.');
  await spendPasskey(tx, user.id);
  await tx.db.deleteFrom('signInTickets').where('tokenHash', '=', tokenHash).execute();
  return nextStep(tx, user, device, { ...proof, hasSecondFactor: true });
}

export async function accessEnrolmentTicket(scope: Scope, token: string) {
  const ticket = await accessTicket(scope, token);
  if (ticket.step !== 'enrol' && ticket.step !== 'passkey') throw invalid('This step does not add a passkey.');
  return ticket;
}

export async function enrolPasskey(tx: Tx, token: string, newPasskey: NewPasskey, device: Device) {
  const { user, proof, tokenHash } = await accessEnrolmentTicket(tx, token);
  const { recoveryCodes } = await addPasskey(tx, user, device.name, newPasskey);
  await tx.db.deleteFrom('signInTickets').where('tokenHash', '=', tokenHash).execute();
  return { ...(await admit(tx, user, device, proof)), recoveryCodes };
}
