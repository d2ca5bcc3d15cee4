import { isOnCall, type Attendee, type Call } from '@muster/contract';

export const ownPlace = (call: Call, myId?: string) => call.attendees.find(({ person }) => person.id === myId);
export const othersIn = (call: Call, myId?: string) => call.attendees.filter(({ person }) => person.id !== myId);

export const kindLabel = ({ kind }: Pick<Call, 'kind'>) => (kind === 'video' ? 'Video call' : 'Voice call');

export const callTitle = (call: Call, myId: string) =>
  call.groupName ??
  othersIn(call, myId)
    .filter(isOnCall)
    .map(({ person }) => person.name)
    .join(', ');

const ABSENCES: Partial<Record<Attendee['status'], string>> = {
  declined: 'declined the call',
  missed: 'did not answer',
  busy: 'is in another call',
  lost: 'lost the connection',
};

export function whyAbsent({ person, status }: Attendee): string | undefined {
  return ABSENCES[status] && `${person.name} ${ABSENCES[status]}.`;
}

/** Why a call is over for someone who did not hang up. */
export function whyOver(call: Call, myId?: string): string {
  const status = ownPlace(call, myId)?.status;
  if (status === 'joined') return 'The call moved to another device.';
  if (status === 'removed') return 'You were removed from the call.';
  if (status === 'lost') return 'The call ended because the connection was lost.';
  const [other, ...more] = othersIn(call, myId);
  if (more.length > 0) return call.answeredAt ? 'Call ended' : 'Nobody answered.';
  return (other && whyAbsent(other)) ?? 'Call ended';
}
