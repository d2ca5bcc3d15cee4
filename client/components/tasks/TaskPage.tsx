import { isOverdue, taskRoutes, type Task, type TaskStatus } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import {
  Button,
  Checkbox,
  Icon,
  IconButton,
  Loaded,
  PageHeader,
  Screen,
  ScrollBody,
  Text,
  type IconName,
  type Tone,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAnswer } from '@/hooks/useAnswer';
import { useNow } from '@/hooks/useNow';
import { goBack } from '@/hooks/useOpen';
import { api } from '@/services/api';
import { storeTask } from '@/services/tasks/live';
import { askToConfirm } from '@/stores/prompts';
import { CommentComposer, TaskComments } from './TaskComments';
import { dueLabel, STATUS_LABELS } from './wording';

const MOVES: Record<TaskStatus, Partial<Record<TaskStatus, string>>> = {
  open: { cancelled: 'Cancel task', inProgress: 'Start', done: 'Mark done' },
  inProgress: { cancelled: 'Cancel task', open: 'Stop', done: 'Mark done' },
  done: { open: 'Reopen' },
  cancelled: { open: 'Reopen' },
};

function Fact({ icon, label, value, tone }: { icon: IconName; label: string; value: string; tone?: Tone }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={18} />
      <Text tone="muted" className="w-20">
        {label}
      </Text>
      <Text tone={tone} className="flex-1">
        {value}
      </Text>
    </View>
  );
}

function TaskBody({ task }: { task: Task }) {
  const now = useNow();
  const params = { id: task.id };
  const move = useAction(async (status: TaskStatus) =>
    storeTask(await api(taskRoutes.setStatus, { params, body: { status } })),
  );
  const tick = useAction(async ({ itemId, done }: { itemId: string; done: boolean }) =>
    storeTask(await api(taskRoutes.tick, { params: { ...params, itemId }, body: { done } })),
  );
  return (
    <>
      <ScrollBody>
        <Text role="heading" size="title">
          {task.title}
        </Text>
        <View className="gap-2">
          <Fact icon="people-outline" label="Assigned" value={task.groupName ?? task.assignee?.name ?? ''} />
          <Fact
            icon="event"
            label="Due"
            value={dueLabel(task, now) ?? 'No date'}
            tone={isOverdue(task, now) ? 'danger' : 'ink'}
          />
          <Fact icon="person-outline" label="From" value={task.creator.name} />
          <Fact icon="timelapse" label="Status" value={STATUS_LABELS[task.status]} />
        </View>
        {task.can.changeStatus && (
          <View className="flex-row flex-wrap gap-2">
            {Object.entries(MOVES[task.status]).map(([status, label]) => (
              <Button
                key={status}
                kind={status === 'done' ? 'primary' : 'secondary'}
                label={label}
                className="grow"
                onPress={() => move.run(status as TaskStatus)}
              />
            ))}
          </View>
        )}
        {!!task.description && <Text selectable>{task.description}</Text>}
        <View>
          {task.checklist.map(({ id, text, done }) => (
            <Checkbox
              key={id}
              strikes
              label={text}
              checked={done}
              onChange={(checked) => tick.run({ itemId: id, done: checked })}
            />
          ))}
        </View>
        <View className="-mx-4">
          <TaskComments taskId={task.id} />
        </View>
      </ScrollBody>
      <CommentComposer taskId={task.id} />
    </>
  );
}

export function TaskPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAnswer(taskRoutes.get, { params: { id } }, { keep: true });
  const remove = useAction(async () => {
    if (!(await askToConfirm({ title: 'Delete this task?', action: 'Delete', destructive: true }))) return;
    await api(taskRoutes.remove, { params: { id }, query: {} });
    goBack('/tasks');
  });
  return (
    <Screen
      header={
        <PageHeader back="/tasks" besideList>
          {query.data?.can.edit && (
            <IconButton name="edit" label="Edit task" onPress={() => router.push(`/tasks/${id}/edit`)} />
          )}
          {query.data?.can.delete && <IconButton name="delete-outline" label="Delete task" onPress={remove.run} />}
        </PageHeader>
      }
    >
      <Loaded query={query}>{(task) => <TaskBody key={task.id} task={task} />}</Loaded>
    </Screen>
  );
}
