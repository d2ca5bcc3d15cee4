import { trackingRoutes, type TaskView } from '@muster/contract';
import { Icon, Text, Touchable } from '@/components/ui';
import { useViewTasks } from '@/hooks/tasks/useViewTasks';
import { useApiPages } from '@/hooks/useApiQuery';
import { useOpen } from '@/hooks/useOpen';
import { withTimeZone } from '@/services/tasks/viewStore';
import { countOf } from '@/utils/text';

export const HANDOVER_VIEW: TaskView = { filter: 'created', personId: 'departed' };

function HandoverCount() {
  const { total } = useViewTasks(HANDOVER_VIEW);
  const { open } = useOpen();
  if (total === 0) return null;
  return (
    <Touchable
      onPress={() => open('/tasks/handover')}
      className="mx-4 mb-1 min-h-11 flex-row items-center gap-2 rounded-xl bg-amber px-3"
    >
      <Icon name="person-off" size={20} color="black" />
      <Text weight="medium" tone="black" className="flex-1">
        {countOf(total, 'task needs', 'tasks need')} a new assignee
      </Text>
      <Icon name="chevron-right" size={20} color="black" />
    </Touchable>
  );
}

/** Stays above the list for as long as any of the person's tasks has nobody to do it. */
export function HandoverNotice() {
  const { items } = useApiPages(trackingRoutes.list, { query: withTimeZone(HANDOVER_VIEW) }, { keep: true });
  return items.length > 0 && <HandoverCount />;
}
