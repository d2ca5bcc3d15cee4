import { groupRoutes, type Chat } from '@muster/contract';
import { router } from 'expo-router';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { api } from '@/services/api';
import { askToConfirm } from '@/stores/prompts';

/** Removes a member, or leaves the group, after asking. */
export function useRemoveMember(group: Chat) {
  const me = useMe();
  return useAction(async (person: { id: string; name: string }) => {
    const isLeaving = person.id === me.id;
    const question = isLeaving
      ? {
          title: `Leave ${group.name}?`,
          message: 'You lose its messages and tasks until an admin adds you again.',
          action: 'Leave',
        }
      : {
          title: `Remove ${person.name}?`,
          message: 'They lose this group’s messages and tasks at once.',
          action: 'Remove',
        };
    if (!(await askToConfirm({ ...question, destructive: true }))) return;
    await api(groupRoutes.removeMember, { params: { id: group.id, userId: person.id } });
    if (isLeaving) router.dismissTo('/chats');
  });
}
