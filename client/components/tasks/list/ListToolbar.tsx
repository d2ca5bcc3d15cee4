import { showsFinished } from '@muster/contract';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ActionMenu, Chip, IconButton, SearchField, View } from '@/components/ui';
import { useExportTasks } from '@/hooks/tasks/useExportTasks';
import { useDebounced } from '@/hooks/useDebounced';
import { useOpen } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { changeView, useTaskView } from '@/services/tasks/viewStore';
import { FilterSheet } from './FilterSheet';

export function TaskSearch({ autoFocus, onClose }: { autoFocus: boolean; onClose(): void }) {
  const applied = useTaskView((view) => view.q ?? '');
  const [typed, setTyped] = useState(applied);
  const q = useDebounced(typed.trim());
  // A link or a reset can change the search too.
  const [lastApplied, setLastApplied] = useState(applied);
  if (applied !== lastApplied) {
    setLastApplied(applied);
    if (applied !== q) setTyped(applied);
  }
  useEffect(() => changeView({ q }), [q]);
  function close() {
    changeView({ q: undefined });
    onClose();
  }
  return (
    <SearchField
      placeholder="Search tasks"
      autoFocus={autoFocus}
      maxLength={100}
      value={typed}
      onChangeText={setTyped}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
      trailing={<IconButton name="close" size={20} color="muted" label="Close search" onPress={close} />}
    />
  );
}

export function ListToolbar({
  onSearch,
  onSelect,
  onShortcuts,
}: {
  onSearch(): void;
  onSelect(): void;
  onShortcuts(): void;
}) {
  const view = useTaskView();
  const { open } = useOpen();
  const wide = useWide();
  const [sheet, setSheet] = useState<'filter' | 'more'>();
  const download = useExportTasks(view);
  const close = () => setSheet(undefined);
  return (
    <View className="flex-row flex-wrap items-center pl-4 pr-1">
      <View className="grow flex-row gap-1.5">
        <Chip label="To do" selected={!showsFinished(view)} onPress={() => changeView({ status: undefined })} />
        <Chip label="Done" selected={view.status === 'done'} onPress={() => changeView({ status: 'done' })} />
      </View>
      <IconButton name="search" color="muted" label="Search tasks" onPress={onSearch} />
      <IconButton name="filter-list" color="muted" label="Filter and sort" onPress={() => setSheet('filter')} />
      <IconButton name="bar-chart" color="muted" label="Tracking" onPress={() => open('/tasks/tracking')} />
      <IconButton name="more-horiz" color="muted" label="More for this list" onPress={() => setSheet('more')} />
      {sheet === 'filter' && <FilterSheet onClose={close} />}
      {sheet === 'more' && (
        <ActionMenu
          title="Tasks"
          onClose={close}
          items={[
            { label: 'Select tasks', icon: 'checklist', onPress: onSelect },
            wide && { label: 'Board', icon: 'view-kanban', onPress: () => open('/tasks/board') },
            { label: 'Calendar', icon: 'calendar-month', onPress: () => open('/tasks/calendar') },
            { label: 'Export CSV', icon: 'download', onPress: download.run },
            { label: 'Import tasks', icon: 'upload-file', onPress: () => open('/tasks/import') },
            wide && Platform.OS === 'web' && { label: 'Keyboard shortcuts', icon: 'keyboard', onPress: onShortcuts },
          ]}
        />
      )}
    </View>
  );
}
