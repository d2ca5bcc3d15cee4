import { chatRoutes, groupRoutes, type Chat } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { askToConfirm } from '@/stores/prompts';

export const useToggleGroupArchived = ({ id, name, archived }: Chat) =>
  useAction(async () => {
    const question = {
      title: `Archive ${name}?`,
      message: 'Members can still read it, but it takes no new messages, calls or tasks. You can restore it later.',
      action: 'Archive',
      destructive: true,
    };
    if (!archived && !(await askToConfirm(question))) return;
    await api(groupRoutes.edit, { params: { id }, body: { archived: !archived } });
    await refetch(chatRoutes.get, { params: { id } });
  });
