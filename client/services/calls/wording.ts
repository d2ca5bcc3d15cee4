import { CALL_MOVED, isOnCall, type Attendee, type Call } from '@muster/contract';
import { countOf } from '@/utils/text';

export const CONNECTION_LOST = 'The call ended because the connection was lost.';

export const findAttendee = (call: Call, userId?: string) => call.attendees.find(({ person }) => person.id === userId);
export const othersIn = (call: Call, myId?: string) => call.attendees.filter(({ person }) => person.id !== myId);

export const kindLabel = ({ kind }: Pick<Call, 'kind'>) => (kind === 'video' ? 'Video call' : 'Voice call');

export const callTitle = (call: Call, myId: string) =>
  call.groupName ??
  othersIn(call, myId)
    .filter(isOnCall)
    .map(({ person }) => person.name)
    .join(', ');

/** Who is calling, as in "Ana Ribeiro and 2 others". */
export function callersOf(call: Call) {
  const present = call.attendees.filter(({ status }) => status === 'joined').map(({ person }) => person);
  const caller = present.find(({ id }) => id === call.startedBy) ?? present[0]!;
  const names = present.length > 1 ? `${caller.name} and ${countOf(present.length - 1, 'other')}` : caller.name;
  return { caller, names };
}

const ABSENCES: Partial<Record<Attendee['status'], string>> = {
  declined: 'declined the call',
  missed: 'did not answer',
  busy: 'is in another call',
  noRoom: 'could not join, as the call is full',
  lost: 'lost the connection',
};

export function whyAbsent({ person, status }: Attendee): string | undefined {
  return ABSENCES[status] && `${person.name} ${ABSENCES[status]}.`;
}

/** Why a call is over for someone who did not hang up. */
export function whyOver(call: Call, myId?: string): string {
  const status = findAttendee(call, myId)?.status;
  if (status === 'joined') return CALL_MOVED;
  if (status === 'removed') return 'You were removed from the call.';
  if (status === 'lost') return CONNECTION_LOST;
  const [other, ...more] = othersIn(call, myId);
  if (more.length > 0) return call.answeredAt ? 'Call ended' : 'Nobody answered.';
  return (other && whyAbsent(other)) ?? 'Call ended';
}
