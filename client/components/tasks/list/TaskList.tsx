import { showsFinished, type Task, type TaskView } from '@muster/contract';
import { useCallback, useState } from 'react';
import { TabHeader } from '@/components/shell/TabHeader';
import { TextButton } from '@/components/tasks/TextButton';
import { UnsavedChangesButton } from '@/components/tasks/UnsavedChanges';
import { FILTER_LABELS } from '@/components/tasks/wording';
import { Screen, Segmented, View } from '@/components/ui';
import { toggleDone } from '@/hooks/tasks/statusActions';
import { useKeys } from '@/hooks/tasks/useKeys';
import { usePublishingOptions } from '@/hooks/tasks/usePublishingOptions';
import { useSelection, type Selection } from '@/hooks/tasks/useSelection';
import { useToCheckCount } from '@/hooks/tasks/useToCheck';
import { useViewTasks } from '@/hooks/tasks/useViewTasks';
import { useMe } from '@/hooks/useMe';
import { useOpen } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { changeView, showView, useTaskView } from '@/services/tasks/viewStore';
import { canToggleIn, taskPath } from '@/services/tasks/work';
import { ActiveFilters } from './ActiveFilters';
import { BulkBar } from './BulkBar';
import { HandoverNotice } from './HandoverNotice';
import { ListLink } from './ListLink';
import { ListToolbar, TaskSearch } from './ListToolbar';
import { QuickAdd } from './QuickAdd';
import { ShortcutSheet } from './ShortcutSheet';
import { linesOf, TaskRows, type WhenEmpty } from './TaskRows';

const NOTHING_TO_DO = {
  assigned: { title: 'Nothing to do', message: 'Tasks that you are given, or give yourself, appear here.' },
  created: { title: 'You have no tasks out', message: 'Tasks that you assign appear here until they are done.' },
  team: { title: 'No team tasks', message: 'Tasks assigned to your groups appear here.' },
};

const showFinished = () => changeView({ status: 'done' });

function whenEmpty({ filter, sort, ...narrowing }: TaskView): WhenEmpty {
  const narrowedBy = Object.keys(narrowing).length;
  if (narrowedBy === 0)
    return {
      icon: 'check-circle-outline',
      ...NOTHING_TO_DO[filter],
    };
  const action = { label: 'Show all to do', onPress: () => showView({ filter, sort }) };
  return narrowedBy === 1 && narrowing.status === 'done'
    ? { icon: 'check-circle-outline', title: 'Nothing is done yet', action }
    : { icon: 'search-off', title: 'No tasks match', action };
}

function ListFooter({ view, centered }: { view: TaskView; centered?: boolean }) {
  const { open } = useOpen();
  return (
    <View className={`flex-row gap-6 px-4 py-2 ${centered ? 'justify-center' : ''}`}>
      {showsFinished(view) ? (
        <TextButton label="Show to do" onPress={() => changeView({ status: undefined, cause: undefined })} />
      ) : (
        <TextButton label="Show finished" onPress={showFinished} />
      )}
      {view.filter !== 'assigned' && <TextButton label="Tracking" onPress={() => open('/tasks/tracking')} />}
    </View>
  );
}

function ToCheckLink() {
  const count = useToCheckCount();
  return (
    count > 0 && (
      <ListLink icon="assignment-turned-in" label={`${count.toLocaleString()} to check`} path="/tasks/check" />
    )
  );
}

function PublishedLink() {
  const options = usePublishingOptions().data;
  return (
    (options?.isPublisher || options?.hasPublications) && (
      <ListLink icon="campaign" label="Published" path="/tasks/published" />
    )
  );
}

/** Separate from the header, so that a change to a task does not render the header again. */
function ViewedTasks({ view, selection }: { view: TaskView; selection: Selection }) {
  const list = useViewTasks(view);
  const { open, isOpen } = useOpen();
  const viewerId = useMe().id;
  const openTask = useCallback((task?: Task) => task && open(taskPath(task, viewerId)), [open, viewerId]);
  const current = list.tasks.find(({ id }) => isOpen(`/tasks/${id}`));
  function neighbour(step: 1 | -1) {
    const inOrder = linesOf(list).filter((line) => typeof line !== 'string');
    return inOrder[inOrder.indexOf(current!) + step];
  }
  useKeys({
    j: () => openTask(neighbour(1)),
    k: () => openTask(neighbour(-1)),
    x: () => current && selection.toggle(current),
    async e() {
      const next = neighbour(1) ?? neighbour(-1);
      if (current && canToggleIn(view, current, viewerId) && (await toggleDone(current, () => {}))) openTask(next);
    },
  });
  return (
    <>
      <TaskRows
        list={list}
        empty={whenEmpty(view)}
        selection={selection}
        currentId={current?.id}
        onOpen={openTask}
        footer={<ListFooter view={view} />}
      />
      {list.total === 0 && Object.keys(view).length === 1 && <ListFooter view={view} centered />}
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
  const wide = useWide();
  useKeys({
    n: () => open('/tasks/new'),
    '/': () => setOpensSearch(true),
    b: () => open('/tasks/board'),
    c: () => open('/tasks/calendar'),
    t: () => open('/tasks/tracking'),
    '?': () => setShowsShortcuts(true),
    Escape: selection.end,
  });
  // Hidden rather than removed, to keep what was typed.
  const quickAdd = (
    <View className={isSearching || (!wide && selection.isActive) ? 'hidden' : 'px-4 pt-2.5'}>
      <QuickAdd />
    </View>
  );
  return (
    <Screen
      list
      header={
        <TabHeader title="Tasks">
          <ListToolbar
            onSearch={() => setOpensSearch(true)}
            onSelect={() => selection.choose([])}
            onShortcuts={() => setShowsShortcuts(true)}
          />
        </TabHeader>
      }
    >
      <View className="gap-2.5 px-4">
        <Segmented
          label="Tasks to show"
          options={FILTER_LABELS}
          value={view.filter}
          onChange={(filter) => changeView({ filter, personId: undefined })}
        />
        {isSearching && <TaskSearch autoFocus={opensSearch} onClose={() => setOpensSearch(false)} />}
      </View>
      {wide && quickAdd}
      <ActiveFilters />
      <UnsavedChangesButton />
      <ToCheckLink />
      <PublishedLink />
      <HandoverNotice />
      <ViewedTasks key={JSON.stringify(view)} view={view} selection={selection} />
      {!wide && quickAdd}
      {showsShortcuts && <ShortcutSheet onClose={() => setShowsShortcuts(false)} />}
    </Screen>
  );
}
