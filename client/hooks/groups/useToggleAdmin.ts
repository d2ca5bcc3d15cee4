import { groupRoutes, type Member } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';

export const useToggleAdmin = (groupId: string) =>
  useAction(({ person, role }: Member) =>
    api(groupRoutes.setRole, {
      params: { id: groupId, userId: person.id },
      body: { role: role === 'admin' ? 'member' : 'admin' },
    }),
  );
