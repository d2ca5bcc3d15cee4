import { taskRoutes, type Task } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import {
  Button,
  DateField,
  IconButton,
  Loaded,
  Notice,
  PageHeader,
  Screen,
  ScrollBody,
  TextField,
} from '@/components/ui';
import { useAnswer } from '@/hooks/useAnswer';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNewId } from '@/hooks/useNewId';
import { goBack } from '@/hooks/useOpen';
import { api } from '@/services/api';
import { storeTask } from '@/services/tasks/live';
import { dayOf, deviceTimeZone } from '@/utils/dates';
import { AssigneeField, type Assignee } from './AssigneeField';

function assigneeOf(task?: Task): Assignee {
  if (task?.assigneeGroupId) return { kind: 'group', id: task.assigneeGroupId, name: task.groupName ?? '' };
  return task?.assignee ? { kind: 'person', ...task.assignee } : null;
}

function TaskForm({ task }: { task?: Task }) {
  const newId = useNewId();
  const dueDay = task?.dueDate ?? (task?.dueAt ? dayOf(task.dueAt) : null);
  const form = useForm({
    initial: {
      title: task?.title ?? '',
      description: task?.description ?? '',
      assignee: assigneeOf(task),
      dueDate: dueDay,
      checklist: task?.checklist ?? [],
    },
    schema: taskRoutes.create.body,
    toInput: ({ assignee, dueDate, checklist, ...text }) => ({
      ...text,
      assigneeUserId: assignee?.kind === 'person' ? assignee.id : null,
      assigneeGroupId: assignee?.kind === 'group' ? assignee.id : null,
      ...(dueDate !== dueDay && { dueDate, timeZone: deviceTimeZone() }),
      checklist: checklist.filter((step) => step.text.trim()),
    }),
    async onSubmit(fields) {
      if (task) {
        storeTask(
          await api(taskRoutes.update, { params: { id: task.id }, body: { ...fields, baseVersion: task.version } }),
        );
        return goBack(`/tasks/${task.id}`);
      }
      storeTask(await api(taskRoutes.create, { body: { ...fields, id: newId } }));
      router.replace(`/tasks/${newId}`);
    },
  });
  useLeaveGuard(form.isDirty);
  const { checklist } = form.values;
  return (
    <ScrollBody>
      <TextField label="Title" autoFocus={!task} {...form.field('title')} />
      <TextField multiline label="Description" {...form.field('description')} />
      <AssigneeField value={form.values.assignee} onChange={(assignee) => form.set({ assignee })} />
      <DateField
        label="Due"
        placeholder="No date"
        value={form.values.dueDate}
        onChange={(dueDate) => form.set({ dueDate })}
      />
      {checklist.map((step, at) => (
        <TextField
          key={step.id}
          label={`Step ${at + 1}`}
          value={step.text}
          error={form.errors[`checklist.${at}.text`]}
          onChangeText={(text) =>
            form.set({ checklist: checklist.map((other) => (other === step ? { ...step, text } : other)) })
          }
          trailing={
            <IconButton
              name="close"
              size={20}
              colour="muted"
              label={`Remove step ${at + 1}`}
              onPress={() => form.set({ checklist: checklist.filter((other) => other !== step) })}
            />
          }
        />
      ))}
      <Button
        kind="secondary"
        icon="add"
        label="Add a step"
        className="self-start"
        onPress={() => form.set({ checklist: [...checklist, { id: randomUUID(), text: '', done: false }] })}
      />
      <Notice text={form.problem ?? form.errors.checklist} />
      <Button label={task ? 'Save' : 'Create task'} busy={form.isPending} onPress={form.submit} />
    </ScrollBody>
  );
}

export function NewTask() {
  return (
    <Screen header={<PageHeader title="New task" back="/tasks" besideList />}>
      <TaskForm />
    </Screen>
  );
}

export function EditTask() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<PageHeader title="Edit task" back={`/tasks/${id}`} />}>
      <Loaded query={useAnswer(taskRoutes.get, { params: { id } }, { keep: true })}>
        {(task) => <TaskForm key={task.id} task={task} />}
      </Loaded>
    </Screen>
  );
}
