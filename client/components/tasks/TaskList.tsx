import { isOverdue, taskRoutes, type Task, type TaskFilter } from '@muster/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { TabHeader } from '@/components/shell/TabHeader';
import { Avatar, Chip, Icon, IconButton, PagedList, Row, Screen, Segmented, Tag, Text } from '@/components/ui';
import { usePages } from '@/hooks/useAnswer';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { dueLabel, STATUS_LABELS } from './wording';

const FILTERS: Record<TaskFilter, string> = { assigned: 'Assigned to me', created: 'Created by me', team: 'Team' };
const STATUS_ICONS = {
  open: 'radio-button-unchecked',
  inProgress: 'timelapse',
  done: 'check-circle',
  cancelled: 'block',
} as const;

function TaskDetails({ task, now }: { task: Task; now: number }) {
  const due = dueLabel(task, now);
  const isLate = isOverdue(task, now);
  return (
    <View className="flex-row items-center gap-2 pt-0.5">
      {!!due && (
        <Text size="detail" tone={isLate ? 'danger' : 'muted'}>
          {isLate ? `Overdue · ${due}` : due}
        </Text>
      )}
      <Tag label={STATUS_LABELS[task.status]} />
      <Text size="detail" tone="muted" numberOfLines={1} className="shrink">
        {task.groupName}
      </Text>
    </View>
  );
}

export function TaskList() {
  const now = useNow();
  const { open, isOpen } = useOpen();
  const [filter, setFilter] = useState<TaskFilter>('assigned');
  const [status, setStatus] = useState<'done' | 'cancelled'>();
  const tasks = usePages(taskRoutes.list, { query: status ? { filter, status } : { filter } }, { keep: true });
  const create = () => open('/tasks/new');
  return (
    <Screen
      list
      header={
        <TabHeader title="Tasks">
          <IconButton name="add" label="New task" onPress={create} />
        </TabHeader>
      }
    >
      <View className="px-4">
        <Segmented label="Tasks to show" options={FILTERS} value={filter} onChange={setFilter} />
        <View className="flex-row gap-2">
          {([undefined, 'done', 'cancelled'] as const).map((choice) => (
            <Chip
              key={choice ?? 'toDo'}
              label={choice ? STATUS_LABELS[choice] : 'To do'}
              selected={choice === status}
              onPress={() => setStatus(choice)}
            />
          ))}
        </View>
      </View>
      <PagedList
        query={tasks}
        items={tasks.items}
        keyExtractor={(task) => task.id}
        empty={{
          icon: 'check-circle-outline',
          title: 'No tasks here',
          action: { label: 'Create a task', onPress: create },
        }}
        renderItem={({ item: task }) => (
          <Row
            title={task.title}
            subtitle={<TaskDetails task={task} now={now} />}
            leading={<Icon name={STATUS_ICONS[task.status]} colour={task.status === 'open' ? 'muted' : 'link'} />}
            trailing={filter !== 'assigned' && task.assignee && <Avatar of={task.assignee} size={28} />}
            current={isOpen(`/tasks/${task.id}`)}
            onPress={() => open(`/tasks/${task.id}`)}
          />
        )}
      />
    </Screen>
  );
}
