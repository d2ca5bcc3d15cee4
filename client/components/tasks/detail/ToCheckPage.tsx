import { isLateAt, type ChecklistItem, type WorkToCheck } from '@muster/contract';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AttachmentList } from '@/components/files/AttachmentList';
import { RichText } from '@/components/mentions';
import { PersonName } from '@/components/tasks/PersonName';
import { TextButton } from '@/components/tasks/TextButton';
import { answerByline } from '@/components/tasks/wording';
import {
  Icon,
  IconButton,
  Loaded,
  PageHeader,
  Placeholder,
  Screen,
  ScrollBody,
  SectionLabel,
  Text,
  View,
} from '@/components/ui';
import { useToCheck, useToCheckCount } from '@/hooks/tasks/useToCheck';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { goBack } from '@/hooks/useOpen';
import { taskPath } from '@/services/tasks/work';
import { formatWhen } from '@/utils/dates';
import { countOf, joinDetails } from '@/utils/text';
import { ReviewBar } from './ReviewBar';
import { StepAnswerView } from './StepInputs';

function Answer({ step, now }: { step: ChecklistItem; now: number }) {
  const byline = answerByline(step, now);
  if (step.kind === 'tick') {
    return (
      <View aria-label={`${step.text}: ${step.done ? 'done' : 'not done'}`} role="group" className="flex-row gap-2">
        <Icon
          name={step.done ? 'check-box' : 'check-box-outline-blank'}
          size={20}
          color={step.done ? 'link' : 'muted'}
        />
        <Text className="flex-1">{joinDetails(step.answeredText ?? step.text, !step.done && 'not done')}</Text>
      </View>
    );
  }
  return (
    <View className="gap-1.5">
      <SectionLabel>{step.text}</SectionLabel>
      {step.done ? <StepAnswerView large step={step} /> : <Text tone="muted">No answer</Text>}
      {!!byline && (
        <Text size="detail" tone="muted">
          {byline}
        </Text>
      )}
    </View>
  );
}

function FinishedWork({ task, person, finishedAt }: WorkToCheck) {
  const [now, viewerId] = [useNow(), useMe().id];
  const timing = task.dueAt ? (isLateAt(finishedAt, task) ? ', late' : ', on time') : '';
  return (
    <ScrollBody>
      <Text role="heading" aria-level={2} size="title">
        {task.title}
      </Text>
      <View className="-my-1 flex-row items-center gap-3">
        <PersonName
          person={person}
          detail={joinDetails(task.groupName, `finished ${formatWhen(finishedAt, now)}${timing}`)}
        />
      </View>
      {task.checklist.map((step) => (
        <Answer key={step.id} step={step} now={now} />
      ))}
      {task.checklist.length === 0 && !!task.description && <RichText text={task.description} />}
      <AttachmentList attachments={task.attachments.filter(({ addedBy }) => addedBy === person.id)} />
      <TextButton
        label={task.commentCount > 0 ? `Open the task and ${countOf(task.commentCount, 'comment')}` : 'Open the task'}
        onPress={() => router.push(taskPath(task, viewerId))}
      />
    </ScrollBody>
  );
}

/** Finished work, one piece at a time. Deciding on one moves on to the next. */
export function ToCheckPage() {
  const queue = useToCheck();
  const { items, hasNextPage, isFetching, fetchNextPage } = queue;
  const [checked, setChecked] = useState(0);
  const [shown, setShown] = useState<{ id?: string; at: number }>({ at: 0 });
  // Work that arrives or goes elsewhere in the queue must not change what is under the buttons.
  const stillAt = items.findIndex(({ id }) => id === shown.id);
  const at = stillAt >= 0 ? stillAt : Math.max(0, Math.min(shown.at, items.length - 1));
  const current = items[at];
  if (current?.id !== shown.id || at !== shown.at) setShown({ id: current?.id, at });
  const needsMore = hasNextPage && !isFetching && at >= items.length - 2;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);
  const count = useToCheckCount();
  const total = checked + (hasNextPage ? Math.max(count, items.length) : items.length);
  return (
    <Screen
      header={
        <PageHeader
          title={current ? `To check · ${checked + at + 1} of ${total.toLocaleString()}` : 'To check'}
          back="/tasks"
          besideList
        >
          {items.length > 1 && (
            <>
              <IconButton
                name="chevron-left"
                label="Previous"
                disabled={at === 0}
                onPress={() => setShown({ at: at - 1 })}
              />
              <IconButton
                name="chevron-right"
                label="Skip for now"
                disabled={at === items.length - 1}
                onPress={() => setShown({ at: at + 1 })}
              />
            </>
          )}
        </PageHeader>
      }
    >
      <Loaded query={queue}>
        {() =>
          current ? (
            <>
              <FinishedWork key={current.id} {...current} />
              <ReviewBar
                task={current.task}
                name={current.person.name}
                onReviewed={() => setChecked((before) => before + 1)}
              />
            </>
          ) : (
            <Placeholder
              icon="task-alt"
              title={checked > 0 ? 'All checked' : 'Nothing to check'}
              message="Finished work that you asked to check appears here."
              action={{ label: 'Back to tasks', onPress: () => goBack('/tasks') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
