import { publicationRoutes, type GroupMode } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { isNobody, withoutNames, type NamedAudience } from '@/services/publishing/draft';

export const useAudienceSize = (audience: NamedAudience, groupMode: GroupMode) =>
  useApiQuery(
    publicationRoutes.preview,
    { body: { audience: withoutNames(audience), groupMode } },
    { enabled: !isNobody(audience), alwaysFresh: true },
  );
