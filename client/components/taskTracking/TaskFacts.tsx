import { isOverdue, type Task, type TaskStatus } from '@muster/contract';
import { View } from 'react-native';
import { dueLabel, repeatLabel, STATUS_LABELS } from '@/components/tasks/wording';
import { Icon, Tag, Text } from '@/components/ui';
import { dayOf, formatClock } from '@/utils/dates';
import { countOf } from '@/utils/text';

/** The one thing most worth knowing besides the due time and the status. */
function mainFact(task: Task): string | null {
  const { progress, checklist, repeat, commentCount } = task;
  if (progress) return `${progress.done.toLocaleString()} of ${progress.total.toLocaleString()} done`;
  if (task.can.claim) return 'Unclaimed';
  if (checklist.length > 0) return `${checklist.filter(({ done }) => done).length}/${checklist.length} steps`;
  if (repeat) return repeatLabel(repeat);
  return commentCount > 0 ? countOf(commentCount, 'comment') : null;
}

interface Props {
  task: Task;
  status: TaskStatus;
  now: number;
  /** On a board the column says it. */
  hidesStatus?: boolean;
}

function factsOf({ task, status, now }: Props) {
  const isTimedToday = !task.dueDate && !!task.dueAt && dayOf(task.dueAt) === dayOf(now);
  return {
    due: isTimedToday ? formatClock(task.dueAt!) : dueLabel(task, now),
    isLate: isOverdue({ dueAt: task.dueAt, status }, now),
    fact: mainFact(task),
  };
}

/** What a screen reader says for a row, including what colour and icons show. */
export function spokenTask(props: Props): string {
  const { task, status } = props;
  const { due, isLate, fact } = factsOf(props);
  const priority = task.priority === 'high' && 'high priority';
  return [task.title, isLate && 'overdue', due, STATUS_LABELS[status], priority, fact, task.assignee?.name]
    .filter(Boolean)
    .join(', ');
}

export function TaskFacts(props: Props) {
  const { due, isLate, fact } = factsOf(props);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
      {!!due && (
        <Text size="detail" weight={isLate ? 'medium' : 'regular'} tone={isLate ? 'danger' : 'muted'}>
          {due}
        </Text>
      )}
      {!props.hidesStatus && <Tag label={STATUS_LABELS[props.status]} />}
      {props.task.priority === 'high' && <Icon name="flag" size={16} colour="danger" />}
      {!!fact && (
        <Text size="detail" tone="muted" numberOfLines={1} className="shrink">
          {fact}
        </Text>
      )}
    </View>
  );
}
