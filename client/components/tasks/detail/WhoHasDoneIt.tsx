import { isLateAt, isUnfinished, type PartFilter, type Task, type TaskPart } from '@muster/contract';
import { useState } from 'react';
import { PersonName } from '@/components/tasks/PersonName';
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
  View,
} from '@/components/ui';
import { useExcuseMember } from '@/hooks/tasks/useExcuseMember';
import { useExportParts, useFirstParts, useParts } from '@/hooks/tasks/useParts';
import { useRemindMembers } from '@/hooks/tasks/useRemindMembers';
import { useDebounced } from '@/hooks/useDebounced';
import { useNow } from '@/hooks/useNow';
import { dayOf, formatClock, formatMoment } from '@/utils/dates';

const STATES = {
  open: { label: 'Not started', tone: 'muted' },
  inProgress: { label: 'In progress', tone: 'link' },
  done: { label: 'Done', tone: 'success' },
  late: { label: 'Done late', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
  excused: { label: 'Excused', tone: 'muted' },
} as const;
const FILTERS: [string, PartFilter['state']][] = [
  ['All', undefined],
  ['Not done', 'notDone'],
  ['Done', 'done'],
  ['Excused', 'excused'],
];

function PartRow({ task, part: { person, state, completedAt }, now }: { task: Task; part: TaskPart; now: number }) {
  const isExcused = state === 'excused';
  const excuse = useExcuseMember(task, person);
  const { label, tone } = STATES[completedAt && isLateAt(completedAt, task) ? 'late' : state];
  const when =
    completedAt && (dayOf(completedAt) === dayOf(now) ? formatClock(completedAt) : formatMoment(completedAt, now));
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <PersonName person={person} />
      <Text size="detail" tone={tone}>
        {[label, when].filter(Boolean).join(' ')}
      </Text>
      {task.can.manage && state !== 'done' && (isExcused || isUnfinished(task.status)) && (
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
          {FILTERS.map(([label, choice]) => (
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
        renderItem={({ item }) => <PartRow task={task} part={item} now={now} />}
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

function ProgressCard({ task, done, total }: { task: Task; done: number; total: number }) {
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const first = useFirstParts(task);
  const othersLeft = total - done - (task.myStatus && isUnfinished(task.myStatus) ? 1 : 0);
  const summary = `${done.toLocaleString()} of ${total.toLocaleString()} done`;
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
      <ProgressBar fraction={done / Math.max(1, total)} label={summary} />
      <View>
        <Loaded query={first}>
          {({ items }) => items.map((part) => <PartRow key={part.id} task={task} part={part} now={now} />)}
        </Loaded>
        <Button
          variant="ghost"
          label={`Show all ${total.toLocaleString()}`}
          className="-ml-4 self-start"
          onPress={() => setShowsAll(true)}
        />
      </View>
      {showsAll && <AllParts task={task} onClose={() => setShowsAll(false)} />}
    </Card>
  );
}

/** Each member's state on an `everyone` task, those not done first. For any other task it draws nothing. */
export const WhoHasDoneIt = ({ task }: { task: Task }) =>
  task.progress && <ProgressCard task={task} {...task.progress} />;
