import { publicationRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const usePublishingOptions = () => useApiQuery(publicationRoutes.options, {}, { keep: true });
