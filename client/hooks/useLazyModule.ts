import { useQuery } from '@tanstack/react-query';

/** Code that is fetched when first needed. As a query, unlike with `React.lazy`, a failed download can be tried again. */
export const useLazyModule = <Module>(name: string, load: () => Promise<Module>) =>
  useQuery({
    queryKey: ['module', name],
    queryFn: load,
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
