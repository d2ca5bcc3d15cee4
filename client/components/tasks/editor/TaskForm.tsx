import { taskFieldsSchema, type Task } from '@muster/contract';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AttachButton, UploadList } from '@/components/files/AttachButton';
import { Button, FieldFrame, Notice, ScrollBody, Segmented, Text, TextField, View } from '@/components/ui';
import { useUploads } from '@/hooks/files/useUploads';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { goBack } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { queueEdit } from '@/services/tasks/changes';
import { fieldsOf, firstDayOf, namesOf, prefilledDraft, queueNewTask, type TaskDraft } from '@/services/tasks/draft';
import type { NewTaskLinks } from '@/services/tasks/pending';
import { askToConfirm } from '@/stores/prompts';
import { dayOf } from '@/utils/dates';
import { AssigneeField } from './AssigneeField';
import { ChecklistField, PriorityField } from './ContentFields';
import { DueFields, ReminderField } from './DueFields';
import { RepeatField } from './RepeatField';
import { TemplateButtons } from './Templates';

const draftSchema = taskFieldsSchema.refine(
  ({ repeat, dueAt, dueDate }) => !repeat?.until || repeat.until >= (dueDate ?? dayOf(dueAt!)),
  { path: ['repeat'], error: 'The repeat ends before the task is due' },
);

const LOSING_PARTS = {
  title: 'Change who does this task?',
  message: 'Each member’s status and ticks will be lost.',
  action: 'Change it',
  destructive: true,
};

interface Props extends NewTaskLinks {
  start: TaskDraft;
  /** The task being edited. */
  task?: Task;
  /** The start holds text that was typed elsewhere, and that leaving would lose. */
  isPrefilled?: boolean;
}

export function TaskForm({ attachments, messageId, isPrefilled, ...props }: Props) {
  // Changes that arrive while the form is open must not become its starting point, or they would be overwritten unseen.
  const [{ start, task }] = useState(props);
  const [scope, setScope] = useState<'task' | 'series'>('task');
  const today = dayOf(useNow());
  const uploads = useUploads(attachments);
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  const form = useForm({
    initial: start,
    schema: draftSchema,
    toInput: (draft) => fieldsOf(draft),
    async onSubmit(): Promise<string> {
      if (!task) return queueNewTask(form.values, { attachments: uploads.attachments, messageId });
      const fields = fieldsOf(form.values, start);
      const options = {
        scope,
        names: namesOf(form.values.assignee),
        baseChecklist: fields.checklist && start.checklist,
      };
      if (Object.keys(fields).length > 0) queueEdit(task, fields, options);
      return task.id;
    },
  });
  const savedId = form.result;
  useLeaveGuard(!savedId && (isPrefilled || form.isDirty || uploads.items.length > 0));
  useEffect(() => {
    if (!savedId) return;
    prefilledDraft.remove();
    if (task) goBack(`/tasks/${savedId}`);
    else router.replace(`/tasks/${savedId}`);
  }, [savedId, task]);

  const { values: draft, set } = form;
  async function save() {
    const losesParts = task?.groupMode === 'everyone' && 'groupMode' in fieldsOf(draft, start);
    if (!losesParts || (await askToConfirm(LOSING_PARTS))) form.submit();
  }
  const editsAll = !task || task.can.edit;
  const hasErrors = Object.keys(form.errors).length > 0;
  return (
    <>
      <ScrollBody>
        {editsAll ? (
          <>
            {!task && <TemplateButtons draft={draft} onUse={set} />}
            <TextField label="Title" autoFocus={!task} {...form.field('title')} />
            <TextField multiline label="Description" {...form.field('description')} />
          </>
        ) : (
          <Text size="row">{draft.title}</Text>
        )}
        <AssigneeField withinGroup={!editsAll} value={draft.assignee} onChange={(assignee) => set({ assignee })} />
        <DueFields
          value={draft.due}
          onChange={(due) => set({ due, repeat: due.day || !editsAll ? draft.repeat : null })}
        />
        {editsAll && (
          <>
            {!!draft.due.day && (
              <ReminderField
                value={draft.reminderMinutes}
                isAllDay={!draft.due.time}
                onChange={(reminderMinutes) => set({ reminderMinutes })}
              />
            )}
            <RepeatField
              value={draft.repeat}
              error={form.errors.repeat}
              onChange={(repeat) =>
                set({ repeat, due: { ...draft.due, day: draft.due.day ?? (repeat && firstDayOf(repeat, today)) } })
              }
            />
            <PriorityField value={draft.priority} onChange={(priority) => set({ priority })} />
            <ChecklistField steps={draft.checklist} onChange={(checklist) => set({ checklist })} />
          </>
        )}
        {!task && (
          <FieldFrame label="Files">
            <UploadList uploads={uploads} />
            <AttachButton uploads={uploads} label="Attach a file" />
          </FieldFrame>
        )}
      </ScrollBody>
      <View
        className={`w-full max-w-[720px] gap-2 pt-2 ${wide ? 'px-6' : 'px-4'}`}
        style={{ paddingBottom: 12 + bottom }}
      >
        {task?.repeat && draft.repeat && (
          <Segmented
            label="Apply changes to"
            options={{ task: 'This task only', series: 'This and future ones' }}
            value={scope}
            onChange={setScope}
          />
        )}
        <Notice text={form.problem ?? (hasErrors ? 'Check the marked fields.' : null)} />
        <Button label={task ? 'Save' : 'Create task'} loading={uploads.isBusy || !!savedId} onPress={save} />
      </View>
    </>
  );
}
