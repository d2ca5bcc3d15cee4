import { WAITS_FOR_ANSWER } from '@muster/contract';
import type { ChecklistItem, Task, TaskAspect } from '@muster/contract';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { AttachmentList } from '@/components/files/AttachmentList';
import { Button, Card, Icon, Sheet, Text, View } from '@/components/ui';
import { goesWith, useFailedEntries, useUnsaved } from '@/hooks/tasks/useUnsaved';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { discardEntry, retryEntry, type OutboxEntry } from '@/services/offline/outbox';
import { conflictIn, keepAnswer, resolveConflict, rewordedStepIn } from '@/services/tasks/conflicts';
import { draftOf, prefilledDraft } from '@/services/tasks/draft';
import { applyChanges } from '@/services/tasks/pending';
import { filesOf } from '@/services/tasks/requests';
import type { TaskChange } from '@/services/tasks/taskChange';
import { toast } from '@/services/toast';
import { countOf } from '@/utils/text';
import {
  assigneeLabel,
  CHECKER_LABELS,
  dueLabel,
  PRIORITY_LABELS,
  reminderLabel,
  repeatLabel,
  STATUS_LABELS,
} from './wording';

type Entry = OutboxEntry<TaskChange>;

const VALUE_OF: Record<TaskAspect, (task: Task, now: number, change: TaskChange) => string | null> = {
  title: (task) => task.title,
  description: (task) => task.description,
  assignee: (task) => assigneeLabel(draftOf(task).assignee),
  due: dueLabel,
  priority: (task) => PRIORITY_LABELS[task.priority],
  repeat: (task) => task.repeat && repeatLabel(task.repeat),
  reminder: (task) => reminderLabel(task.reminderMinutes, task.dueDate !== null),
  checklist: (task) => task.checklist.map(({ text }) => `• ${text}`).join('\n'),
  checkedBy: (task) => task.checkedBy && CHECKER_LABELS[task.checkedBy],
  status: (task, _, change) =>
    STATUS_LABELS[('scope' in change && change.scope === 'mine' && task.myStatus) || task.status],
};

function ConflictChoice({ entry }: { entry: Entry }) {
  const { task, conflicts } = conflictIn(entry)!;
  const now = useNow();
  const sides = { theirs: task, mine: applyChanges(task, [entry.payload], useMe())! };
  return (
    <View className="flex-row flex-wrap gap-2">
      {(['theirs', 'mine'] as const).map((side) => (
        <View key={side} className="grow basis-32 justify-between gap-2 rounded-xl bg-base p-3">
          <View className="gap-1">
            <Text size="detail" tone="muted">
              {side === 'mine' ? 'Yours' : 'Theirs'}
            </Text>
            {conflicts.map((aspect) => (
              <Text key={aspect} selectable>
                {VALUE_OF[aspect](sides[side], now, entry.payload) || 'None'}
              </Text>
            ))}
          </View>
          <Button variant="secondary" label={`Keep ${side}`} onPress={() => resolveConflict(entry, side)} />
        </View>
      ))}
    </View>
  );
}

function typedText(change: TaskChange): string {
  if (change.type === 'comment') return change.body;
  if (change.type === 'tick') return String(change.value ?? '');
  if (change.type === 'status') return change.reason ?? '';
  if (change.type !== 'create' && change.type !== 'edit') return '';
  const { title, description, checklist = [] } = change.fields;
  return [title, description, ...checklist.map(({ text }) => `• ${text}`)].filter(Boolean).join('\n');
}

