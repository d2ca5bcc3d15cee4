import { isOverdue, isUnfinished, workIn, type Task, type TaskView, type Work } from '@muster/contract';
import { dueLabel, originOf, progressLabel, repeatLabel, workLabel } from '@/components/tasks/wording';
import { Icon, Text, View } from '@/components/ui';
import { dayOf, formatClock, formatMoment } from '@/utils/dates';
import { countOf } from '@/utils/text';

export interface RowFactsProps {
  task: Task;
  view: TaskView;
  viewerId: string;
  now: number;
  /** The heading of a board's column, which is not said again. */
  column?: string;
}

/** How far it has got, or failing that what else is worth knowing. */
function extraFactOf(task: Task, work: Work): string | null {
  const { checklist, repeat, commentCount } = task;
  const done = checklist.filter((step) => step.done).length;
  if (done > 0 && isUnfinished(work.status)) return `${done} of ${checklist.length}`;
  if (repeat) return repeatLabel({ ...repeat, until: undefined }).replace('Every', 'every');
  return commentCount > 0 ? countOf(commentCount, 'comment') : null;
}

function factsOf({ task, view, viewerId, now, column }: RowFactsProps) {
  const work = workIn(view, task);
  const state = workLabel(work, task);
  const isTimedToday = !task.dueDate && !!task.dueAt && dayOf(task.dueAt) === dayOf(now);
  const doneAt = work.status === 'done' && work.completedAt;
  const isWhole = task.progress !== null && work === task;
  const isOpen = isUnfinished(work.status);
  return {
    when: doneAt ? formatMoment(doneAt, now) : isTimedToday ? formatClock(task.dueAt!) : dueLabel(task, now),
    isLate: isOverdue({ dueAt: task.dueAt, status: work.status }, now),
    rest: [
      state !== column && state,
      ...(isWhole
        ? [progressLabel(task.progress!), task.groupName]
        : [...originOf(task, viewerId), extraFactOf(task, work)]),
    ].filter(Boolean),
    needsPhoto: isOpen && task.checklist.some(({ kind, done }) => kind === 'photo' && !done),
    isOutOfRange: task.checklist.some(({ outOfRange }) => outOfRange),
  };
}

/** What a screen reader says for a row, including what colour and icons show. */
export function taskAccessibilityLabel(props: RowFactsProps): string {
  const { when, isLate, rest, needsPhoto, isOutOfRange } = factsOf(props);
  const marks = [
    props.task.priority === 'high' && 'high priority',
    needsPhoto && 'photo',
    isOutOfRange && 'out of range',
  ];
  return [props.task.title, isLate && 'overdue', when, ...rest, ...marks].filter(Boolean).join(', ');
}

export function RowFacts(props: RowFactsProps) {
  const { when, isLate, rest, needsPhoto, isOutOfRange } = factsOf(props);
  return (
    <View className="flex-row items-center gap-x-1 pt-0.5">
      {!!when && (
        <Text size="detail" tone={isLate ? 'danger' : 'muted'} className="shrink-0">
          {when}
        </Text>
      )}
      <Text size="detail" tone="muted" numberOfLines={1} className="shrink">
        {(when && rest.length > 0 ? '· ' : '') + rest.join(' · ')}
      </Text>
      {needsPhoto && <Icon name="photo-camera" size={15} />}
      {isOutOfRange && <Icon name="warning" size={15} color="danger" />}
      {props.task.priority === 'high' && <Icon name="flag" size={16} color="danger" />}
    </View>
  );
}
