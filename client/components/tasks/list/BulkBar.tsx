import type { TaskStatus } from '@muster/contract';
import { useState } from 'react';
import { CouldNotSheet } from '@/components/tasks/detail/WorkBar';
import { AssigneeSheet } from '@/components/tasks/editor/AssigneeField';
import { STATUS_ICONS, STATUS_LABELS } from '@/components/tasks/wording';
import { ActionMenu, Button, IconButton, MonthGrid, Sheet, Text, View } from '@/components/ui';
import { useBulkChange, type BulkReport } from '@/hooks/tasks/useBulkChange';
import type { Selection } from '@/hooks/tasks/useSelection';
import type { ViewTasks } from '@/hooks/tasks/useViewTasks';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { withTimeZone } from '@/services/tasks/viewStore';
import { dayOf } from '@/utils/dates';

const REFUSALS_LISTED = 100;

function DueSheet({ onChoose, onClose }: { onChoose(day: string | null): void; onClose(): void }) {
  const [month, setMonth] = useState(dayOf(useNow()).slice(0, 7));
  const choose = (day: string | null) => (onClose(), onChoose(day));
  return (
    <Sheet title="New due date" onClose={onClose}>
      <MonthGrid month={month} onMonth={setMonth} onSelect={choose} />
      <Button variant="secondary" label="No due date" onPress={() => choose(null)} />
    </Sheet>
  );
}

function ReportSheet({ changed, refused, onClose }: BulkReport & { onClose(): void }) {
  return (
    <Sheet title={`${changed.toLocaleString()} changed, ${refused.length.toLocaleString()} refused`} onClose={onClose}>
      {refused.slice(0, REFUSALS_LISTED).map(({ task, message }) => (
        <View key={task.id}>
          <Text weight="medium">{task.title}</Text>
          <Text size="detail" tone="danger">
            {message}
          </Text>
        </View>
      ))}
      {refused.length > REFUSALS_LISTED && (
        <Text tone="muted">
          And {(refused.length - REFUSALS_LISTED).toLocaleString()} more. They all stay selected.
        </Text>
      )}
      <Button label="OK" onPress={onClose} />
    </Sheet>
  );
}

interface Props {
  selection: Selection;
  list: ViewTasks;
  /** Whether a new assignee also gets a repeating task's later occurrences. */
  scope?: 'series';
}

export function BulkBar({ selection, list, scope }: Props) {
  const [sheet, setSheet] = useState<'status' | 'due' | 'assignee' | 'couldNot'>();
  const { count, apply, question, report, closeReport } = useBulkChange(selection, list);
  const me = useMe();
  const close = () => setSheet(undefined);

  const hasAll = count === list.total;
  const opener = { variant: 'secondary', className: 'grow', disabled: count === 0 || apply.isPending } as const;
  return (
    <View role="toolbar" aria-label="Selected tasks" className="border-t border-hairline bg-base pb-3">
      <View className="flex-row items-center pl-1.5">
        <IconButton name="close" label="Stop selecting" onPress={selection.end} />
        <Text weight="medium" aria-live="polite" className="flex-1">
          {apply.isPending ? 'Changing…' : `${count.toLocaleString()} selected`}
        </Text>
        <Button
          variant="ghost"
          label={hasAll ? 'Select none' : 'Select all'}
          onPress={() => (hasAll ? selection.choose([]) : selection.chooseAll())}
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
          onClose={() => setSheet((open) => (open === 'status' ? undefined : open))}
          items={(Object.keys(STATUS_LABELS) as TaskStatus[]).map((status) => ({
            icon: STATUS_ICONS[status],
            ...(status === 'cancelled' && list.view.filter === 'assigned'
              ? { label: 'Can’t do it…', onPress: () => setSheet('couldNot') }
              : { label: STATUS_LABELS[status], onPress: () => apply.run({ status }) }),
          }))}
        />
      )}
      {sheet === 'due' && <DueSheet onChoose={(dueDate) => apply.run(withTimeZone({ dueDate }))} onClose={close} />}
      {sheet === 'couldNot' && (
        <CouldNotSheet onSubmit={(reason) => apply.run({ status: 'cancelled', reason })} onClose={close} />
      )}
      {sheet === 'assignee' && (
        <AssigneeSheet
          title="Reassign to"
          onChoose={({ person = me, group }) =>
            apply.run(group ? { assigneeGroupId: group.id, scope } : { assigneeUserId: person!.id, scope })
          }
          onClose={close}
        />
      )}
      {question && (
        <Sheet title={question.title} onClose={() => question.answer()}>
          {!!question.message && <Text tone="muted">{question.message}</Text>}
          {Object.entries(question.options).map(([value, label]) => (
            <Button key={value} variant="secondary" label={label} onPress={() => question.answer(value)} />
          ))}
        </Sheet>
      )}
      {report && <ReportSheet {...report} onClose={closeReport} />}
    </View>
  );
}
