import { submissionRoutes, type FieldDef, type Submission } from '@muster/contract';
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
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { goBack } from '@/hooks/useOpen';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';
import { api } from '@/services/api';
import { entryIn, unsentEntries } from '@/services/forms/entries';
import { storeSubmission } from '@/services/forms/live';
import { refetch } from '@/services/offline/cache';
import { askToConfirm } from '@/stores/prompts';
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
  const withdraw = useAction(async () => {
    const message = 'Nobody will be able to approve it afterwards.';
    if (await askToConfirm({ title: 'Withdraw this submission?', message, action: 'Withdraw', destructive: true }))
      storeSubmission(await api(submissionRoutes.withdraw, { params: { id } }));
  });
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
  // No event says that an approver's account was disabled.
  const query = useRenewedWhileWatched(
    useApiQuery(submissionRoutes.get, { params: { id } }, { keep: true, alwaysFresh: true }),
  );
  const draft = query.data?.state === 'draft' ? query.data : undefined;
  const discard = useAction(async (discarded: Submission) => {
    if (!(await askToConfirm({ title: 'Delete this draft?', action: 'Delete', destructive: true }))) return;
    await api(submissionRoutes.discard, { params: { id } });
    unsentEntries(discarded.templateId, discarded.fields, discarded).remove();
    void refetch(submissionRoutes.list);
    goBack('/forms');
  });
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
            <AnswerSheet key={`${id}:${draft.updatedAt}`} {...draft} draft={draft} />
          ) : (
            <SentSubmission key={id} submission={submission} />
          )
        }
      </Loaded>
    </Screen>
  );
}
