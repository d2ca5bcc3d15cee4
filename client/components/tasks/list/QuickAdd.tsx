import { taskFieldsSchema } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { AssigneeSheet } from '@/components/tasks/editor/AssigneeField';
import { PriorityField } from '@/components/tasks/editor/ContentFields';
import { DueFields } from '@/components/tasks/editor/DueFields';
import { RepeatField } from '@/components/tasks/editor/RepeatField';
import { assigneeLabel, dueLabel, PRIORITY_LABELS, repeatLabel } from '@/components/tasks/wording';
import { Button, Chip, FilledInput, Icon, Sheet, Text, Touchable, View } from '@/components/ui';
import { useQuickAdd } from '@/hooks/tasks/useQuickAdd';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { dueFields, prefilledDraft, queueNewTask } from '@/services/tasks/draft';
import { toast } from '@/services/toast';

/** One line that makes a task. What it understood shows as chips, and a chip opens its correction. */
export function QuickAdd() {
  const [correcting, setCorrecting] = useState<'due' | 'assignee' | 'priority'>();
  const [submission, setSubmission] = useState<'asked' | 'refused'>();
  const { text, type, draft, candidates, unsettledName, isWorking, correct } = useQuickAdd(submission !== undefined);
  const { open } = useOpen();
  const wide = useWide();
  const due = dueLabel(dueFields(draft.due), useNow());
  const { group } = draft.assignee;
  const close = () => setCorrecting(undefined);
  const titleProblem = taskFieldsSchema.shape.title.safeParse(draft.title).error?.issues[0]?.message;
  const problem = unsettledName ? `Choose who “@${unsettledName}” is.` : titleProblem && `Title: ${titleProblem}`;

  // Enter may come before the name has been looked up.
  useEffect(() => {
    if (submission !== 'asked' || isWorking) return;
    setSubmission(problem ? 'refused' : undefined);
    if (problem) return;
    const id = queueNewTask(draft);
    const whom = draft.assignee.person ?? draft.assignee.group;
    toast.done(whom ? `Assigned to ${whom.name}` : 'Task added', {
      label: 'Open',
      onPress: () => open(`/tasks/${id}`),
    });
    type('');
  }, [submission, isWorking, problem, draft, open, type]);

  function continueInEditor() {
    prefilledDraft.write({ draft });
    open(`/tasks/new?draft=${randomUUID()}`);
    type('');
  }

  const submit = () => text.trim() && setSubmission('asked');
  return (
    // At the foot of a phone, what was understood shows above the field.
    <View className={wide ? '' : 'flex-col-reverse pb-2.5'}>
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1">
          <FilledInput
            pill
            aria-label="Add a task"
            autoCorrect={false}
            placeholder={wide ? 'Add a task: “Order gloves Friday”' : 'Add a task'}
            returnKeyType="done"
            submitBehavior="submit"
            blurOnSubmit={false}
            maxLength={1000}
            value={text}
            onChangeText={(next) => (type(next), setSubmission(undefined))}
            onSubmitEditing={submit}
          />
        </View>
        <Touchable
          aria-label={text ? 'Save task' : 'New task'}
          onPress={text ? submit : () => open('/tasks/new')}
          className="h-11 w-11 items-center justify-center rounded-full bg-filled web:hover:brightness-95"
        >
          <Icon name={text ? 'arrow-upward' : 'add'} color="white" />
        </Touchable>
      </View>
      {draft.title !== '' && draft.title !== text.trim() && (
        <Text size="detail" tone="muted" className="px-4 py-1.5">
          Saves as “{draft.title}”
        </Text>
      )}
      {text !== '' && (
        <View className="flex-row flex-wrap gap-x-2">
          <Chip icon="event" label={due ?? 'No date'} onPress={() => setCorrecting('due')} />
          {draft.repeat && (
            <Chip icon="repeat" label={repeatLabel(draft.repeat)} onPress={() => setCorrecting('due')} />
          )}
          <Chip
            icon="person-outline"
            label={unsettledName ? `Who is @${unsettledName}?` : assigneeLabel(draft.assignee)}
            onPress={() => setCorrecting('assignee')}
          />
          {group && (
            <Chip
              icon="groups"
              label="Everyone does it"
              selected={group.mode === 'everyone'}
              onPress={() =>
                correct({ assignee: { group: { ...group, mode: group.mode === 'anyone' ? 'everyone' : 'anyone' } } })
              }
            />
          )}
          <Chip
            icon="outlined-flag"
            label={PRIORITY_LABELS[draft.priority]}
            onPress={() => setCorrecting('priority')}
          />
          <Chip icon="open-in-full" label="More" onPress={continueInEditor} />
        </View>
      )}
      {!!unsettledName && (
        <View className="flex-row flex-wrap gap-x-2">
          {candidates.map(({ label, assignee }) => (
            <Chip
              key={(assignee.person ?? assignee.group)!.id}
              icon="alternate-email"
              label={label}
              onPress={() => correct({ assignee })}
            />
          ))}
        </View>
      )}
      {submission === 'refused' && !!problem && (
        <Text role="alert" size="detail" tone="danger">
          {problem}
        </Text>
      )}
      {correcting === 'assignee' && <AssigneeSheet onChoose={(assignee) => correct({ assignee })} onClose={close} />}
      {correcting === 'due' && (
        <Sheet title="When is it due?" onClose={close}>
          <DueFields value={draft.due} onChange={(next) => correct({ due: next })} />
          {!!draft.due.day && <RepeatField value={draft.repeat} onChange={(repeat) => correct({ repeat })} />}
          <Button label="Done" onPress={close} />
        </Sheet>
      )}
      {correcting === 'priority' && (
        <Sheet title="How urgent is it?" onClose={close}>
          <PriorityField value={draft.priority} onChange={(priority) => (correct({ priority }), close())} />
        </Sheet>
      )}
    </View>
  );
}
