import type { PersonRef, Submission } from '@muster/contract';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { Avatar, SectionLabel, Text, View, type Tone } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { SUBMISSION_STATES } from './wording';

interface Step {
  person: PersonRef;
  label: string;
  tone?: Tone;
  at?: string | null;
  comment?: string | null;
}

function stepOf({ history, submitterId, waitingFor, state, can }: Submission, person: PersonRef): Step {
  const event = history.find(({ approverId }) => approverId === person.id);
  if (event) return { person, ...event, ...SUBMISSION_STATES[event.decision] };
  if (person.id === submitterId) return { person, label: 'Skipped, as the submitter' };
  if (person.id !== waitingFor?.id)
    return { person, label: state === 'pending' ? 'Not asked yet' : 'No decision needed' };
  return waitingFor.isDisabled
    ? { person, label: 'Account disabled', tone: 'danger' }
    : { person, label: can.decide ? 'Your turn' : 'Deciding now', tone: 'link' };
}

export function SubmissionHistory({ submission }: { submission: Submission }) {
  const now = useNow();
  const { submitter, approvers, state, submittedAt, updatedAt } = submission;
  const steps: Step[] = [
    { person: submitter, label: 'Submitted', at: submittedAt },
    ...approvers.map((person) => stepOf(submission, person)),
    ...(state === 'withdrawn' ? [{ person: submitter, label: 'Withdrawn', at: updatedAt }] : []),
  ];
  return (
    <View className="gap-3 pt-2">
      <SectionLabel>History</SectionLabel>
      {steps.map(({ person, label, tone = 'muted', at, comment }, place) => (
        <View key={place} className="flex-row gap-3">
          <Avatar of={person} size={40} />
          <View className="flex-1">
            <View className="flex-row items-center gap-2">
              <Text weight="medium" numberOfLines={1} className="shrink">
                {person.name}
              </Text>
              <ExternalBadge person={person} />
            </View>
            <Text size="detail" tone={tone}>
              {joinDetails(label, at && formatMoment(at, now))}
            </Text>
            {!!comment && (
              <Text selectable className="pt-1">
                {comment}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
