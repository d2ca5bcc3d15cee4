import type { Call } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { loadGroups } from '../groups';
import { isoTime, optionalIsoTime, type Scope } from '../platform';
import { attendeesOf, loadCallRow } from './queries';

export async function loadCall(scope: Scope, id: string): Promise<Call> {
  const call = await loadCallRow(scope, id);
  const groups = await loadGroups(scope, [call.conversationId]);
  const attendees = await attendeesOf(scope, id);
  const refOf = await loadPersonRefs(
    scope,
    attendees.map(({ userId }) => userId),
  );
  return {
    ...call,
    groupName: groups.get(call.conversationId)!.name,
    startedAt: isoTime(call.startedAt),
    answeredAt: optionalIsoTime(call.answeredAt),
    endedAt: optionalIsoTime(call.endedAt),
    participants: attendees
      .filter(({ status, joinedAt }) => (call.endedAt === null ? status === 'joined' : joinedAt !== null))
      .map(({ userId }) => userId),
    attendees: attendees.map(({ userId, status, joinedAt, muted, camera, line }) => ({
      person: refOf(userId),
      status,
      joinedAt: optionalIsoTime(joinedAt),
      muted: Boolean(muted),
      camera: Boolean(camera),
      line,
    })),
  };
}
