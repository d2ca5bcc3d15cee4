import { trackingRoutes, type RouteInput, type TrackingScope } from '@muster/contract';
import { useApiPages, useApiQuery } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

// Tasks become overdue without any event, so these are fetched again while they are on screen.
const OPTIONS = { alwaysFresh: true, holdPrevious: true };

export const useTrackingFigures = (query: TrackingScope) =>
  useRenewedWhileWatched(useApiQuery(trackingRoutes.figures, { query }, { ...OPTIONS, keep: !query.from }));

export const useWorkloads = (query: NonNullable<RouteInput<typeof trackingRoutes.workloads>['query']>) =>
  useRenewedWhileWatched(
    useApiPages(trackingRoutes.workloads, { query }, { ...OPTIONS, keep: !query.from && !query.q }),
  );
