import { DAY, ISSUED_CREDENTIAL_DAYS } from '@muster/contract';
import { mailSent } from '../../platform';

/** An invitation may wait for days in the mail queue, so its time counts from when the relay took it. */
export const startInvitationPeriod = mailSent.listen(async ({ db, now }, { userId, purpose }) => {
  if (purpose !== 'invitation') return;
  await db
    .updateTable('passwordLinks')
    .set({ expiresAt: now() + ISSUED_CREDENTIAL_DAYS * DAY })
    .where((link) => link.and({ userId, isInvitation: 1 }))
    .execute();
});
