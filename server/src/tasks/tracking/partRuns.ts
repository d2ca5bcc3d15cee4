import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isInList, yieldingBatches, type Scope } from '../../platform';
import { COUNTED_STATES } from '../rows';
import type { TaskRow } from '../tables';
import { stateList } from './views';

/** Tracking reads about this many parts before it lets other requests run. */
const PARTS_PER_READ = 3000;

export type SizedTask = Pick<TaskRow, 'id' | 'partsTotal' | 'assigneeGroupId'>;

/** Some of the parts that are tracked. */
export interface PartRun {
  /** A condition on `taskParts`. */
  parts: RawBuilder<SqlBool>;
  tasks: SizedTask[];
  publication?: { id: string; name: string };
}

/** Splits tasks into runs with about `PARTS_PER_READ` parts. */
export async function* partRunsOf({ db }: Scope, all: SizedTask[]): AsyncGenerator<PartRun> {
  const runs: SizedTask[][] = [];
  let room = 0;
  for (const task of all) {
    if (room <= 0) {
      runs.push([]);
      room = PARTS_PER_READ;
    }
    runs.at(-1)!.push(task);
    // Finding a task's parts costs about as much as reading a few more.
    room -= task.partsTotal + 4;
  }
  for await (const [tasks] of yieldingBatches(runs, 1)) {
    const ids = tasks!.map(({ id }) => id);
    yield { tasks: tasks!, parts: sql`${isInList(db, 'taskId', ids)} and "listState" in ${stateList(COUNTED_STATES)}` };
  }
}
