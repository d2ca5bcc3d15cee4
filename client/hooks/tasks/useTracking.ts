import { trackingRoutes, type TrackingScope } from '@muster/contract';
import { useApiPages, useApiQuery } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

// Tasks become overdue without any event, so these are fetched again while they are on screen.
const OPTIONS = { keep: true, alwaysFresh: true };

export const useTrackingFigures = (query: TrackingScope) =>
  useRenewedWhileWatched(useApiQuery(trackingRoutes.figures, { query }, OPTIONS));

export const useWorkloads = (query: TrackingScope) =>
  useRenewedWhileWatched(useApiPages(trackingRoutes.workloads, { query }, OPTIONS));
