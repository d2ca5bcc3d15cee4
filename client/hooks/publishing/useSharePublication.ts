import { publicationRoutes, type Publication } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetchPublication } from '@/services/publishing/live';

export const useSharePublication = ({ id }: Publication) =>
  useAction(async ({ userId, shared }: { userId: string; shared: boolean }) => {
    await api(publicationRoutes.share, { params: { id, userId }, body: { shared } });
    refetchPublication(id);
  });
