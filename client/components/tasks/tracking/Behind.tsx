import { MAX_PAGE_SIZE, type TaskView, type TrackingScope, type Workload } from '@muster/contract';
import { TaskRows } from '@/components/tasks/list/TaskRows';
import type { OpenTasks } from '@/components/tasks/wording';
import { Button, PagedList, Row, Sheet, Text } from '@/components/ui';
import { useExportTasks } from '@/hooks/tasks/useExportTasks';
import { useWorkloads } from '@/hooks/tasks/useTracking';
import { useViewTasks } from '@/hooks/tasks/useViewTasks';
import { useMe } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { taskPath } from '@/services/tasks/work';
import { dayOf } from '@/utils/dates';

/** A number that was pressed. `view` says what it counts, and `place` where, if the table is narrowed. */
export interface Pressed {
  title: string;
  view: Partial<TaskView>;
  place?: Parameters<OpenTasks>[2];
}

export function TasksBehind({ title, view, onClose }: { title: string; view: TaskView; onClose(): void }) {
  const [list, viewerId] = [useViewTasks(view), useMe().id];
  const download = useExportTasks(view);
  return (
    <Sheet tall title={title} onClose={onClose}>
      <TaskRows
        list={list}
        empty={{ icon: 'check-circle-outline', title: 'No tasks' }}
        onOpen={(task) => (onClose(), openPath(taskPath(task, viewerId)))}
      />
      {list.total > 0 && (
        <Button
          variant="secondary"
          label="Export these"
          className="m-4"
          loading={download.isPending}
          onPress={download.run}
        />
      )}
    </Sheet>
  );
}

function countIn(load: Workload, { cause, review, status, timing, due }: Partial<TaskView>): number {
  const figure = cause ?? review ?? timing;
  if (figure) return load[figure];
  return status === 'done' ? load.onTime + load.late : due ? load.overdue : load.open;
}

/** Published work is listed as one row for each publication, not as hundreds of like tasks. */
export function PublicationsBehind({
  title,
  view,
  place,
  scope,
  onClose,
}: Pressed & { scope: TrackingScope; onClose(): void }) {
  const { finishedFrom, finishedBefore, personId } = view;
  const from = finishedFrom ? dayOf(finishedFrom) : scope.from;
  const to = finishedBefore ? dayOf(Date.parse(finishedBefore) - 1) : scope.to;
  const loads = useWorkloads({ ...scope, ...place, from, to, personId, by: 'publication', limit: MAX_PAGE_SIZE });
  const counted = loads.items.map((load) => ({ ...load.place!, count: countIn(load, view) }));
  return (
    <Sheet tall title={title} onClose={onClose}>
      <PagedList
        query={loads}
        items={counted.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count)}
        keyExtractor={({ id }) => id}
        empty={{ icon: 'check-circle-outline', title: 'No tasks' }}
        renderItem={({ item: { id, name, count } }) => (
          <Row
            title={name}
            trailing={<Text weight="medium">{count.toLocaleString()}</Text>}
            onPress={() => (onClose(), openPath(`/tasks/published/${id}`))}
          />
        )}
      />
    </Sheet>
  );
}
