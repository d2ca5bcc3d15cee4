import { trackingRoutes, type TaskView } from '@muster/contract';
import { View } from 'react-native';
import { Button, Icon, PageHeader, Screen, SectionLabel, Text, Touchable } from '@/components/ui';
import { useSelection } from '@/hooks/taskTracking/useSelection';
import { useViewTasks } from '@/hooks/taskTracking/useViewTasks';
import { usePages } from '@/hooks/useAnswer';
import { useHasRole } from '@/hooks/useMe';
import { useOpen } from '@/hooks/useOpen';
import { countOf } from '@/utils/text';
import { BulkBar } from './BulkBar';
import { TaskRows } from './TaskRows';
import { LeaverCard } from './TransferTasks';

const STRANDED: TaskView = { filter: 'created', personId: 'departed' };

/** Stays above the list for as long as any of the person's tasks has nobody to do it. */
export function HandoverNotice() {
  const { total } = useViewTasks(STRANDED);
  const { open } = useOpen();
  if (total === 0) return null;
  return (
    <Touchable
      onPress={() => open('/tasks/handover')}
      className="mx-4 mb-1 min-h-11 flex-row items-center gap-2 rounded-xl bg-amber px-3"
    >
      <Icon name="person-off" size={20} colour="black" />
      <Text weight="medium" tone="black" className="flex-1">
        {countOf(total, 'task needs', 'tasks need')} a new assignee
      </Text>
      <Icon name="chevron-right" size={20} colour="black" />
    </Touchable>
  );
}

export function Handover() {
  const list = useViewTasks(STRANDED);
  const selection = useSelection(list.tasks);
  const leavers = usePages(
    trackingRoutes.leavers,
    { query: { limit: 10 } },
    { enabled: useHasRole('directoryAdmin'), alwaysFresh: true },
  );
  const header = (
    <View className="gap-3 px-4 pb-1">
      {leavers.items.length > 0 && <SectionLabel>Created by people who have left</SectionLabel>}
      {leavers.items.map((leaver) => (
        <LeaverCard key={leaver.id} {...leaver} />
      ))}
      {leavers.hasNextPage && <Button kind="plain" label="Show more people" onPress={leavers.fetchNextPage} />}
      {list.total > 0 && (
        <>
          <Text tone="muted">
            You assigned these to someone whose account is now disabled, or to a group that is now empty.
          </Text>
          <Button label="Select all to reassign" className="self-start" onPress={() => selection.choose(list.tasks)} />
        </>
      )}
    </View>
  );
  return (
    <Screen header={<PageHeader title="Handover" back="/tasks" besideList />}>
      <View className="max-w-[720px] flex-1 web:min-[900px]:px-2">
        <TaskRows
          view={STRANDED}
          list={list}
          selection={selection}
          header={header}
          empty={{ icon: 'task-alt', title: 'None of your tasks needs a new assignee' }}
        />
      </View>
      <BulkBar selection={selection} all={list.tasks} scope="series" />
    </Screen>
  );
}
