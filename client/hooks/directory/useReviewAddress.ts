import { consoleRoutes, type RouteInput } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';

export const useReviewAddress = (holderId: string, onDone: () => void) =>
  useAction(async (body: RouteInput<typeof consoleRoutes.reviewAddress>['body']) => {
    await api(consoleRoutes.reviewAddress, { params: { id: holderId }, body });
    refetchPeople();
    onDone();
  });
