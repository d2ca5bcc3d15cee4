import { rollUpRoutes, type Publication, type RollUpFilter } from '@muster/contract';
import { useApiPages, useApiQuery } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';
import { RENEW_MS } from './usePublications';

export const GRID_DAYS = 7;

/** A part of a publication's roll-up. */
export interface Slice {
  publication: Publication;
  filter: RollUpFilter;
}

const OPTIONS = { alwaysFresh: true, holdPrevious: true };
const inputOf = ({ publication: { id }, filter }: Slice) => ({ params: { id }, query: filter });
const withGrid = ({ publication: { id, repeat }, filter }: Slice) => ({
  params: { id },
  query: { ...filter, days: repeat ? GRID_DAYS : 0 },
});

export const useRegionRollUp = (slice: Slice) =>
  useRenewedWhileWatched(useApiQuery(rollUpRoutes.regions, withGrid(slice), OPTIONS), RENEW_MS);

export const useGroupRollUp = (slice: Slice) =>
  useRenewedWhileWatched(useApiPages(rollUpRoutes.groups, withGrid(slice), OPTIONS), RENEW_MS);

export const usePersonRollUp = (slice: Slice) =>
  useRenewedWhileWatched(useApiPages(rollUpRoutes.people, inputOf(slice), OPTIONS), RENEW_MS);

export const useRollUpPhotos = ({ publication: { id }, filter }: Slice, stepId?: string) =>
  useApiPages(rollUpRoutes.photos, { params: { id }, query: { ...filter, stepId } }, OPTIONS);
