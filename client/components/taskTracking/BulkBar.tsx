import type { BulkChange, Task, TaskStatus } from '@muster/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { STATUS_LABELS } from '@/components/tasks/wording';
import { ActionMenu, Button, IconButton, MonthGrid, Sheet, Text } from '@/components/ui';
import type { Selection } from '@/hooks/taskTracking/useSelection';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { changeTasks, type RefusedTask } from '@/services/taskTracking/bulk';
import { zoned } from '@/services/taskTracking/viewStore';
import { toast } from '@/services/toast';
import { dayOf } from '@/utils/dates';
import { countOf } from '@/utils/text';
import { GroupSheet, PersonSheet } from './pickers';
import { STATUS_ICONS } from './wording';

function DueSheet({ onChoose, onClose }: { onChoose(day: string | null): void; onClose(): void }) {
  const [month, setMonth] = useState(dayOf(useNow()).slice(0, 7));
  const choose = (day: string | null) => (onClose(), onChoose(day));
  return (
    <Sheet title="New due date" onClose={onClose}>
      <MonthGrid month={month} onMonth={setMonth} onSelect={choose} />
      <Button kind="secondary" label="No due date" onPress={() => choose(null)} />
    </Sheet>
  );
}

interface Report {
  changed: number;
  refused: RefusedTask[];
}

function ReportSheet({ changed, refused, onClose }: Report & { onClose(): void }) {
  return (
    <Sheet title={`${changed.toLocaleString()} changed, ${refused.length.toLocaleString()} refused`} onClose={onClose}>
      {refused.map(({ task, message }) => (
        <View key={task.id}>
          <Text weight="medium">{task.title}</Text>
          <Text size="detail" tone="danger">
            {message}
          </Text>
        </View>
      ))}
      <Button label="OK" onPress={onClose} />
    </Sheet>
  );
}

interface Props {
  selection: Selection;
  all: Task[];
  /** Whether a new assignee also gets a repeating task's later occurrences. */
  scope?: 'series';
}

/** Changes the selected tasks together. Those that refuse are listed, and stay selected. */
export function BulkBar({ selection, all, scope }: Props) {
  const [sheet, setSheet] = useState<'status' | 'due' | 'assignee' | 'person' | 'group'>();
  const [report, setReport] = useState<Report>();
  const close = () => setSheet(undefined);
  const { tasks } = selection;
  const apply = useAction(async (change: BulkChange) => {
    const refused = await changeTasks(tasks, change);
    if (refused.length === 0) {
      selection.end();
      return toast.done(`${countOf(tasks.length, 'task')} changed`);
    }
    selection.choose(refused.map(({ task }) => task));
    setReport({ changed: tasks.length - refused.length, refused });
  });
  if (!selection.isActive) return null;

  const hasAll = tasks.length === all.length;
  const opener = { kind: 'secondary', className: 'grow', disabled: tasks.length === 0 || apply.isPending } as const;
  return (
    <View role="toolbar" aria-label="Selected tasks" className="border-t border-hairline bg-base pb-3">
      <View className="flex-row items-center pl-1.5">
        <IconButton name="close" label="Stop selecting" onPress={selection.end} />
        <Text weight="medium" aria-live="polite" className="flex-1">
          {apply.isPending ? 'Changing…' : `${tasks.length.toLocaleString()} selected`}
        </Text>
        <Button
          kind="plain"
          label={hasAll ? 'Select none' : 'Select all'}
          onPress={() => selection.choose(hasAll ? [] : all)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2 px-4">
        <Button {...opener} label="Status" onPress={() => setSheet('status')} />
        <Button {...opener} label="Due date" onPress={() => setSheet('due')} />
        <Button {...opener} label="Reassign" onPress={() => setSheet('assignee')} />
      </View>
      {sheet === 'status' && (
        <ActionMenu
          title="New status"
          onClose={close}
          items={(Object.keys(STATUS_LABELS) as TaskStatus[]).map((status) => ({
            label: STATUS_LABELS[status],
            icon: STATUS_ICONS[status],
            onPress: () => apply.run({ status }),
          }))}
        />
      )}
      {sheet === 'due' && <DueSheet onChoose={(dueDate) => apply.run(zoned({ dueDate }))} onClose={close} />}
      {sheet === 'assignee' && (
        <ActionMenu
          title="Reassign to"
          onClose={close}
          items={[
            { label: 'A person', icon: 'person-outline', onPress: () => setSheet('person') },
            { label: 'A group', icon: 'people-outline', onPress: () => setSheet('group') },
          ]}
        />
      )}
      {sheet === 'person' && (
        <PersonSheet
          title="Reassign to"
          onChoose={({ id }) => apply.run({ assigneeUserId: id, scope })}
          onClose={close}
        />
      )}
      {sheet === 'group' && (
        <GroupSheet title="Reassign to" onChoose={(id) => apply.run({ assigneeGroupId: id, scope })} onClose={close} />
      )}
      {report && <ReportSheet {...report} onClose={() => setReport(undefined)} />}
    </View>
  );
}
