import { isLateAt, isUnfinished, type PartFilter, type Task, type TaskPart } from '@muster/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { PersonName } from '@/components/tasks/PersonName';
import { CAUSE_LABELS, progressLabel, workLabel } from '@/components/tasks/wording';
import {
  Button,
  Card,
  Chip,
  IconButton,
  Loaded,
  PagedList,
  ProgressBar,
  SearchField,
  Sheet,
  Text,
  Touchable,
  View,
} from '@/components/ui';
import type { Tone } from '@/components/ui';
import { useExcuseMember } from '@/hooks/tasks/useExcuseMember';
import { useExportParts, useFirstParts, useParts } from '@/hooks/tasks/useParts';
import { useRemindMembers } from '@/hooks/tasks/useRemindMembers';
import { useDebounced } from '@/hooks/useDebounced';
import { useNow } from '@/hooks/useNow';
import { formatClock, formatWhen } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const FILTERS: [string, PartFilter['state']][] = [
  ['All', undefined],
  ['Not done', 'notDone'],
  ['Done', 'done'],
  ['To check', 'waiting'],
  [CAUSE_LABELS.couldNot, 'couldNot'],
  ['Excused', 'excused'],
];

function stateOf({ state, ...part }: TaskPart, task: Task): { label: string; tone: Tone } {
  if (state === 'excused') return { label: 'Excused', tone: 'muted' };
  const label = state === 'open' && !part.review ? 'Not started' : workLabel({ ...part, status: state }, task);
  const isTrouble =
    !!part.cause || part.review === 'sentBack' || (!!part.completedAt && isLateAt(part.completedAt, task));
  return {
    label,
    tone: isTrouble
      ? 'danger'
      : state === 'inProgress' || part.review === 'waiting'
        ? 'link'
        : state === 'done'
          ? 'success'
          : 'muted',
  };
}

function PartRow({ task, part, now, onLeave }: { task: Task; part: TaskPart; now: number; onLeave?(): void }) {
  const { person, state, completedAt, hasLeft } = part;
  const isExcused = state === 'excused';
  const excuse = useExcuseMember(task, person);
  const { label, tone } = stateOf(part, task);
  const layout = 'min-h-11 flex-1 flex-row items-center gap-3';
  const content = (
    <>
      <PersonName person={person} detail={joinDetails(hasLeft && 'No longer on this task', part.reason?.text)} />
      <Text size="detail" tone={tone} className="max-w-[45%] text-right">
        {[label, state === 'done' && completedAt && formatWhen(completedAt, now)].filter(Boolean).join(' ')}
      </Text>
    </>
  );
  return (
    <View className="flex-row items-center gap-3">
      {task.can.manage && person.id !== task.part?.userId ? (
        <Touchable
          onPress={() => (onLeave?.(), router.push(`/tasks/${task.id}?userId=${person.id}`))}
          className={layout}
        >
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {task.can.manage && !hasLeft && state !== 'done' && (isExcused || isUnfinished(task.status)) && (
        <View className="-mx-2.5">
          <IconButton
            name={isExcused ? 'person-add-alt' : 'person-off'}
            size={20}
            color="muted"
            label={isExcused ? `Count ${person.name} again` : `Excuse ${person.name}`}
            disabled={excuse.isPending}
            onPress={() => excuse.run(!isExcused)}
          />
        </View>
      )}
    </View>
  );
}

function AllParts({ task, onClose }: { task: Task; onClose(): void }) {
  const now = useNow();
  const [state, setState] = useState<PartFilter['state']>();
  const [typed, setTyped] = useState('');
  const query = { state, q: useDebounced(typed.trim()) || undefined };
  const parts = useParts(task, query);
  const download = useExportParts(task, query);
  return (
    <Sheet tall title="Who has done it" onClose={onClose}>
      <View className="px-4">
        <SearchField placeholder="Search by name" maxLength={100} value={typed} onChangeText={setTyped} />
        <View className="flex-row flex-wrap gap-x-2">
          {FILTERS.filter(([, choice]) => choice !== 'waiting' || task.checkedBy).map(([label, choice]) => (
            <Chip key={label} label={label} selected={choice === state} onPress={() => setState(choice)} />
          ))}
        </View>
      </View>
      <PagedList
        query={parts}
        items={parts.items}
        tabIndex={0}
        keyExtractor={(part) => part.id}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        empty={{ icon: 'person-search', title: 'Nobody here' }}
        renderItem={({ item }) => <PartRow task={task} part={item} now={now} onLeave={onClose} />}
      />
      <Button
        variant="secondary"
        label="Export CSV"
        className="m-4"
        loading={download.isPending}
        onPress={download.run}
      />
    </Sheet>
  );
}

function RemindButton({ task, count, now }: { task: Task; count: number; now: number }) {
  const { nextAt: next, ...remind } = useRemindMembers(task);
  if (!next || Date.parse(next) <= now)
    return <Button label={`Remind ${count.toLocaleString()}`} loading={remind.isPending} onPress={remind.run} />;
  return (
    <Text size="detail" tone="muted" className="shrink text-right">
      Reminded. Again from {formatClock(next)}
    </Text>
  );
}

function ProgressCard({ task }: { task: Task }) {
  const { done = 0, total = 0 } = task.progress ?? {};
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const first = useFirstParts(task);
  const othersLeft = total - done - (task.myStatus && isUnfinished(task.myStatus) ? 1 : 0);
  const summary = task.progress ? progressLabel(task.progress) : 'Before it was reassigned';
  return (
    <Card className="pb-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} size="row">
          {summary}
        </Text>
        {task.can.manage && isUnfinished(task.status) && othersLeft > 0 && (
          <RemindButton task={task} count={othersLeft} now={now} />
        )}
      </View>
      {task.progress && <ProgressBar fraction={done / total} label={summary} />}
      <View>
        <Loaded query={first}>
          {({ items }) => items.map((part) => <PartRow key={part.id} task={task} part={part} now={now} />)}
        </Loaded>
        <Button
          variant="ghost"
          label={task.progress ? `Show all ${total.toLocaleString()}` : 'Show all'}
          className="-ml-4 self-start"
          onPress={() => setShowsAll(true)}
        />
      </View>
      {showsAll && <AllParts task={task} onClose={() => setShowsAll(false)} />}
    </Card>
  );
}

/** Each person's state, those not done first. It stays after the task is reassigned. */
export const WhoHasDoneIt = ({ task }: { task: Task }) => task.hasPeople && <ProgressCard task={task} />;
