import type { TaskView } from '@muster/contract';
import {
  CAUSE_LABELS,
  PRIORITY_LABELS,
  REVIEW_LABELS,
  SECTION_LABELS,
  SORT_LABELS,
  STATUS_LABELS,
} from '@/components/tasks/wording';
import { Chip, View } from '@/components/ui';
import { useViewNames } from '@/hooks/tasks/useViewNames';
import { changeView, useTaskView } from '@/services/tasks/viewStore';
import { dayOf, formatDate } from '@/utils/dates';

/**
 * Everything that narrows the view, so that a remembered filter never hides tasks unnoticed. The list shows its search
 * by itself, and an `overview` has the group as its title.
 */
export function ActiveFilters({ overview }: { overview?: boolean }) {
  const view = useTaskView();
  const names = useViewNames(view);
  const labels: Record<Exclude<keyof TaskView, 'filter'>, string | false | undefined> = {
    q: overview && view.q && `“${view.q}”`,
    groupId: !overview && names.group,
    personId: names.person && (view.filter === 'assigned' ? `From ${names.person}` : names.person),
    status: view.status && STATUS_LABELS[view.status],
    cause: view.cause && CAUSE_LABELS[view.cause],
    review: view.review && REVIEW_LABELS[view.review],
    priority: view.priority && `${PRIORITY_LABELS[view.priority]} priority`,
    due: view.due && SECTION_LABELS[view.due],
    dueFrom: view.dueFrom && `Due from ${formatDate(view.dueFrom)}`,
    dueTo: view.dueTo && `Due until ${formatDate(view.dueTo)}`,
    finishedFrom: view.finishedFrom && `Finished from ${formatDate(dayOf(view.finishedFrom))}`,
    finishedBefore: view.finishedBefore && `Finished before ${formatDate(dayOf(view.finishedBefore))}`,
    timing: view.timing && (view.timing === 'late' ? 'Finished late' : 'Finished on time'),
    sort: view.sort && `Sorted by ${SORT_LABELS[view.sort].toLowerCase()}`,
  };
  return (
    <View className="flex-row flex-wrap gap-x-2 px-4">
      {Object.entries(labels).map(
        ([field, label]) =>
          !!label && <Chip key={field} removable label={label} onPress={() => changeView({ [field]: undefined })} />,
      )}
    </View>
  );
}
