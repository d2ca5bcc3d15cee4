import { isLateAt, isOverdue, type Task, type TaskStatus } from '@muster/contract';
import { dueLabel, repeatLabel, STATUS_LABELS } from '@/components/tasks/wording';
import { Icon, Tag, Text, View } from '@/components/ui';
import { dayOf, formatClock, formatMoment } from '@/utils/dates';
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
  /** The heading of a board's column, which is not said again. */
  column?: string;
}

function factsOf({ task, status, now }: Props) {
  const isTimedToday = !task.dueDate && !!task.dueAt && dayOf(task.dueAt) === dayOf(now);
  // A member's own part was finished at another time than the whole.
  const doneAt = status === 'done' && !task.myStatus && task.completedAt;
  return {
    when: doneAt ? formatMoment(doneAt, now) : isTimedToday ? formatClock(task.dueAt!) : dueLabel(task, now),
    state: doneAt && isLateAt(doneAt, task) ? 'Done late' : STATUS_LABELS[status],
    isLate: isOverdue({ dueAt: task.dueAt, status }, now),
    fact: mainFact(task),
  };
}

/** What a screen reader says for a row, including what colour and icons show. */
export function taskAccessibilityLabel(props: Props): string {
  const { task } = props;
  const { when, state, isLate, fact } = factsOf(props);
  const priority = task.priority === 'high' && 'high priority';
  return [task.title, isLate && 'overdue', when, state, priority, fact, task.assignee?.name].filter(Boolean).join(', ');
}

export function RowFacts(props: Props) {
  const { when, state, isLate, fact } = factsOf(props);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 pt-0.5">
      {!!when && (
        <Text size="detail" weight={isLate ? 'medium' : 'regular'} tone={isLate ? 'danger' : 'muted'}>
          {when}
        </Text>
      )}
      {state !== props.column && <Tag label={state} />}
      {props.task.priority === 'high' && <Icon name="flag" size={16} color="danger" />}
      {!!fact && (
        <Text size="detail" tone="muted" numberOfLines={1} className="shrink">
          {fact}
        </Text>
      )}
    </View>
  );
}