function RefusedChange({ entry }: { entry: Entry }) {
  const me = useMe();
  const { open } = useOpen();
  const together = [entry, ...useFailedEntries(entry.payload.taskId).filter((other) => goesWith(other, entry))];
  const changes = together.map(({ payload }) => payload);
  const text = changes.map(typedText).filter(Boolean).join('\n');
  const unsentTask = applyChanges(undefined, changes, me);
  const discard = () => together.forEach(discardEntry);
  function edit(task: Task) {
    const { attachments, messageId } = changes.find((change) => change.type === 'create')!;
    prefilledDraft.write({ draft: draftOf(task), attachments, messageId });
    open(`/tasks/new?draft=${task.id}`);
    discard();
  }
  const copy = () => setStringAsync(text).then(() => toast.done('Copied'), toast.problem);
  return (
    <>
      {!!text && (
        <Text selectable className="rounded-xl bg-base p-3">
          {text}
        </Text>
      )}
      <AttachmentList attachments={changes.flatMap(filesOf)} />
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" label="Try again" onPress={() => together.forEach(retryEntry)} />
        {unsentTask && <Button variant="secondary" label="Edit" onPress={() => edit(unsentTask)} />}
        {!!text && <Button variant="secondary" label="Copy text" onPress={copy} />}
        <Button variant="dangerOutline" label="Discard" onPress={discard} />
      </View>
    </>
  );
}

function RewordedStep({ entry, step }: { entry: Entry; step: ChecklistItem }) {
  const seenText = entry.payload.type === 'tick' && entry.payload.seenText;
  return (
    <>
      <View className="gap-1 rounded-xl bg-base p-3">
        <Text size="detail" tone="muted">
          You answered
        </Text>
        <Text selectable>{[seenText, typedText(entry.payload)].filter(Boolean).join(': ')}</Text>
        <AttachmentList attachments={filesOf(entry.payload)} />
        <Text size="detail" tone="muted" className="pt-1">
          It now reads
        </Text>
        <Text selectable>{step.text}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" label="My answer still holds" onPress={() => keepAnswer(entry)} />
        <Button variant="dangerOutline" label="Discard it" onPress={() => discardEntry(entry)} />
      </View>
    </>
  );
}

function Remedy({ entry }: { entry: Entry }) {
  const step = rewordedStepIn(entry);
  if (step) return <RewordedStep entry={entry} step={step} />;
  return conflictIn(entry) ? <ConflictChoice entry={entry} /> : <RefusedChange entry={entry} />;
}

const SUBJECTS: Record<TaskChange['type'], string> = {
  create: 'The new task',
  edit: 'Your edit to',
  status: 'Your change of status on',
  tick: 'Your answer on',
  comment: 'Your comment on',
  delete: 'Deleting',
  restore: 'Restoring',
};

/** Changes that the server refused or that clash with someone else's, each with its ways forward. */
export function UnsavedChanges({ taskId }: { taskId?: string }) {
  const held = useFailedEntries(taskId).filter(({ problem }) => problem!.code === WAITS_FOR_ANSWER);
  return useUnsaved(taskId).map((entry) => (
    <Card key={entry.key}>
      <View role="alert" className="flex-row gap-2">
        <Icon name="error-outline" size={20} color="danger" />
        <View className="flex-1">
          <Text weight="medium">
            {SUBJECTS[entry.payload.type]} “{entry.payload.title}” was not saved
          </Text>
          <Text tone="muted">{entry.problem!.message}</Text>
        </View>
      </View>
      <Remedy entry={entry} />
      {held.some(({ payload }) => payload.taskId === entry.payload.taskId) && entry.payload.type === 'tick' && (
        <Text size="detail" tone="muted">
          Your finish waits for this, and still counts from when you tapped it.
        </Text>
      )}
    </Card>
  ));
}

function UnsavedSheetButton({ count }: { count: number }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="error-outline"
        className="mx-4 mt-2.5"
        label={`${countOf(count, 'change')} not saved`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Changes not saved" onClose={() => setOpen(false)}>
          <UnsavedChanges />
        </Sheet>
      )}
    </>
  );
}

export function UnsavedChangesButton() {
  const { length } = useUnsaved();
  return length > 0 && <UnsavedSheetButton count={length} />;
}
