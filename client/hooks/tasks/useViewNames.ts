import { chatRoutes, directoryRoutes, type TaskView } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

const NOT_PEOPLE: Record<string, string> = { nobody: 'Unclaimed', departed: 'Needs a new assignee' };

/** The names of the person and the group that a view is narrowed to. */
export function useViewNames({ personId = '', groupId = '' }: Pick<TaskView, 'personId' | 'groupId'>) {
  const person = useApiQuery(
    directoryRoutes.person,
    { params: { id: personId } },
    { keep: true, enabled: !!personId && !NOT_PEOPLE[personId] },
  );
  const group = useApiQuery(chatRoutes.get, { params: { id: groupId } }, { keep: true, enabled: !!groupId });
  return {
    person: personId && (NOT_PEOPLE[personId] ?? person.data?.name ?? 'One person'),
    group: groupId && (group.data?.name ?? 'One group'),
  };
}
