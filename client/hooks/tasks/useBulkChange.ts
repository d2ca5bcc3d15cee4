import { MAX_BULK_TASKS, MAX_PAGE_SIZE, personShownIn, trackingRoutes } from '@muster/contract';
import type { BulkChange, Task, TaskView } from '@muster/contract';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { confirmReassigning, SERIES_SCOPES } from '@/services/tasks/questions';
import { withTimeZone } from '@/services/tasks/viewStore';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';
import { useChoice } from './useChoice';
import type { Selection } from './useSelection';
import type { ViewTasks } from './useViewTasks';

interface RefusedTask {
  task: Task;
  message: string;
}

async function fetchWholeView(view: TaskView): Promise<Task[]> {
  const tasks: Task[] = [];
  let cursor: string | undefined;
  do {
    const { items, next } = await api(trackingRoutes.list, {
      query: withTimeZone({ ...view, cursor, limit: MAX_PAGE_SIZE }),
    });
    tasks.push(...items);
    cursor = next ?? undefined;
  } while (cursor);
  return tasks;
}

async function changeTasks(tasks: Task[], change: BulkChange) {
  const messages = new Map<string, string>();
  let ownParts = 0;
  for (let at = 0; at < tasks.length; at += MAX_BULK_TASKS) {
    const ids = tasks.slice(at, at + MAX_BULK_TASKS).map(({ id }) => id);
    const { refused, ownPartOnly } = await api(trackingRoutes.changeMany, { body: { ids, change } }, { timeout: 0 });
    for (const { id, message } of refused) messages.set(id, message);
    ownParts += ownPartOnly?.length ?? 0;
  }
  await refetch(trackingRoutes.list);
  return {
    ownParts,
    refused: tasks.flatMap((task) => (messages.has(task.id) ? { task, message: messages.get(task.id)! } : [])),
  };
}

type Ask = ReturnType<typeof useChoice>['ask'];
type StatusChange = Extract<BulkChange, { status: unknown }>;

/** Asks what one task's page would ask. Undefined means that the person backed out. */
async function completeStatusChange(change: StatusChange, tasks: Task[], view: TaskView, viewerId: string, ask: Ask) {
  const personId = personShownIn(view, viewerId);
  const forEveryone = tasks.filter(({ groupMode }) => groupMode === 'everyone');
  let scope: 'mine' | 'task' | undefined = change.status === 'cancelled' && !change.reason ? 'task' : 'mine';
  if (scope === 'mine' && !personId && forEveryone.length > 0) {
    scope = await ask({
      title: `${countOf(forEveryone.length, 'task is', 'tasks are')} for everyone in a group`,
      options: {
        mine: 'Change only my part',
        ...(forEveryone.some(({ can }) => can.close) && { task: 'Change it for everyone' }),
      } as Record<'mine' | 'task', string>,
    });
  }
  const unticked = tasks.filter(({ checklist }) => checklist.some(({ done, required }) => !done && !required));
  const question = {
    title: 'Finish anyway?',
    message: `${countOf(unticked.length, 'task has', 'tasks have')} steps that are not done.`,
    action: 'Finish anyway',
  };
  if (!scope || (change.status === 'done' && unticked.length > 0 && !(await askToConfirm(question)))) return undefined;
  return { ...change, scope, personId: personId === viewerId ? undefined : personId };
}

/** Asks what the editor would ask. Undefined means that the person backed out. */
async function completeEdit(edit: Exclude<BulkChange, StatusChange>, tasks: Task[], ask: Ask) {
  let change = edit;
  if ('assigneeGroupId' in change) {
    const groupMode = await ask({
      title: 'Who in the group does it?',
      options: { anyone: 'Any one member', everyone: 'Everyone' },
    });
    if (!groupMode) return undefined;
    change = { ...change, groupMode };
  }
  if (!('dueDate' in change) && !(await confirmReassigning(tasks))) return undefined;
  const repeating = tasks.filter(({ repeat }) => repeat).length;
  if (change.scope || repeating === 0) return change;
  const scope = await ask({
    title: `${countOf(repeating, 'task repeats', 'tasks repeat')}`,
    message: 'Apply the change to:',
    options: SERIES_SCOPES,
  });
  return scope && { ...change, scope };
}

export interface BulkReport {
  changed: number;
  refused: RefusedTask[];
}

/** Changes the selected tasks together. Those that refuse are reported, and stay selected. */
export function useBulkChange(selection: Selection, list: ViewTasks) {
  const viewerId = useMe().id;
  const choice = useChoice();
  const [report, setReport] = useState<BulkReport>();
  const picked = list.tasks.filter(selection.has);
  const unloaded = selection.hasUnloaded ? list.total - list.tasks.length : 0;
  const count = picked.length + unloaded;
  const apply = useAction(async (asked: BulkChange) => {
    const question = {
      title: `Change ${countOf(count, 'task')}?`,
      message: 'This includes tasks further down the list, and has no Undo.',
      action: 'Change',
    };
    if (unloaded > 0 && !(await askToConfirm(question))) return;
    const tasks = unloaded > 0 ? (await fetchWholeView(list.view)).filter(selection.has) : picked;
    const change = await ('status' in asked
      ? completeStatusChange(asked, tasks, list.view, viewerId, choice.ask)
      : completeEdit(asked, tasks, choice.ask));
    if (!change) return;
    const { refused, ownParts } = await changeTasks(tasks, change);
    if (refused.length > 0) {
      selection.choose(refused.map(({ task }) => task));
      return setReport({ changed: tasks.length - refused.length, refused });
    }
    selection.end();
    const whole = tasks.length - ownParts;
    const changed = [whole > 0 && countOf(whole, 'task'), ownParts > 0 && `your part of ${countOf(ownParts, 'task')}`];
    toast.done(`Changed ${changed.filter(Boolean).join(' and ')}`);
  });
  return { count, apply, question: choice.open, report, closeReport: () => setReport(undefined) };
}
