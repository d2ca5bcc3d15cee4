import { cancelCauseSchema, reviewSchema, sortOf } from '@muster/contract';
import { useState } from 'react';
import { Choices, GroupSheet, PersonSheet } from '@/components/tasks/pickers';
import {
  CAUSE_LABELS,
  PRIORITY_LABELS,
  REVIEW_LABELS,
  SECTION_LABELS,
  SORT_LABELS,
  STATUS_LABELS,
} from '@/components/tasks/wording';
import { Button, Chip, DateField, PickerField, Sheet, View } from '@/components/ui';
import { useViewNames } from '@/hooks/tasks/useViewNames';
import { changeView, showView, useTaskView } from '@/services/tasks/viewStore';

export function FilterSheet({ onClose }: { onClose(): void }) {
  const view = useTaskView();
  const names = useViewNames(view);
  const [picking, setPicking] = useState<'person' | 'group'>();
  const personLabel = view.filter === 'assigned' ? 'From' : 'Assigned to';
  const stopPicking = () => setPicking(undefined);
  const usualSort = sortOf({ ...view, sort: undefined });
  const { overdue, none } = SECTION_LABELS;
  return (
    <Sheet title="Filter and sort" onClose={onClose}>
      <View className="gap-1.5">
        <Choices
          label="Status"
          options={STATUS_LABELS}
          value={view.status}
          onChange={(status) => changeView({ status, cause: undefined, review: undefined })}
        />
        <Choices
          label="Outcome"
          options={{ ...REVIEW_LABELS, ...CAUSE_LABELS }}
          value={view.cause ?? view.review}
          onChange={(outcome) =>
            changeView({
              status: undefined,
              cause: cancelCauseSchema.safeParse(outcome).data,
              review: reviewSchema.safeParse(outcome).data,
            })
          }
        />
        <Choices
          label="Priority"
          options={PRIORITY_LABELS}
          value={view.priority}
          onChange={(priority) => changeView({ priority })}
        />
        <Choices
          label="Sort by"
          options={SORT_LABELS}
          value={view.sort ?? (usualSort === 'due' ? 'due' : undefined)}
          onChange={(sort) => changeView({ sort: sort === usualSort ? undefined : sort })}
        />
        <Choices label="Due" options={{ overdue, none }} value={view.due} onChange={(due) => changeView({ due })} />
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <DateField
            label="Due from"
            placeholder="Any day"
            value={view.dueFrom ?? null}
            onChange={(day) => changeView({ dueFrom: day ?? undefined })}
          />
        </View>
        <View className="flex-1">
          <DateField
            label="Due until"
            placeholder="Any day"
            value={view.dueTo ?? null}
            error={view.dueFrom && view.dueTo && view.dueTo < view.dueFrom ? 'This is before the first day' : undefined}
            onChange={(day) => changeView({ dueTo: day ?? undefined })}
          />
        </View>
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <PickerField
            label={personLabel}
            value={names.person}
            placeholder="Anyone"
            onPress={() => setPicking('person')}
            onClear={() => changeView({ personId: undefined })}
          />
        </View>
        <View className="flex-1">
          <PickerField
            label="Group"
            value={names.group}
            placeholder="Any"
            onPress={() => setPicking('group')}
            onClear={() => changeView({ groupId: undefined })}
          />
        </View>
      </View>
      <View className="flex-row gap-3 pt-1">
        <Button
          variant="secondary"
          label="Reset"
          className="flex-1"
          onPress={() => showView({ filter: view.filter, q: view.q })}
        />
        <Button label="Show tasks" className="flex-1" onPress={onClose} />
      </View>
      {picking === 'person' && (
        <PersonSheet title={personLabel} onChoose={({ id }) => changeView({ personId: id })} onClose={stopPicking}>
          {view.filter !== 'assigned' && (
            <View className="flex-row px-4">
              <Chip
                icon="people-outline"
                label="Unclaimed"
                onPress={() => (stopPicking(), changeView({ personId: 'nobody' }))}
              />
            </View>
          )}
        </PersonSheet>
      )}
      {picking === 'group' && (
        <GroupSheet
          withArchived
          title="Group"
          onChoose={({ id }) => changeView({ groupId: id })}
          onClose={stopPicking}
        />
      )}
    </Sheet>
  );
}
