import { sectionsAt, showsFinished, sortOf, TASK_SECTIONS, type Task } from '@muster/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { SECTION_LABELS, STATUS_LABELS } from '@/components/tasks/wording';
import { PagedList, SectionLabel, Text } from '@/components/ui';
import { ListCell } from '@/components/ui/ListCell';
import type { Selection } from '@/hooks/tasks/useSelection';
import type { ViewTasks } from '@/hooks/tasks/useViewTasks';
import { openPath } from '@/hooks/useOpen';
import { dayOf } from '@/utils/dates';
import { TaskRow } from './TaskRow';

/** A heading or a task. */
type Line = string | Task;

export function linesOf({ view, tasks, counts, total, now }: ViewTasks): Line[] {
  const section = (label: string, count: number, members: Task[]) =>
    members.length > 0 ? [`${label} · ${count.toLocaleString()}`, ...members] : [];
  if (showsFinished(view) || sortOf(view) !== 'due')
    return section(view.status ? STATUS_LABELS[view.status] : 'To do', total, tasks);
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
const openTask = ({ id }: Task) => openPath(`/tasks/${id}`);
const kindOf = (line: Line) => typeof line;

export type WhenEmpty = ComponentProps<typeof PagedList>['empty'];

interface Props {
  list: ViewTasks;
  empty: WhenEmpty;
  selection?: Selection;
  /** The task whose detail is open beside the list. */
  currentId?: string;
  header?: ReactElement;
  /** Leaves out the sections' headings. */
  plain?: boolean;
  onOpen?(task: Task): void;
}

export function TaskRows({ list, empty, selection, currentId, header, plain, onOpen = openTask }: Props) {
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
        onEndReachedThreshold={2}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel className="px-4 pb-1 pt-3">{item}</SectionLabel>
          ) : (
            <TaskRow
              task={item}
              filter={list.view.filter}
              now={list.now}
              current={item.id === currentId}
              selected={selection?.has(item)}
              onOpen={onOpen}
              onSelect={selection?.toggle}
            />
          )
        }
      />
    </>
  );
}
