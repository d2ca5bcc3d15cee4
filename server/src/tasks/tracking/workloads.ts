import { NO_PLACE, type Page, type PageQuery, type Workload, type WorkloadScope } from '@muster/contract';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { loadPersonRefs, matchesName } from '../../directory';
import { csvDownload, inBatches, invalid, yieldingBatches, type Scope, type UserActor } from '../../platform';
import { publishedParts } from '../publications/tracked';
import { accessTracked, addTo, figureColumns, FIGURES, noFigures, type Figures } from './figures';
import { partRunsOf, type PartRun, type SizedTask } from './partRuns';
import { periodOf, type Period } from './period';

const UNCLAIMED = '';
const COUNTS_PER_BATCH = 10_000;

async function trackedParts(scope: Scope, actor: UserActor, { filter, groupId }: WorkloadScope, period: Period) {
  if (filter === 'published') return publishedParts(scope, actor, period);
  const selections = Object.values(await accessTracked(scope, actor, filter, groupId, period)).map(
    (from) => sql`select id, "partsTotal", "assigneeGroupId" ${from}`,
  );
  return partRunsOf(scope, (await sql<SizedTask>`${sql.join(selections, sql` union `)}`.execute(scope.db)).rows);
}

/** One person's or group's figures. Published work also keeps the group that was asked, and its publication if wanted. */
type AssigneeCount = Pick<PartRun, 'publication'> & { assigneeId: string; askedId: string; figures: Figures };

/**
 * Counts parts, so an `everyone` task counts once for each member, and a finish stays with whoever made it. An
 * unclaimed task counts for its group.
 */
async function countByAssignee(scope: Scope, actor: UserActor, tracked: WorkloadScope) {
  const period = periodOf(tracked, scope.now());
  const count = figureColumns(scope.now(), period);
  const asked = sql.ref(tracked.filter === 'published' ? 'audienceId' : 'assigneeId');
  const counts = new Map<string, AssigneeCount>();
  const groupIds = new Set<string | null>();
  for await (const run of await trackedParts(scope, actor, tracked, period)) {
    for (const task of run.tasks) groupIds.add(task.assigneeGroupId);
    const publication = tracked.by === 'publication' ? run.publication : undefined;
    const query = sql<Figures & Pick<AssigneeCount, 'assigneeId' | 'askedId'>>`select "assigneeId",
      ${asked} as "askedId", ${count(...FIGURES)} from "taskParts" where ${run.parts} group by 1, 2`;
    for (const row of (await query.execute(scope.db)).rows) {
      const { assigneeId, askedId } = row;
      const key = [assigneeId, askedId, publication?.id].join();
      const figures = addTo(counts.get(key)?.figures ?? noFigures(), row);
      counts.set(key, { assigneeId, askedId, publication, figures });
    }
  }
  return { counts: [...counts.values()], groupIds };
}

async function loadSites({ db }: Scope) {
  const sites = await db
    .selectFrom('sites')
    .leftJoin('regions', 'regions.id', 'sites.regionId')
    .select(['sites.id', 'sites.name', 'sites.regionId', 'regions.name as region'])
    .execute();
  return new Map(sites.map((site) => [site.id, site]));
}

/** The present site of each of these people who matches the search and, if asked, reports to the viewer. */
async function sitesOfPeople({ db }: Scope, viewerId: string, ids: string[], { q, reports }: WorkloadScope) {
  const people = await inBatches(ids, (batch) =>
    db
      .selectFrom('users')
      .select(['id', 'siteId'])
      .where('id', 'in', batch)
      .$if(!!q, (query) => query.where(matchesName(q!)))
      .$if(reports, (query) => query.where('managerId', '=', viewerId))
      .execute(),
  );
  return new Map(people.map(({ id, siteId }) => [id, siteId]));
}

type Line = { id: string; place: Workload['place']; figures: Figures };

