import { sectionsAt, showsFinished, sortOf, TASK_SECTIONS, type Task } from '@muster/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { CAUSE_LABELS, REVIEW_LABELS, SECTION_LABELS, STATUS_LABELS } from '@/components/tasks/wording';
import { PagedList, SectionLabel, Text } from '@/components/ui';
import { ListCell } from '@/components/ui/ListCell';
import type { Selection } from '@/hooks/tasks/useSelection';
import type { ViewTasks } from '@/hooks/tasks/useViewTasks';
import { useMe } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { taskPath } from '@/services/tasks/work';
import { dayOf } from '@/utils/dates';
import { TaskRow } from './TaskRow';

/** A heading or a task. */
type Line = string | Task;

export function linesOf({ view, tasks, counts, total, now }: ViewTasks): Line[] {
  const section = (label: string, count: number, members: Task[]) =>
    members.length > 0 ? [`${label} · ${count.toLocaleString()}`, ...members] : [];
  const heading = view.cause
    ? CAUSE_LABELS[view.cause]
    : view.review
      ? REVIEW_LABELS[view.review]
      : view.status
        ? STATUS_LABELS[view.status]
        : 'To do';
  if (showsFinished(view) || view.review || sortOf(view) !== 'due') return section(heading, total, tasks);
  const sections = tasks.map(sectionsAt({ now, dayOf }));
  return ([] as Line[]).concat(
    ...TASK_SECTIONS.map((name) =>
      section(
        SECTION_LABELS[name],
        counts[name],
        tasks.filter((_, at) => sections[at] === name),
      ),
    ),
  );
}

const keyOf = (line: Line) => (typeof line === 'string' ? line.split(' · ')[0]! : line.id);
const kindOf = (line: Line) => typeof line;

export type WhenEmpty = ComponentProps<typeof PagedList>['empty'];

interface Props {
  list: ViewTasks;
  empty: WhenEmpty;
  selection?: Selection;
  /** The task whose detail is open beside the list. */
  currentId?: string;
  header?: ReactElement;
  /** After the last row. */
  footer?: ReactElement;
  /** Leaves out the sections' headings. */
  plain?: boolean;
  onOpen?(task: Task): void;
}

export function TaskRows({ list, empty, selection, currentId, header, footer, plain, onOpen }: Props) {
  const viewerId = useMe().id;
  const openTask = useCallback((task: Task) => openPath(taskPath(task, viewerId)), [viewerId]);
  const lines: Line[] = plain ? list.tasks : linesOf(list);
  const scroller = useRef<FlashListRef<Line>>(null);
  const revealedId = useRef<string>(undefined);
  useEffect(() => {
    if (revealedId.current === currentId) return;
    revealedId.current = currentId;
    const index = lines.findIndex((line) => keyOf(line) === currentId);
    const shown = index >= 0 && scroller.current?.computeVisibleIndices();
    if (shown && (index < shown.startIndex || index >= shown.endIndex))
      void scroller.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });

  return (
    <>
      {list.isPartial && lines.length > 0 && (
        <Text size="detail" tone="muted" className="px-4 pt-1">
          Only tasks saved on this device are shown.
        </Text>
      )}
      <PagedList
        {...{ ref: scroller }}
        query={list.query}
        items={lines}
        empty={empty}
        ListHeaderComponent={header}
        {...(footer && !list.query.hasNextPage && { ListFooterComponent: footer })}
        onEndReachedThreshold={2}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel className="px-4 pb-1 pt-4">{item}</SectionLabel>
          ) : (
            <TaskRow
              task={item}
              view={list.view}
              viewerId={viewerId}
              now={list.now}
              current={item.id === currentId}
              selected={selection?.has(item)}
              onOpen={onOpen ?? openTask}
              onSelect={selection?.toggle}
            />
          )
        }
      />
    </>
  );
}
