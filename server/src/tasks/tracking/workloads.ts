import { NO_PLACE, type Page, type PageQuery, type Workload, type WorkloadScope } from '@muster/contract';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { loadPersonRefs, matchesName } from '../../directory';
import { csvDownload, inBatches, invalid, isInList, yieldingBatches, type Scope, type UserActor } from '../../platform';
import { COUNTED_STATES } from '../rows';
import type { TaskRow } from '../tables';
import { accessTracked, addTo, figureColumns, FIGURES, noFigures, type Figures } from './figures';
import { periodOf } from './period';
import { stateList } from './views';

const UNCLAIMED = '';
/** The table reads about this many parts before it lets other requests run. */
const PARTS_PER_READ = 10_000;

/** Splits tasks into runs with about `PARTS_PER_READ` parts. */
function* runsOf(tasks: Pick<TaskRow, 'id' | 'partsTotal'>[]): Generator<string[]> {
  let [ids, size]: [string[], number] = [[], 0];
  for (const { id, partsTotal } of tasks) {
    ids.push(id);
    // Finding a task's parts costs about as much as reading a few more.
    size += partsTotal + 4;
    if (size < PARTS_PER_READ) continue;
    yield ids;
    [ids, size] = [[], 0];
  }
  if (ids.length > 0) yield ids;
}

/**
 * Counts parts, so an `everyone` task counts once for each member, and a finish stays with whoever made it. An
 * unclaimed task is held by its group.
 */
async function countByHolder(scope: Scope, actor: UserActor, tracked: WorkloadScope) {
  const { period, unfinished, finished, inReview } = await accessTracked(scope, actor, tracked);
  const selections = [unfinished, finished, inReview].map(
    (from) => sql`select id, "partsTotal", "assigneeGroupId" ${from}`,
  );
  const { rows: tasks } = await sql<TaskRow>`${sql.join(selections, sql` union `)}`.execute(scope.db);
  const count = figureColumns(scope.now(), period);
  const totals = new Map<string, Figures>();
  for await (const [ids] of yieldingBatches([...runsOf(tasks)], 1)) {
    const query = sql<Figures & { id: string }>`select "assigneeId" as id, ${count(...FIGURES)} from "taskParts"
      where ${isInList(scope.db, 'taskId', ids!)} and "listState" in ${stateList(COUNTED_STATES)} group by 1`;
    for (const row of (await query.execute(scope.db)).rows)
      totals.set(row.id, addTo(totals.get(row.id) ?? noFigures(), row));
  }
  return { totals, groupIds: new Set(tasks.map((task) => task.assigneeGroupId)) };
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
  const { by, siteId, regionId } = tracked;
  const { totals, groupIds } = await countByHolder(scope, actor, tracked);
  const picksPeople = !!tracked.q || tracked.reports;
  const needsSites = by !== 'person' || !!siteId || !!regionId;
  const siteIdOf =
    picksPeople || needsSites ? await sitesOfPeople(scope, actor.id, [...totals.keys()], tracked) : undefined;
  const sites = needsSites ? await loadSites(scope) : undefined;

  const lines = new Map<string, Line>();
  for (const [holderId, figures] of totals) {
    const isGroup = groupIds.has(holderId);
    // A site and its group share an id.
    const site = sites?.get((isGroup ? holderId : siteIdOf!.get(holderId)) ?? '');
    const places = {
      site: { id: site?.id ?? NO_PLACE, name: site?.name ?? 'No site' },
      region: { id: site?.regionId ?? NO_PLACE, name: site?.region ?? 'No region' },
      person: null,
    };
    if (picksPeople && !siteIdOf!.has(holderId)) continue;
    if ((siteId && siteId !== places.site.id) || (regionId && regionId !== places.region.id)) continue;
    const id = places[by]?.id ?? (isGroup ? UNCLAIMED : holderId);
    lines.set(id, { id, place: places[by], figures: addTo(lines.get(id)?.figures ?? noFigures(), figures) });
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
const SUBJECTS = { person: 'Person', site: 'Site', region: 'Region' };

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
