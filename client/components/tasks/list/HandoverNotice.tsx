import { Icon, Text, Touchable } from '@/components/ui';
import { HANDOVER_VIEW, useNeedsHandover } from '@/hooks/tasks/useHandover';
import { useViewTasks } from '@/hooks/tasks/useViewTasks';
import { useOpen } from '@/hooks/useOpen';
import { countOf } from '@/utils/text';

function HandoverCount() {
  const { total } = useViewTasks(HANDOVER_VIEW);
  const { open } = useOpen();
  if (total === 0) return null;
  return (
    <Touchable
      onPress={() => open('/tasks/handover')}
      className="mx-4 mt-2.5 min-h-11 flex-row items-center gap-2 rounded-xl bg-amber px-3"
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
export const HandoverNotice = () => useNeedsHandover() && <HandoverCount />;
