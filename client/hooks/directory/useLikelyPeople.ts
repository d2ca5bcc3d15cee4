import { directoryRoutes, type Person } from '@muster/contract';
import { useState } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { recentPeople } from '@/services/directory/recentPeople';

const RECENT_SHOWN = 5;

/** Whom a picker opens on: those chosen lately, the person's reports, then their site. Each is listed once. */
export function useLikelyPeople(enabled: boolean): { heading: string; people: Person[] }[] {
  const { id, siteId, siteName } = useMe();
  // Read once, so that choosing someone does not move the rows.
  const [recent] = useState(recentPeople);
  const reports = useApiQuery(directoryRoutes.search, { query: { managerId: id } }, { keep: true, enabled });
  const site = useApiQuery(
    directoryRoutes.search,
    { query: { siteId: siteId ?? undefined } },
    { keep: true, enabled: enabled && !!siteId },
  );
  const listed = new Set([id]);
  return [
    { heading: 'Recent', people: recent.slice(0, RECENT_SHOWN) },
    { heading: 'Your reports', people: reports.data?.items ?? [] },
    { heading: siteName ?? '', people: (siteId && site.data?.items) || [] },
  ]
    .map(({ heading, people }) => ({
      heading,
      people: people.filter((person) => !listed.has(person.id) && listed.add(person.id)),
    }))
    .filter(({ people }) => enabled && people.length > 0);
}
