import { taskFieldsSchema, type Task } from '@muster/contract';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useUploads } from '@/hooks/files/useUploads';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { goBack } from '@/hooks/useOpen';
import { storedValue } from '@/services/storage/storedValue';
import { queueEdit } from '@/services/tasks/changes';
import { fieldsOf, namesOf, prefilledDraft, queueNewTask, seriesFieldsOf } from '@/services/tasks/draft';
import type { TaskDraft } from '@/services/tasks/draft';
import { confirmReassigning } from '@/services/tasks/questions';
import type { NewTaskLinks } from '@/services/tasks/taskChange';
import { toast } from '@/services/toast';
import { dayOf } from '@/utils/dates';

const draftSchema = taskFieldsSchema.refine(
  ({ repeat, dueAt, dueDate }) => !repeat?.until || repeat.until >= (dueDate ?? dayOf(dueAt!)),
  { path: ['repeat'], error: 'The repeat ends before the task is due' },
);

export interface TaskFormStart extends NewTaskLinks {
  start: TaskDraft;
  /** The task being edited. */
  task?: Task;
  /** What opened the editor, where that was a message, a person or another screen's draft. */
  source?: string;
  /** The start holds text that was typed elsewhere, and that leaving would lose. */
  isPrefilled?: boolean;
}

const storedDraft = (task?: Task) =>
  storedValue<TaskFormStart & { values: TaskDraft }>(`draft:editor:${task?.id ?? 'new'}`);

/** The editor's state. It is kept on the device until it is saved or discarded, so a restart loses nothing. */
export function useTaskForm(given: TaskFormStart) {
  const stored = storedDraft(given.task);
  const [restored] = useState(() => [stored.read()].find((kept) => !given.source || kept?.source === given.source));
  // Changes that arrive while the form is open must not become its starting point, or they would be overwritten unseen.
  const [opened] = useState(restored ?? given);
  const { start, task, messageId } = opened;
  const [scope, setScope] = useState<'task' | 'series'>('task');
  const uploads = useUploads(`editor:${task?.id ?? 'new'}`, opened.attachments);
  const form = useForm({
    initial: restored?.values ?? start,
    schema: draftSchema,
    toInput: (draft) => fieldsOf(draft),
    async onSubmit(): Promise<string> {
      const draft: TaskDraft = form.values;
      if (!task) return queueNewTask(draft, { attachments: uploads.attachments, messageId });
      const fields = scope === 'series' ? seriesFieldsOf(draft, start, task.can.edit) : fieldsOf(draft, start);
      const options = { scope, names: namesOf(draft.assignee), baseChecklist: fields.checklist && start.checklist };
      if (Object.keys(fields).length > 0) queueEdit(task, fields, options);
      return task.id;
    },
  });
  const savedId = form.result;
  const [isForMany, setForMany] = useState(false);
  const isUnsaved =
    !savedId && !isForMany && (!!restored || !!opened.isPrefilled || form.isDirty || uploads.items.length > 0);
  const isDiscarded = useRef(false);
  function forgetDraft() {
    isDiscarded.current = true;
    stored.remove();
  }
  useLeaveGuard(isUnsaved, undefined, forgetDraft);
  useEffect(() => {
    if (isUnsaved && !isDiscarded.current)
      stored.write({ ...opened, values: form.values, attachments: uploads.attachments });
  });
  useEffect(() => {
    if (!savedId) return;
    storedDraft(task).remove();
    prefilledDraft.remove();
    if (task) goBack(`/tasks/${savedId}`);
    else router.replace(`/tasks/${savedId}`);
  }, [savedId, task]);
  useEffect(() => {
    if (isForMany) router.replace('/tasks/published/new?draft=task');
  }, [isForMany]);

  return {
    form,
    task,
    uploads,
    scope,
    setScope,
    isRestored: !!restored,
    isSaving: uploads.isBusy || !!savedId,
    forgetDraft,
    /** Takes what was written to the editor of a published task. */
    assignToMany() {
      if (uploads.isBusy) return toast.problem('Wait for the files to upload.');
      prefilledDraft.write({ draft: form.values, attachments: uploads.attachments });
      forgetDraft();
      setForMany(true);
    },
    async save() {
      const isReassigned = task && 'groupMode' in fieldsOf(form.values, start);
      if (!isReassigned || (await confirmReassigning([task]))) form.submit();
    },
  };
}
