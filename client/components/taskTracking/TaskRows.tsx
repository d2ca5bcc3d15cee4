import { showsFinished, TASK_SECTIONS, type Task, type TaskView } from '@muster/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { STATUS_LABELS } from '@/components/tasks/wording';
import { PagedList, SectionLabel } from '@/components/ui';
import type { Selection } from '@/hooks/taskTracking/useSelection';
import type { ViewTasks } from '@/hooks/taskTracking/useViewTasks';
import { openPath } from '@/hooks/useOpen';
import { sectionOf } from '@/services/taskTracking/viewRules';
import { TaskRow } from './TaskRow';
import { SECTION_LABELS } from './wording';

/** A heading or a task. */
type Line = string | Task;

export function linesOf(view: TaskView, { tasks, counts, total, now }: ViewTasks): Line[] {
  const section = (label: string, count: number, members: Task[]) =>
    members.length > 0 ? [`${label} · ${count.toLocaleString()}`, ...members] : [];
  if (showsFinished(view) || (view.sort ?? 'due') !== 'due')
    return section(view.status ? STATUS_LABELS[view.status] : 'To do', total, tasks);
  const sections = tasks.map((task) => sectionOf(task, now));
  return TASK_SECTIONS.flatMap((name) =>
    section(
      SECTION_LABELS[name],
      counts[name],
      tasks.filter((_, at) => sections[at] === name),
    ),
  );
}

interface Props {
  view: TaskView;
  list: ViewTasks;
  empty: ComponentProps<typeof PagedList>['empty'];
  selection?: Selection;
  /** The task whose detail is open beside the list. */
  currentId?: string;
  header?: ReactElement;
  /** Leaves out the sections' headings. */
  plain?: boolean;
  onOpen?(task: Task): void;
}

export function TaskRows({
  view,
  list,
  empty,
  selection,
  currentId,
  header,
  plain,
  onOpen = ({ id }) => openPath(`/tasks/${id}`),
}: Props) {
  const lines: Line[] = plain ? list.tasks : linesOf(view, list);
  const scroller = useRef<FlashListRef<Line>>(null);
  const revealedId = useRef<string>(undefined);
  useEffect(() => {
    if (revealedId.current === currentId) return;
    revealedId.current = currentId;
    const index = lines.findIndex((line) => typeof line !== 'string' && line.id === currentId);
    const shown = index >= 0 && scroller.current?.computeVisibleIndices();
    if (shown && (index < shown.startIndex || index >= shown.endIndex))
      void scroller.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  return (
    <PagedList
      {...{ ref: scroller }}
      query={list.query}
      items={lines}
      empty={empty}
      ListHeaderComponent={header}
      onEndReachedThreshold={2}
      keyExtractor={(line) => (typeof line === 'string' ? line.split(' · ')[0]! : line.id)}
      getItemType={(line) => typeof line}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel className="px-4 pb-1 pt-3">{item}</SectionLabel>
        ) : (
          <TaskRow
            task={item}
            view={view}
            now={list.now}
            current={item.id === currentId}
            selected={selection?.has(item)}
            onOpen={() => onOpen(item)}
            onSelect={selection && (() => selection.toggle(item))}
          />
        )
      }
    />
  );
}
