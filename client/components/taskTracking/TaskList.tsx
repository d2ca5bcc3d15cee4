import type { Task } from '@muster/contract';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { TabHeader } from '@/components/shell/TabHeader';
import { QuickAdd } from '@/components/tasks/QuickAdd';
import { IconButton, Screen, Segmented } from '@/components/ui';
import { useKeys } from '@/hooks/taskTracking/useKeys';
import { useSelection } from '@/hooks/taskTracking/useSelection';
import { useViewTasks } from '@/hooks/taskTracking/useViewTasks';
import { useOpen } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { changeView, showView, useTaskView } from '@/services/taskTracking/viewStore';
import { ActiveFilters } from './ActiveFilters';
import { BulkBar } from './BulkBar';
import { HandoverNotice } from './Handover';
import { ListToolbar, TaskSearch } from './ListToolbar';
import { ShortcutSheet } from './ShortcutSheet';
import { linesOf, TaskRows } from './TaskRows';
import { FILTER_LABELS } from './wording';
import { toggleDone } from './quickChanges';

const EMPTY = {
  assigned: { title: 'Nothing to do', message: 'Tasks that you are given, or give yourself, appear here.' },
  created: { title: 'You have no tasks out', message: 'Tasks that you assign appear here until they are done.' },
  team: { title: 'No team tasks', message: 'Tasks assigned to your groups appear here.' },
};

export function TaskList() {
  const view = useTaskView();
  const list = useViewTasks(view);
  const selection = useSelection(list.tasks);
  const { open } = useOpen();
  const [wide, pathname] = [useWide(), usePathname()];
  const [opensSearch, setOpensSearch] = useState(false);
  const [showsShortcuts, setShowsShortcuts] = useState(false);
  const isSearching = opensSearch || !!view.q;

  const create = () => open('/tasks/new');
  const openTask = (task?: Task) => task && open(`/tasks/${task.id}`);
  const inOrder = linesOf(view, list).filter((line) => typeof line !== 'string');
  const at = inOrder.findIndex(({ id }) => wide && pathname === `/tasks/${id}`);
  const current = inOrder[at];
  useKeys({
    n: create,
    '/': () => setOpensSearch(true),
    j: () => openTask(inOrder[at + 1]),
    k: () => openTask(inOrder[at - 1]),
    x: () => current && selection.toggle(current),
    e() {
      if (!current?.can.changeStatus) return;
      toggleDone(current);
      openTask(inOrder[at + 1] ?? inOrder[at - 1]);
    },
    b: () => open('/tasks/board'),
    c: () => open('/tasks/calendar'),
    t: () => open('/tasks/tracking'),
    '?': () => setShowsShortcuts(true),
    Escape: selection.end,
  });

  const { filter, sort, ...narrowing } = view;
  const empty =
    Object.keys(narrowing).length > 0
      ? ({
          icon: 'search-off',
          title: 'No tasks match',
          action: { label: 'Show all to do', onPress: () => showView({ filter, sort }) },
        } as const)
      : ({
          icon: 'check-circle-outline',
          ...EMPTY[filter],
          action: { label: 'Create a task', onPress: create },
        } as const);
  return (
    <Screen
      list
      header={
        <TabHeader title="Tasks">
          <IconButton name="add" label="New task" onPress={create} />
        </TabHeader>
      }
    >
      <View className="gap-2 px-4">
        <Segmented
          label="Tasks to show"
          options={FILTER_LABELS}
          value={filter}
          onChange={(next) => changeView({ filter: next, personId: undefined })}
        />
        {isSearching && <TaskSearch autoFocus={opensSearch} onClose={() => setOpensSearch(false)} />}
        {/* Hidden rather than removed, to keep what was typed. */}
        <View style={isSearching && { display: 'none' }}>
          <QuickAdd />
        </View>
      </View>
      <ListToolbar
        onSearch={() => setOpensSearch(true)}
        onSelect={() => selection.choose([])}
        onShortcuts={() => setShowsShortcuts(true)}
      />
      <ActiveFilters />
      <HandoverNotice />
      <TaskRows
        key={JSON.stringify(view)}
        view={view}
        list={list}
        empty={empty}
        selection={selection}
        currentId={current?.id}
        onOpen={openTask}
      />
      <BulkBar selection={selection} all={list.tasks} />
      {showsShortcuts && <ShortcutSheet onClose={() => setShowsShortcuts(false)} />}
    </Screen>
  );
}
