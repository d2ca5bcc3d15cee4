import type { FieldDef, Submission } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { AttachmentList } from '@/components/files/AttachmentList';
import { RichText } from '@/components/mentions';
import {
  Button,
  Card,
  FieldFrame,
  IconButton,
  Loaded,
  Notice,
  PageHeader,
  Screen,
  ScrollBody,
  Tag,
  Text,
  View,
} from '@/components/ui';
import { useDeleteDraft } from '@/hooks/forms/useDeleteDraft';
import { useSubmission } from '@/hooks/forms/useSubmission';
import { useWithdrawSubmission } from '@/hooks/forms/useWithdrawSubmission';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { entryIn } from '@/services/forms/entries';
import { formatDate } from '@/utils/dates';
import { AnswerSheet } from './AnswerSheet';
import { DecisionPanel } from './DecisionPanel';
import { SubmissionHistory } from './SubmissionHistory';
import { SUBMISSION_STATES } from './wording';

function GivenAnswer({ submission, field }: { submission: Submission; field: FieldDef }) {
  const entry = entryIn(submission, field);
  if (entry === undefined) return <Text tone="muted">No answer</Text>;
  if (Array.isArray(entry)) return <AttachmentList attachments={entry} />;
  if (typeof entry === 'object')
    return <Text selectable>{`${formatDate(entry.start!)} – ${formatDate(entry.end!)}`}</Text>;
  return <RichText selectable text={field.type === 'date' ? formatDate(entry) : entry} />;
}

function SentSubmission({ submission }: { submission: Submission }) {
  const { id, title, state, fields, waitingFor, can } = submission;
  useMarkSeen([id]);
  const withdraw = useWithdrawSubmission(id);
  return (
    <ScrollBody>
      <View className="gap-2">
        <Text role="heading" size="title">
          {title}
        </Text>
        <View className="flex-row items-center gap-2">
          <Tag {...SUBMISSION_STATES[state]} />
          <Text tone="muted" className="shrink">
            From {submission.submitter.name} · Form version {submission.templateVersion}
          </Text>
        </View>
      </View>
      {waitingFor?.isDisabled && (
        <Notice
          text={`This is waiting for ${waitingFor.name}, whose account is disabled.${
            can.withdraw ? ' You can withdraw it, and submit again once the form has another approver.' : ''
          }`}
        />
      )}
      <Card>
        {fields.map((field) => (
          <FieldFrame key={field.key} label={field.label}>
            <GivenAnswer submission={submission} field={field} />
          </FieldFrame>
        ))}
      </Card>
      <SubmissionHistory submission={submission} />
      {can.decide && <DecisionPanel id={id} />}
      {can.withdraw && (
        <Button
          variant="dangerOutline"
          label="Withdraw submission"
          className="mt-2"
          loading={withdraw.isPending}
          onPress={withdraw.run}
        />
      )}
    </ScrollBody>
  );
}

export function SubmissionPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSubmission(id);
  const draft = query.data?.state === 'draft' ? query.data : undefined;
  const discard = useDeleteDraft();
  return (
    <Screen
      header={
        <PageHeader back="/forms" besideList title={draft && 'Draft'}>
          {draft && <IconButton name="delete-outline" label="Delete draft" onPress={() => discard.run(draft)} />}
        </PageHeader>
      }
    >
      <Loaded query={query}>
        {(submission) =>
          draft ? (
            <AnswerSheet key={`${id}:${draft.templateVersion}`} {...draft} draft={draft} />
          ) : (
            <SentSubmission key={id} submission={submission} />
          )
        }
      </Loaded>
    </Screen>
  );
}
