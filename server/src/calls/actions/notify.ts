import { conversationStream, type OngoingCall } from '@muster/contract';
import { sendMessage } from '../../chat';
import { loadGroups, lockGroups, membersAmong } from '../../groups';
import { notify } from '../../notifications';
import { publish, type Job, type Tx } from '../../platform';
import { attendeesOf, loadCallRow } from '../queries';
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

export const publishOngoing = (tx: Tx, groupId: string, call: OngoingCall['call']) =>
  publish(tx, conversationStream(groupId), 'call:ongoing', { id: groupId, call });

/** Leaves a line in the chat of a call that a member missed. It is a job because a group's lock comes before the calls'. */
export const postMissedCallJob: Job<string> = {
  kind: 'calls.postMissed',
  label: 'Recording a missed call in its chat',
  async run(tx, callId) {
    const { conversationId, startedBy, kind, answeredAt } = await loadCallRow(tx, callId);
    await lockGroups(tx, conversationId);
    const missedIds = (await attendeesOf(tx, callId))
      .filter(({ status }) => ['missed', 'busy'].includes(status))
      .map(({ userId }) => userId);
    const members = await membersAmong(tx, conversationId, [startedBy, ...missedIds]);
    if (!members.includes(startedBy) || members.length < 2) return;
    const body = answeredAt === null ? `Missed ${kind} call` : `The ${kind} call has ended`;
    await sendMessage(tx, { id: startedBy }, { conversationId, body, clientId: `call:${callId}` }, { callId });
  },
};
