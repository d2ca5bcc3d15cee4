import { MINUTE } from '@muster/contract';
import { accessPerson } from '../../directory';
import { hashToken, notSignedIn, randomToken, type Scope, type Tx } from '../../platform';
import { requireActive } from '../access';
import type { Proof } from '../methods';
import type { TicketRow } from '../tables';

const TICKET_LIFETIME_MS = 15 * MINUTE;

/** Stands for a sign-in that has a step to go. */
export async function issueTicket(tx: Tx, userId: string, step: TicketRow['step'], proof?: Proof, secret?: string) {
  const ticket = randomToken();
  await tx.db
    .insertInto('signInTickets')
    .values({
      tokenHash: hashToken(ticket),
      userId,
      step,
      secret: secret ?? null,
      proof: proof ? JSON.stringify(proof) : null,
      expiresAt: tx.now() + TICKET_LIFETIME_MS,
    })
    .execute();
  return ticket;
}

/** Loads a ticket under its owner's lock, so that it cannot be spent twice. */
export async function accessTicket(scope: Scope, token: string) {
  const query = scope.db
    .selectFrom('signInTickets')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', scope.now());
  const ticket = await query.executeTakeFirst();
  const user = ticket && (await accessPerson(scope, ticket.userId));
  if (!ticket || !user || !(await query.executeTakeFirst())) {
    throw notSignedIn('That step took too long. Sign in again.', 'ticketExpired');
  }
  requireActive(scope, user);
  const proof: Proof = ticket.proof ? JSON.parse(ticket.proof) : { method: user.signInMethod, isFresh: true };
  return { ...ticket, user, proof };
}
