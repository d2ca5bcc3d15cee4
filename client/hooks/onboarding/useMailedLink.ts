import { authRoutes } from '@muster/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

/** Whose a mailed link is. Asking does not use it up. */
export const useMailedLink = (token: string) =>
  useQuery({
    queryKey: [authRoutes.link.path, token],
    queryFn: () => api(authRoutes.link, { body: { token } }),
    gcTime: 0,
  });
