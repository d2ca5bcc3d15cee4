import type { Task, TaskView } from '@muster/contract';
import { useCallback, useState } from 'react';
import { TabHeader } from '@/components/shell/TabHeader';
import { FILTER_LABELS } from '@/components/tasks/wording';
import { IconButton, Screen, Segmented, View } from '@/components/ui';
import { useKeys } from '@/hooks/tasks/useKeys';
import { useSelection, type Selection } from '@/hooks/tasks/useSelection';
import { useViewTasks } from '@/hooks/tasks/useViewTasks';
import { useOpen } from '@/hooks/useOpen';
import { changeView, showView, useTaskView } from '@/services/tasks/viewStore';
import { ActiveFilters } from './ActiveFilters';
import { BulkBar } from './BulkBar';
import { HandoverNotice } from './HandoverNotice';
import { ListToolbar, TaskSearch } from './ListToolbar';
import { QuickAdd } from './QuickAdd';
import { canTick, toggleDone } from './quickChanges';
import { ShortcutSheet } from './ShortcutSheet';
import { linesOf, TaskRows, type WhenEmpty } from './TaskRows';

const NOTHING_TO_DO = {
  assigned: { title: 'Nothing to do', message: 'Tasks that you are given, or give yourself, appear here.' },
  created: { title: 'You have no tasks out', message: 'Tasks that you assign appear here until they are done.' },
  team: { title: 'No team tasks', message: 'Tasks assigned to your groups appear here.' },
};

function whenEmpty({ filter, sort, ...narrowing }: TaskView, create: () => void): WhenEmpty {
  const narrowedBy = Object.keys(narrowing).length;
  if (narrowedBy === 0)
    return {
      icon: 'check-circle-outline',
      ...NOTHING_TO_DO[filter],
      action: { label: 'Create a task', onPress: create },
    };
  const action = { label: 'Show all to do', onPress: () => showView({ filter, sort }) };
  return narrowedBy === 1 && narrowing.status === 'done'
    ? { icon: 'check-circle-outline', title: 'Nothing is done yet', action }
    : { icon: 'search-off', title: 'No tasks match', action };
}

/** Separate from the header, so that a change to a task does not render the header again. */
function ViewedTasks({ view, selection }: { view: TaskView; selection: Selection }) {
  const list = useViewTasks(view);
  const { open, isOpen } = useOpen();
  const openTask = useCallback((task?: Task) => task && open(`/tasks/${task.id}`), [open]);
  const current = list.tasks.find(({ id }) => isOpen(`/tasks/${id}`));
  function neighbour(step: 1 | -1) {
    const inOrder = linesOf(list).filter((line) => typeof line !== 'string');
    return inOrder[inOrder.indexOf(current!) + step];
  }
  useKeys({
    j: () => openTask(neighbour(1)),
    k: () => openTask(neighbour(-1)),
    x: () => current && selection.toggle(current),
    e() {
      if (!current || !canTick(current)) return;
      toggleDone(current);
      openTask(neighbour(1) ?? neighbour(-1));
    },
  });
  return (
    <>
      <TaskRows
        list={list}
        empty={whenEmpty(view, () => open('/tasks/new'))}
        selection={selection}
        currentId={current?.id}
        onOpen={openTask}
      />
      {selection.isActive && <BulkBar selection={selection} list={list} />}
    </>
  );
}

export function TaskList() {
  const view = useTaskView();
  const selection = useSelection(view);
  const { open } = useOpen();
  const [opensSearch, setOpensSearch] = useState(false);
  const [showsShortcuts, setShowsShortcuts] = useState(false);
  const isSearching = opensSearch || !!view.q;
  const create = () => open('/tasks/new');
  useKeys({
    n: create,
    '/': () => setOpensSearch(true),
    b: () => open('/tasks/board'),
    c: () => open('/tasks/calendar'),
    t: () => open('/tasks/tracking'),
    '?': () => setShowsShortcuts(true),
    Escape: selection.end,
  });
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
          value={view.filter}
          onChange={(filter) => changeView({ filter, personId: undefined })}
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
      <ViewedTasks key={JSON.stringify(view)} view={view} selection={selection} />
      {showsShortcuts && <ShortcutSheet onClose={() => setShowsShortcuts(false)} />}
    </Screen>
  );
}
