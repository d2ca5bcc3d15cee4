import {
  definitionOf,
  taskRoutes,
  taskTemplateRoutes,
  trackingRoutes,
  unanswered,
  viewerStatus,
} from '@muster/contract';
import type { Page, Task, TaskTemplate, TimelineEntry } from '@muster/contract';
import type { InfiniteData } from '@tanstack/react-query';

const NO_OUTCOME = { cause: null, review: null, reason: null };

function upgradeTask(task: Task, viewerId: string): Task {
  const { myStatus, checklist, groupMode, can } = task;
  return {
    ...task,
    ...NO_OUTCOME,
    part: myStatus && { ...NO_OUTCOME, userId: viewerId, status: viewerStatus(task), completedAt: null },
    hasPeople: groupMode === 'everyone',
    checklist: checklist.map((step) => ({ ...unanswered(step), done: step.done })),
    opensAt: null,
    checkedBy: null,
    publicationId: null,
    can: { ...can, review: false },
  };
}

function mapItems<Item>(data: unknown, upgrade: (item: Item) => Item) {
  const paged = data as InfiniteData<Page<Item>>;
  return { ...paged, pages: paged.pages.map((page) => ({ ...page, items: page.items.map(upgrade) })) };
}

/** A cached answer of format 1 in today's shape, or undefined for one that must be fetched again. */
export function upgradeCachedTasks(path: unknown, data: unknown, viewerId: string): unknown {
  switch (path) {
    case taskRoutes.get.path:
      return upgradeTask(data as Task, viewerId);
    case trackingRoutes.list.path:
      return mapItems<Task>(data, (task) => upgradeTask(task, viewerId));
    case taskRoutes.timeline.path:
      return mapItems<TimelineEntry>(data, (entry) => ({ ...entry, attachments: [] }));
    case taskTemplateRoutes.list.path:
      return mapItems<TaskTemplate>(data, (template) => ({
        ...template,
        checkedBy: null,
        checklist: template.checklist.map(definitionOf),
      }));
    case trackingRoutes.figures.path:
    case trackingRoutes.workloads.path:
    case trackingRoutes.parts.path:
      return undefined;
    default:
      return data;
  }
}
