import { isOverdue, isUnfinished, viewerStatus, type Task } from '@muster/contract';
import {
  assigneeLabel,
  dueLabel,
  personLabel,
  PRIORITY_LABELS,
  repeatLabel,
  STATUS_LABELS,
} from '@/components/tasks/wording';
import { Icon, Text, View, type IconName, type Tone } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { draftOf } from '@/services/tasks/draft';
import { formatMoment } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

function Fact({ icon, label, value, tone }: { icon: IconName; label: string; value: string; tone?: Tone }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={18} />
      <Text tone="muted" className="min-w-20">
        {label}
      </Text>
      <Text tone={tone} className="min-w-0 flex-1">
        {value}
      </Text>
    </View>
  );
}

export const isLateForViewer = (task: Task, now: number) => isOverdue({ ...task, status: viewerStatus(task) }, now);

export function TaskFacts({ task }: { task: Task }) {
  const now = useNow();
  const { status, myStatus, completedAt, remindAt } = task;
  const isLate = isLateForViewer(task, now);
  return (
    <View className="gap-2">
      <Fact icon="people-outline" label="Assigned" value={assigneeLabel(draftOf(task).assignee)} />
      <Fact
        icon="event"
        label="Due"
        tone={isLate ? 'danger' : 'ink'}
        value={joinDetails(dueLabel(task, now) ?? 'No date', isLate && 'Overdue')}
      />
      {task.repeat && <Fact icon="repeat" label="Repeats" value={repeatLabel(task.repeat)} />}
      {!!remindAt && Date.parse(remindAt) > now && (
        <Fact icon="notifications-none" label="Reminder" value={formatMoment(remindAt, now)} />
      )}
      {task.priority !== 'normal' && (
        <Fact icon="outlined-flag" label="Priority" value={PRIORITY_LABELS[task.priority]} />
      )}
      <Fact icon="person-outline" label="From" value={personLabel(task.creator)} />
      {(!myStatus || !isUnfinished(status)) && (
        <Fact
          icon="timelapse"
          label="Status"
          tone={status === 'done' ? 'success' : 'ink'}
          value={joinDetails(STATUS_LABELS[status], completedAt && formatMoment(completedAt, now))}
        />
      )}
      {myStatus && (
        <Fact
          icon="task-alt"
          label="My part"
          tone={myStatus === 'done' ? 'success' : 'ink'}
          value={myStatus === 'cancelled' ? 'Excused' : STATUS_LABELS[myStatus]}
        />
      )}
    </View>
  );
}
