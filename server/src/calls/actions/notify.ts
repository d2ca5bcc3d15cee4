import { loadGroups, membersAmong } from '../../groups';
import { notify } from '../../notifications';
import type { Tx } from '../../platform';
import type { AttendeeRow, CallRow } from '../tables';

/** The notification opens the chat or, for a guest from outside it, the person who rang. */
export async function notifyMissed(tx: Tx, call: CallRow, missed: Pick<AttendeeRow, 'userId' | 'rungBy'>[]) {
  for (const callerId of new Set(missed.map(({ rungBy }) => rungBy))) {
    const userIds = missed.filter(({ rungBy }) => rungBy === callerId).map(({ userId }) => userId);
    const caller = await tx.db.selectFrom('users').select('name').where('id', '=', callerId).executeTakeFirstOrThrow();
    const memberIds = await membersAmong(tx, call.conversationId, userIds);
    const groupName = (await loadGroups(tx, [call.conversationId])).get(call.conversationId)!.name;
    const content = {
      kind: 'call',
      targetType: 'call',
      targetId: call.id,
      actor: { kind: 'user' as const, id: callerId },
      title: `Missed ${call.kind} call`,
      body: `From ${caller.name}`,
    } as const;
    await notify(tx, memberIds, {
      ...content,
      ...(groupName && { body: `${content.body} in ${groupName}` }),
      containerId: call.conversationId,
      link: `/chats/${call.conversationId}`,
    });
    const guestIds = userIds.filter((id) => !memberIds.includes(id));
    await notify(tx, guestIds, { ...content, link: `/directory/${callerId}` });
  }
}
