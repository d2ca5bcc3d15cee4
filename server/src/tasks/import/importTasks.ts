import { createHash } from 'node:crypto';
import { MAX_IMPORTED_TASKS } from '@muster/contract';
import type { RouteRequest, TaskFields, TaskImport, trackingRoutes } from '@muster/contract';
import { NIL, v5 as derivedId } from 'uuid';
import {
  ApiError,
  batchesOf,
  dateOrderOf,
  yieldingBatches,
  newId,
  readSheet,
  requireSameContent,
} from '../../platform';
import type { Context, UserActor } from '../../platform';
import { createTask } from '../actions/editing';
import { withDigest } from '../notices/digest';
import { groupLookup, peopleLookup } from './assignees';
import { brief, COLUMNS, isFinished, personIn, readRow } from './rows';

const SAMPLE_SIZE = 10;
const TASKS_PER_COMMIT = 25;

export async function importTasks(
  ctx: Context,
  actor: UserActor,
  bytes: Buffer,
  { id = newId(), dryRun, dateOrder, timeZone, columns }: RouteRequest<typeof trackingRoutes.importTasks>['query'],
): Promise<TaskImport> {
  const { layout, rows, problems } = await readSheet(bytes, {
    columns: COLUMNS,
    key: { field: 'title', label: 'title' },
    chosen: columns,
    maxRows: MAX_IMPORTED_TASKS,
  });
  const unfinished = rows.filter(({ cells }) => !isFinished(cells));
  const dates = rows.map(({ line, cells }) => ({ line, text: brief(cells.due) }));
  const reading = {
    importer: actor,
    findPerson: await peopleLookup(
      ctx,
      actor,
      unfinished.map(({ cells }) => personIn(cells)),
    ),
    findGroup: await groupLookup(ctx, actor.id),
    dateOrder: dateOrder ?? dateOrderOf(dates, layout),
    timeZone,
  };

  const tasks: { line: number; assignee: string; fields: TaskFields }[] = [];
  for await (const batch of yieldingBatches(unfinished, 100)) {
    for (const { line, cells } of batch) {
      const task = readRow(cells, reading);
      if (typeof task === 'string') problems.push({ line, message: task });
      else tasks.push({ line, ...task });
    }
  }
  if (!dryRun) {
    const content = [createHash('sha256').update(bytes).digest('hex'), layout.columns, reading.dateOrder];
    await ctx.write((tx) => requireSameContent(tx, actor, id, content));
  }

  let created = tasks.length;
  async function create(write: Context['write'], { line, fields }: (typeof tasks)[number]) {
    try {
      const taskId = derivedId(`${actor.id} ${id} ${line}`, NIL);
      await write(async (tx) => {
        await requireSameContent(tx, actor, taskId, fields);
        return createTask(tx, actor, { ...fields, id: taskId });
      });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      created--;
      problems.push({ line, message: error.message });
    }
  }
  await withDigest(ctx, async (write) => {
    for (const batch of batchesOf(dryRun ? [] : tasks, TASKS_PER_COMMIT))
      await Promise.all(batch.map((task) => create(write, task)));
  });

  return {
    created,
    skipped: rows.length - unfinished.length,
    layout,
    problems: problems.sort((a, b) => a.line - b.line),
    sample: tasks
      .slice(0, SAMPLE_SIZE)
      .map(({ fields: { title, dueDate = null, dueAt = null, priority, checklist }, ...row }) => ({
        ...row,
        title,
        dueDate,
        dueAt,
        priority: priority!,
        steps: checklist!.length,
      })),
  };
}
