import { isOverdue, isUnfinished, viewerStatus, type Task, type Work } from '@muster/contract';
import { useState } from 'react';
import {
  assigneeLabel,
  CHECKER_LABELS,
  dueLabel,
  originOf,
  personLabel,
  PRIORITY_LABELS,
  repeatLabel,
  workLabel,
} from '@/components/tasks/wording';
import { Card, Icon, Text, Touchable, View } from '@/components/ui';
import { useViewNames } from '@/hooks/tasks/useViewNames';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { draftOf } from '@/services/tasks/draft';
import { isClosedEarly, showsOtherPart, workOf } from '@/services/tasks/work';
import { formatMoment, formatWhen } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function Fact({ label, value }: { label: string; value?: string | null | false }) {
  if (!value) return null;
  return (
    <View className="flex-row gap-3">
      <Text tone="muted" className="w-24">
        {label}
      </Text>
      <Text className="min-w-0 flex-1">{value}</Text>
    </View>
  );
}

function Details({ task, now }: { task: Task; now: number }) {
  const { repeat, remindAt, checkedBy, reminderMinutes } = task;
  const hasReminder = !!task.dueAt && reminderMinutes !== null && task.isMine && isUnfinished(viewerStatus(task));
  return (
    <Card className="gap-2">
      <Fact label="For" value={assigneeLabel(draftOf(task).assignee)} />
      <Fact label="From" value={personLabel(task.creator)} />
      <Fact label="Due" value={dueLabel(task, now) ?? 'No date'} />
      <Fact
        label="Repeats"
        value={repeat && joinDetails(repeatLabel(repeat), repeat.closeMissed && 'a missed one is closed')}
      />
      <Fact
        label="Reminder"
        value={
          remindAt && Date.parse(remindAt) > now ? formatMoment(remindAt, now) : hasReminder && 'None still to come'
        }
      />
      <Fact label="Priority" value={PRIORITY_LABELS[task.priority]} />
      <Fact
        label="Checked by"
        value={checkedBy && (checkedBy === 'creator' ? task.creator.name : CHECKER_LABELS[checkedBy])}
      />
      <Fact label="Whole task" value={task.progress && workLabel(task, task)} />
      <Fact label="Created" value={formatMoment(task.createdAt, now)} />
    </Card>
  );
}

function Reason({ work: { reason, cause }, now }: { work: Work; now: number }) {
  if (!reason) return null;
  return (
    <View role="status" className="flex-row gap-2 rounded-xl border border-danger p-3">
      <Icon name={cause ? 'block' : 'undo'} size={20} color="danger" />
      <View className="flex-1">
        <Text weight="medium">{`${reason.by.name} ${cause === 'couldNot' ? 'couldn’t do it' : 'sent this back'} · ${formatWhen(reason.at, now)}`}</Text>
        <Text selectable>{reason.text}</Text>
      </View>
    </View>
  );
}

/** The title and one line of facts. The rest is behind Details. */
export function TaskSummary({ task }: { task: Task }) {
  const [now, viewerId] = [useNow(), useMe().id];
  const [isOpen, setOpen] = useState(false);
  const work = workOf(task, viewerId);
  const isLate = isOverdue({ dueAt: task.dueAt, status: work.status }, now);
  const isOthers = showsOtherPart(task, viewerId);
  const { person } = useViewNames({ personId: isOthers ? task.part!.userId : undefined });
  const isExcused = work !== task && work.status === 'cancelled' && !work.cause && isUnfinished(task.status);
  const facts = [
    isLate ? `${dueLabel(task, now)}, overdue` : dueLabel(task, now),
    isExcused ? 'Excused' : workLabel(isClosedEarly(task) && work.status === 'cancelled' ? task : work, task),
    task.priority === 'high' && 'High priority',
    ...(task.groupMode === 'everyone' || isOthers ? [task.groupName] : originOf(task, viewerId)),
  ];
  return (
    <View>
      <Text role="heading" size="title" selectable>
        {task.title}
      </Text>
      {isOthers && <Text weight="medium" className="pt-1">{`${person}’s part`}</Text>}
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="-mb-2.5 min-h-11 flex-row flex-wrap content-start items-baseline gap-x-1 pt-1.5"
      >
        {facts.map(
          (fact, at) =>
            !!fact && <Text key={at} size="detail" tone={at === 0 && isLate ? 'danger' : 'muted'}>{`${fact} ·`}</Text>,
        )}
        <Text size="detail" weight="medium" tone="link">
          {isOpen ? 'Hide details' : 'Details'}
        </Text>
      </Touchable>
      {(isOpen || work.reason) && (
        <View className="gap-3 pt-2.5">
          {isOpen && <Details task={task} now={now} />}
          <Reason work={work} now={now} />
        </View>
      )}
    </View>
  );
}
