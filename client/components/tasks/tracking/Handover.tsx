import { BulkBar } from '@/components/tasks/list/BulkBar';
import { TaskRows } from '@/components/tasks/list/TaskRows';
import { Button, PageHeader, Screen, SectionLabel, Text, View } from '@/components/ui';
import { HANDOVER_VIEW } from '@/hooks/tasks/useHandover';
import { useSelection } from '@/hooks/tasks/useSelection';
import { useViewTasks } from '@/hooks/tasks/useViewTasks';
import { LeaversTasks } from './TransferTasks';

export function Handover() {
  const list = useViewTasks(HANDOVER_VIEW);
  const selection = useSelection(HANDOVER_VIEW);
  const header = (
    <View className="gap-3 px-4 pb-1">
      <LeaversTasks />
      {list.total > 0 && (
        <>
          <SectionLabel>Nobody to do them</SectionLabel>
          <Text tone="muted">
            You assigned these to someone whose account is now disabled, or to a group that is now empty.
          </Text>
          <Button label="Select all to reassign" className="self-start" onPress={selection.chooseAll} />
        </>
      )}
    </View>
  );
  return (
    <Screen header={<PageHeader title="Handover" back="/tasks" besideList />}>
      <View className="max-w-[720px] flex-1 web:min-[900px]:px-2">
        <TaskRows
          list={list}
          selection={selection}
          header={header}
          empty={{ icon: 'task-alt', title: 'None of your tasks needs a new assignee' }}
        />
      </View>
      {selection.isActive && <BulkBar selection={selection} list={list} scope="series" />}
    </Screen>
  );
}
