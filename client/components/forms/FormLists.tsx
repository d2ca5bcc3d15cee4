import type { ListedSubmission } from '@muster/contract';
import { useState } from 'react';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { TabHeader } from '@/components/shell/TabHeader';
import { Avatar, Icon, IconButton, PagedList, Row, Screen, Segmented, Tag, Text, View } from '@/components/ui';
import { useFormTemplates } from '@/hooks/forms/useFormTemplates';
import { useSubmissions } from '@/hooks/forms/useSubmissions';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { formatRecent } from '@/utils/dates';
import { SUBMISSION_STATES } from './wording';

const TABS = { toFill: 'To fill', mine: 'My submissions', toApprove: 'To approve' };
const NO_SUBMISSIONS = {
  mine: { icon: 'outbox', title: 'No submissions yet', message: 'Forms that you send or save as drafts appear here.' },
  toApprove: { icon: 'task-alt', title: 'Nothing to approve', message: 'You are notified when it is your turn.' },
} as const;

const formTile = (
  <View className="h-12 w-12 items-center justify-center rounded-xl bg-field">
    <Icon name="description" color="link" />
  </View>
);

function FormsToFill() {
  const { open, isOpen } = useOpen();
  const forms = useFormTemplates();
  return (
    <PagedList
      query={forms}
      items={forms.items}
      keyExtractor={(form) => form.id}
      empty={{
        icon: 'description',
        title: 'No forms shared with you.',
        action: { label: 'Build a form', onPress: () => open('/forms/new') },
      }}
      renderItem={({ item: form }) => (
        <Row
          title={form.title}
          titleExtra={!form.active && <Tag label="Closed" />}
          subtitle={form.can.edit ? 'Your form' : `From ${form.owner.name}`}
          leading={formTile}
          selected={isOpen(`/forms/${form.id}`)}
          onPress={() => open(`/forms/${form.id}`)}
        />
      )}
    />
  );
}

function SubmissionStatus({ submission: { state, waitingFor, submitter, can } }: { submission: ListedSubmission }) {
  const isStuck = waitingFor?.isDisabled;
  const wait = waitingFor && (isStuck ? 'Approver’s account is disabled' : `With ${waitingFor.name}`);
  return (
    <View className="flex-row items-center gap-2 pt-0.5">
      {!can.decide && <Tag {...SUBMISSION_STATES[state]} />}
      <Text
        size={can.decide ? 'body' : 'detail'}
        tone={isStuck ? 'danger' : 'muted'}
        numberOfLines={1}
        className="shrink"
      >
        {can.decide ? submitter.name : wait}
      </Text>
      {can.decide && <ExternalBadge person={submitter} />}
    </View>
  );
}

function Submissions({ filter }: { filter: keyof typeof NO_SUBMISSIONS }) {
  const now = useNow();
  const { open, isOpen } = useOpen();
  const submissions = useSubmissions(filter);
  return (
    <PagedList
      query={submissions}
      items={submissions.items}
      keyExtractor={(submission) => submission.id}
      empty={NO_SUBMISSIONS[filter]}
      renderItem={({ item }) => (
        <Row
          title={item.title}
          subtitle={<SubmissionStatus submission={item} />}
          leading={filter === 'mine' ? formTile : <Avatar of={item.submitter} />}
          trailing={
            <Text size="detail" tone="muted">
              {formatRecent(item.updatedAt, now)}
            </Text>
          }
          selected={isOpen(`/forms/submissions/${item.id}`)}
          onPress={() => open(`/forms/submissions/${item.id}`)}
        />
      )}
    />
  );
}

export function FormLists() {
  const { open } = useOpen();
  const [tab, setTab] = useState<keyof typeof TABS>('toFill');
  return (
    <Screen
      list
      header={
        <TabHeader title="Forms">
          <IconButton name="add" label="New form" onPress={() => open('/forms/new')} />
        </TabHeader>
      }
    >
      <View className="px-4 pb-2">
        <Segmented label="Forms to show" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'toFill' ? <FormsToFill /> : <Submissions key={tab} filter={tab} />}
    </Screen>
  );
}
