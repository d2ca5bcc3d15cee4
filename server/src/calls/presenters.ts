import type { Call, OngoingCall } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { loadGroups } from '../groups';
import { isoTime, optionalIsoTime, type Scope, type UserActor } from '../platform';
import { attendeesOf, liveCallsIn, loadCallRow } from './queries';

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

/** A direct chat's call is for those who were rung, so it is not shown. */
export async function loadOngoingCalls(scope: Scope, actor: UserActor, groupIds: string[]): Promise<OngoingCall[]> {
  const groups = [...(await loadGroups(scope, groupIds, actor.id)).values()].filter(({ role }) => role !== null);
  return Promise.all(
    groups.map(async ({ id, name }) => {
      const [call] = name === null ? [] : await liveCallsIn(scope, id);
      return { id, call: call ? { id: call.id, kind: call.kind } : null };
    }),
  );
}
