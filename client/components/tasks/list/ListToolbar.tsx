import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ActionMenu, IconButton, SearchField } from '@/components/ui';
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

interface Props {
  onSearch(): void;
  onSelect(): void;
  onShortcuts(): void;
}

/** The list's buttons in the header. */
export function ListToolbar({ onSearch, onSelect, onShortcuts }: Props) {
  const view = useTaskView();
  const { open } = useOpen();
  const wide = useWide();
  const [sheet, setSheet] = useState<'filter' | 'more'>();
  const download = useExportTasks(view);
  const close = () => setSheet(undefined);
  return (
    <>
      <IconButton name="search" label="Search tasks" onPress={onSearch} />
      <IconButton name="tune" label="Filter and sort" onPress={() => setSheet('filter')} />
      <IconButton name="more-vert" label="More for this list" onPress={() => setSheet('more')} />
      {sheet === 'filter' && <FilterSheet onClose={close} />}
      {sheet === 'more' && (
        <ActionMenu
          title="Tasks"
          onClose={close}
          items={[
            { label: 'Tracking', icon: 'bar-chart', onPress: () => open('/tasks/tracking') },
            { label: 'Published', icon: 'campaign', onPress: () => open('/tasks/published') },
            wide && { label: 'Board', icon: 'view-kanban', onPress: () => open('/tasks/board') },
            { label: 'Calendar', icon: 'calendar-month', onPress: () => open('/tasks/calendar') },
            view.status !== 'done' && {
              label: 'Show finished',
              icon: 'check-circle-outline',
              onPress: () => changeView({ status: 'done' }),
            },
            { label: 'Select tasks', icon: 'checklist', onPress: onSelect },
            { label: 'Export CSV', icon: 'download', onPress: download.run },
            { label: 'Import tasks', icon: 'upload-file', onPress: () => open('/tasks/import') },
            wide && Platform.OS === 'web' && { label: 'Keyboard shortcuts', icon: 'keyboard', onPress: onShortcuts },
          ]}
        />
      )}
    </>
  );
}
