import { foldText, NO_PLACE } from '@muster/contract';
import type { GroupRollUp, Page, PageQuery, PublicationTotals, RegionRollUp, RollUpFilter } from '@muster/contract';
import { groupBy, invalid, isInList, type Scope } from '../../../platform';
import { loadTasks } from '../../access';
import type { AccessedPublication } from '../access';
import { totalsOf, TROUBLE_FIRST, worstState } from '../tallies';
import { loadSeenCopies, seenSlots, slotToShow, type SeenCopy } from './copies';
import { dueOf, loadWork } from './work';

const NAME_OF_NO_PLACE = 'No site';
const collator = new Intl.Collator('en', { numeric: true });

type Ranked = { name: string | null; totals: PublicationTotals };

function troubleFirst(a: Ranked, b: Ranked): number {
  const figure = TROUBLE_FIRST.find((name) => a.totals[name] !== b.totals[name]);
  return figure ? b.totals[figure] - a.totals[figure] : collator.compare(a.name ?? '', b.name ?? '');
}

async function withNames({ db, now }: Scope, copies: SeenCopy[]) {
  const byPlace = groupBy(copies, (copy) => copy.placeId);
  const names = await db
    .selectFrom('conversations')
    .leftJoin('sites', 'sites.id', 'conversations.id')
    .leftJoin('regions', 'regions.id', 'sites.regionId')
    .select(['conversations.id', 'conversations.name', 'sites.regionId', 'regions.name as region'])
    .where(isInList(db, 'conversations.id', [...byPlace.keys()]))
    .execute();
  const nameOf = new Map(names.map((row) => [row.id, row]));
  return [...byPlace].map(([id, own]) => {
    const { name, regionId = null, region = null } = nameOf.get(id) ?? {};
    return { id, name: name ?? NAME_OF_NO_PLACE, regionId, region, copies: own, totals: totalsOf(own, now()) };
  });
}
export type SeenPlace = Awaited<ReturnType<typeof withNames>>[number];

const isNamed = ({ name, region }: SeenPlace, q = '') => foldText(`${name}\n${region ?? ''}`).includes(foldText(q));

function fits(place: SeenPlace, { regionId, groupId, q, show = 'total' }: Partial<RollUpFilter>): boolean {
  const isChosen = (!regionId || regionId === (place.regionId ?? NO_PLACE)) && (!groupId || groupId === place.id);
  return isChosen && place.totals[show] > 0 && (!q || isNamed(place, q));
}

/** The places of one occurrence that pass a filter, trouble first. There are few enough to sort here. */
export async function loadPlaces(scope: Scope, publication: AccessedPublication, filter: Partial<RollUpFilter>) {
  const slot = await slotToShow(scope, publication, filter.day);
  const copies = await loadSeenCopies(scope, publication, [slot], filter.groupId ? [filter.groupId] : undefined);
  const all = await withNames(scope, copies);
  return { slot, all, places: all.filter((place) => fits(place, filter)).sort(troubleFirst) };
}

type GridFilter = RollUpFilter & { days: number };

/** A region's totals are always those of all its sites that the viewer sees. */
export async function listRegions(scope: Scope, publication: AccessedPublication, filter: GridFilter) {
  const { slot, all, places } = await loadPlaces(scope, publication, filter);
  const days = (await seenSlots(scope, publication, '<=', slot, filter.days)).reverse();
  const history = groupBy(await loadSeenCopies(scope, publication, days), (copy) => copy.placeId);
  const regionIds = new Set(places.map((place) => place.regionId));
  const items = [...groupBy(all, (place) => place.regionId)].flatMap(([id, own]): RegionRollUp[] => {
    if (!regionIds.has(id)) return [];
    const totals = totalsOf(
      own.flatMap((place) => place.copies),
      scope.now(),
    );
    const past = totalsOf(
      own.flatMap((place) => history.get(place.id) ?? []),
      scope.now(),
    );
    const onTime = { onTime: past.done - past.late, total: past.total - past.toDo };
    return [{ id: id ?? NO_PLACE, name: own[0]!.region, totals, history: onTime }];
  });
  return { items: items.sort(troubleFirst), days };
}

/** The copy that stands for a place: its group's, if the viewer sees it whole. */
const mainTaskId = (copies: SeenCopy[]) => copies.find((copy) => copy.hasGroup && copy.isWhole)?.taskId ?? null;

export async function presentPlaces(
  scope: Scope,
  publication: AccessedPublication,
  places: SeenPlace[],
  days: string[] = [],
) {
  const history = groupBy(
    await loadSeenCopies(
      scope,
      publication,
      days,
      places.map(({ id }) => id),
    ),
    (copy) => copy.placeId,
  );
  const shownId = (place: SeenPlace) => mainTaskId(place.copies) ?? place.copies[0]!.taskId;
  const tasks = await loadTasks(scope, places.map(shownId));
  const taskOf = new Map(tasks.map((task) => [task.id, task]));
  const isShared = publication.groupMode === 'anyone';
  const workOf = await loadWork(scope, isShared ? tasks.map((task) => ({ task })) : []);
  return places.map((place): GroupRollUp => {
    const { id, name, regionId, region, totals } = place;
    const [taskId, task] = [mainTaskId(place.copies), taskOf.get(shownId(place))!];
    const bySlot = groupBy(history.get(id) ?? [], (copy) => copy.slot);
    return {
      ...{ id, groupId: id === NO_PLACE ? null : id, name, regionId, region, taskId },
      ...{ done: totals.done, total: totals.total, totals, ...dueOf(task) },
      commentCount: taskId ? task.commentCount : 0,
      work: isShared ? workOf({ task }) : null,
      days: [...bySlot.keys()].sort().map((day) => {
        const ofDay = totalsOf(bySlot.get(day)!, scope.now());
        return {
          day,
          taskId: mainTaskId(bySlot.get(day)!),
          state: worstState(ofDay),
          done: ofDay.done,
          total: ofDay.total,
        };
      }),
    };
  });
}

export async function listPlaces(
  scope: Scope,
  publication: AccessedPublication,
  query: GridFilter & PageQuery,
): Promise<Page<GroupRollUp>> {
  if (!/^\d{0,6}$/.test(query.cursor ?? '')) throw invalid('This cursor does not belong to this list.', 'cursor');
  const { slot, places } = await loadPlaces(scope, publication, query);
  const [start, end] = [Number(query.cursor ?? 0), Number(query.cursor ?? 0) + query.limit];
  const days = await seenSlots(scope, publication, '<=', slot, query.days);
  const items = await presentPlaces(scope, publication, places.slice(start, end), days);
  return { items, next: end < places.length ? String(end) : null };
}
