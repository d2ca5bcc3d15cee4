import { MAX_SITES, siteKeyOf, timeZoneSchema, type SiteChange } from '@muster/contract';
import { ApiError, yieldingBatches, type Scope } from '../../platform';
import { findSitesByName, type ListedSite } from '../sites';
import type { SiteRow } from '../tables';
import { quoted, type AcceptedOutcome } from './entry';

/** A site with the people whom a list puts there. `stored` is absent for a new one. */
export interface SitePeople {
  name: string;
  stored?: SiteRow;
  people: AcceptedOutcome[];
  timeZone?: string;
}

/** "EST" is a zone without summer time, which is rarely what a list means, so only names of places are read. */
function timeZoneIn(text: string): string | undefined {
  const [name = ''] = /[a-z_]+(\/[\w+-]+)+|^utc$/i.exec(text) ?? [];
  if (!timeZoneSchema.safeParse(name).success) return undefined;
  const { timeZone } = Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
  return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
}

/** What most of a site's entries say, so that one remote worker does not decide. Those who differ get a note. */
function agreedValue({ name, people }: SitePeople, field: 'region' | 'timeZone', label: string) {
  const votes = new Map<string, AcceptedOutcome[]>();
  for (const outcome of people) {
    const key = outcome.entry.status !== 'disabled' && outcome.entry[field] && siteKeyOf(outcome.entry[field]);
    if (key) (votes.get(key) ?? votes.set(key, []).get(key)!).push(outcome);
  }
  const [first, ...others] = [...votes.values()].sort((a, b) => b.length - a.length).map((voters) => voters[0]!);
  for (const { entry, notes } of others) {
    notes.push(`${label} ${quoted(entry[field]!)} is passed over, since most at ${name} have ${first!.entry[field]}.`);
  }
  return first && { value: first.entry[field]!, notes: first.notes };
}

/** Groups people by the site that their entry names, and settles each site's time zone. */
export async function groupBySite(scope: Scope, accepted: AcceptedOutcome[]): Promise<SitePeople[]> {
  const placed = accepted.filter(({ entry }) => entry.site);
  const stored = await findSitesByName(scope, [...new Set(placed.map(({ entry }) => entry.site!))]);
  const sites = new Map<string, SitePeople>();
  for await (const batch of yieldingBatches(placed, 2000)) {
    for (const outcome of batch) {
      const key = siteKeyOf(outcome.entry.site!);
      const site = stored.get(key);
      const id = site?.id ?? key;
      if (!sites.has(id)) sites.set(id, { name: site?.name ?? outcome.entry.site!, stored: site, people: [] });
      sites.get(id)!.people.push(outcome);
    }
  }
  const zones = new Map<string, string | undefined>();
  for (const site of sites.values()) {
    const { value, notes } = agreedValue(site, 'timeZone', 'Time zone') ?? {};
    if (value && !zones.has(value)) zones.set(value, timeZoneIn(value));
    if (value && !zones.get(value))
      notes!.push(`Time zone ${quoted(value)} is unknown. Use one such as Europe/London.`);
    site.timeZone = zones.get(value!) ?? site.stored?.timeZone ?? undefined;
  }
  return [...sites.values()];
}

async function requireRoomFor({ db }: Scope, created: ListedSite[]) {
  if (created.length === 0) return;
  const counted = db.selectFrom('sites').select((row) => row.fn.countAll<number>().as('total'));
  if ((await counted.executeTakeFirstOrThrow()).total + created.length <= MAX_SITES) return;
  const [count, limit] = [created.length, MAX_SITES].map((number) => number.toLocaleString('en'));
  const examples = created.slice(0, 3).map(({ name }) => quoted(name));
  const message = `This would make ${count} new sites, such as ${examples.join(', ')}, and ${limit} is the most there can be. If these are rooms or desks, read the site from somewhere else, or not at all.`;
  throw new ApiError(400, 'tooManySites', message);
}

const isActiveAfter = ({ fields, before }: AcceptedOutcome) => (fields.status ?? before?.status) !== 'disabled';

/** Puts each person at their site, and returns the sites to create or change. Statuses must be planned first. */
export async function planSites(scope: Scope, sites: SitePeople[]) {
  const regions = sites.length > 0 ? await scope.db.selectFrom('regions').selectAll().execute() : [];
  const regionNames = new Map<string | null | undefined, string>(regions.map(({ id, name }) => [id, name]));
  const planned: (SiteChange & { site: ListedSite })[] = [];
  for (const site of sites) {
    const { name, stored, people, timeZone } = site;
    // A history of leavers names sites that went long ago.
    if (!stored && !people.some(isActiveAfter)) continue;
    const arrivals = people.filter(({ before }) => !stored || before?.siteId !== stored.id);
    if (stored?.closedAt) {
      for (const { notes } of arrivals.filter(isActiveAfter))
        notes.push(`${name} is closed, so nobody is moved there.`);
      continue;
    }
    for (const outcome of arrivals) outcome.site = name;
    const region = agreedValue(site, 'region', 'Region')?.value;
    const notes = [
      ['Region', regionNames.get(stored?.regionId), region],
      ['Time zone', stored?.timeZone, timeZone],
    ].flatMap(([label, was, is]) => {
      if (!is || (was && siteKeyOf(was) === siteKeyOf(is))) return [];
      return stored ? `${label}: ${was ?? 'none'} → ${is}` : is;
    });
    if (!stored || notes.length > 0) planned.push({ name, isNew: !stored, notes, site: { name, region, timeZone } });
  }
  await requireRoomFor(
    scope,
    planned.filter(({ isNew }) => isNew),
  );
  return planned;
}