/** The table's lines, the most overdue first. */
async function rankLines(scope: Scope, actor: UserActor, tracked: WorkloadScope): Promise<Line[]> {
  const { by, siteId, regionId, personId } = tracked;
  if (by === 'publication' && tracked.filter !== 'published')
    throw invalid('Only published work can be grouped by publication.', 'by');
  const { counts, groupIds } = await countByAssignee(scope, actor, tracked);
  const picksPeople = !!tracked.q || tracked.reports;
  const needsSites = by === 'site' || by === 'region' || !!siteId || !!regionId;
  const sites = needsSites ? await loadSites(scope) : undefined;
  const toLookUp = counts.filter(({ askedId }) => picksPeople || (sites && !sites.has(askedId)));
  const siteIdOf = await sitesOfPeople(scope, actor.id, [...new Set(toLookUp.map((it) => it.assigneeId))], tracked);

  const lines = new Map<string, Line>();
  for await (const batch of yieldingBatches(counts, COUNTS_PER_BATCH)) {
    for (const { assigneeId, askedId, publication, figures } of batch) {
      const isGroup = groupIds.has(assigneeId);
      // A site and its group share an id.
      const site = sites?.get(askedId) ?? sites?.get(siteIdOf.get(assigneeId) ?? '');
      const places = {
        site: { id: site?.id ?? NO_PLACE, name: site?.name ?? 'No site' },
        region: { id: site?.regionId ?? NO_PLACE, name: site?.region ?? 'No region' },
        publication: publication ?? null,
        person: null,
      };
      if (picksPeople && !siteIdOf.has(assigneeId)) continue;
      if (personId && personId !== (isGroup ? 'nobody' : assigneeId)) continue;
      if ((siteId && siteId !== places.site.id) || (regionId && regionId !== places.region.id)) continue;
      const id = places[by]?.id ?? (isGroup ? UNCLAIMED : assigneeId);
      lines.set(id, { id, place: places[by], figures: addTo(lines.get(id)?.figures ?? noFigures(), figures) });
    }
  }
  return [...lines.values()]
    .filter(({ figures }) => Object.values(figures).some(Boolean))
    .sort((a, b) => b.figures.overdue - a.figures.overdue || b.figures.open - a.figures.open || (a.id < b.id ? 1 : -1));
}

async function presentLines(scope: Scope, lines: Line[]): Promise<Workload[]> {
  const isPerson = ({ id, place }: Line) => !place && id !== UNCLAIMED;
  const person = await loadPersonRefs(
    scope,
    lines.filter(isPerson).map(({ id }) => id),
  );
  return lines.map((line) => ({ person: isPerson(line) ? person(line.id) : null, place: line.place, ...line.figures }));
}

export async function listWorkloads(
  scope: Scope,
  actor: UserActor,
  query: WorkloadScope & PageQuery,
): Promise<Page<Workload>> {
  const start = Number(query.cursor ?? 0);
  if (!Number.isSafeInteger(start) || start < 0) throw invalid('This cursor does not belong to this list.', 'cursor');
  const lines = await rankLines(scope, actor, query);
  const end = start + query.limit;
  return { items: await presentLines(scope, lines.slice(start, end)), next: end < lines.length ? String(end) : null };
}

const HEADINGS: Record<keyof Figures, string> = {
  open: 'Open',
  overdue: 'Overdue',
  onTime: 'Done on time',
  late: 'Done late',
  couldNot: "Couldn't do it",
  missed: 'Missed',
  accepted: 'Accepted',
  waiting: 'Waiting for a check',
  sentBack: 'Sent back',
};
const SUBJECTS = { person: 'Person', site: 'Site', region: 'Region', publication: 'Task' };

export async function exportWorkloads(scope: Scope, reply: FastifyReply, actor: UserActor, tracked: WorkloadScope) {
  const { from, to } = periodOf(tracked, scope.now());
  const loads = await presentLines(scope, await rankLines(scope, actor, tracked));
  return csvDownload(
    reply,
    'tracking.csv',
    [SUBJECTS[tracked.by], 'From', 'To', ...FIGURES.map((name) => HEADINGS[name])],
    loads.map((load) => [
      (load.person ?? load.place)?.name ?? 'Unclaimed',
      from,
      to,
      ...FIGURES.map((name) => load[name]),
    ]),
  );
}
