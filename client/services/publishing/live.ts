import { publicationRoutes, rollUpRoutes } from '@muster/contract';
import { keyOf, queryClient } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';
import { refetchSoon } from '@/services/tasks/taskCache';

/** While thousands finish at once the event comes every second, and an answer must have time to arrive. */
const SETTLE_MS = 1000;
const { regions, groups, people, photos, nextReminder } = rollUpRoutes;

export function refetchPublication(id: string, delayMs = 0): void {
  for (const route of [publicationRoutes.get, regions, groups, people, photos, nextReminder])
    refetchSoon(route, { params: { id } }, delayMs);
  refetchSoon(publicationRoutes.list, {}, delayMs);
  const options = queryClient.getQueryData<{ hasPublications: boolean }>(keyOf(publicationRoutes.options));
  if (!options?.hasPublications) refetchSoon(publicationRoutes.options, {}, delayMs);
}

onServerEvent('publication:update', ({ id }) => refetchPublication(id, SETTLE_MS));
