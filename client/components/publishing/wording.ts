import { HOUR, MINUTE } from '@muster/contract';
import type { PersonRollUp, Publication, PublicationTotals, RollUpState, RollUpWork } from '@muster/contract';
import { CAUSE_LABELS, repeatLabel, REVIEW_LABELS } from '@/components/tasks/wording';
import { audienceOf, isOnlyGroups, type NamedAudience } from '@/services/publishing/draft';
import { dayOf, formatClock, formatDay, formatMoment, localMoment } from '@/utils/dates';
import { countOf, joinDetails } from '@/utils/text';

export const FIGURE_LABELS: Record<keyof PublicationTotals, string> = {
  total: 'All',
  attention: 'Needs attention',
  done: 'Done',
  late: 'Done late',
  toDo: 'Still to do',
  overdue: 'Overdue',
  ...CAUSE_LABELS,
  outOfRange: 'Out of range',
  waiting: 'To check',
};

export const STATE_LABELS: Record<RollUpState, string> = { ...FIGURE_LABELS, toDo: 'To do' };

/** Worst first. */
const TROUBLES = ['overdue', 'missed', 'couldNot', 'outOfRange', 'waiting'] as const;

export const figureLabel = (totals: PublicationTotals, figure: keyof PublicationTotals) =>
  `${totals[figure].toLocaleString()} ${FIGURE_LABELS[figure].toLowerCase()}`;

export function worstTrouble(totals: PublicationTotals) {
  const worst = TROUBLES.find((figure) => totals[figure] > 0);
  return worst && ({ text: figureLabel(totals, worst), tone: worst === 'waiting' ? 'muted' : 'danger' } as const);
}

export const doneOfTotal = ({ done, total }: { done: number; total: number }) =>
  `${done.toLocaleString()} of ${total.toLocaleString()}`;

type Reach = Pick<Publication, 'audience' | 'groupMode'>;

export const placeWord = ({ audience }: Pick<Reach, 'audience'>) => (isOnlyGroups(audience) ? 'group' : 'site');

/** A number of those who each do it once. */
export const doersLabel = (reach: Reach, count: number) =>
  reach.groupMode === 'everyone' ? countOf(count, 'person', 'people') : countOf(count, placeWord(reach));

export const eachLabel = (reach: Reach) => `Each ${reach.groupMode === 'everyone' ? 'person' : placeWord(reach)}`;

/** One or two are named, and more are counted. */
function choicesLabel({ audience, groupMode }: Reach & { audience: NamedAudience }): string {
  const { all, regions, siteIds, groupIds, departments, names } = audience;
  if (all) return groupMode === 'everyone' ? 'Everyone' : 'All sites';
  const named = [...regions, ...[...siteIds, ...groupIds].map((id) => names[id]), ...departments];
  if (named.length <= 2 && named.every(Boolean)) return named.join(' and ');
  return Object.entries({ region: regions, site: siteIds, group: groupIds, department: departments })
    .flatMap(([word, chosen]) => (chosen.length > 0 ? countOf(chosen.length, word) : []))
    .join(', ');
}

export function audienceLabel(reach: Reach & { audience: NamedAudience }): string {
  const { exceptSiteIds, names } = reach.audience;
  const chosen = choicesLabel(reach);
  if (!chosen || exceptSiteIds.length === 0) return chosen;
  const named = exceptSiteIds.map((id) => names[id]);
  return `${chosen} except ${named.length > 2 ? countOf(named.length, 'site') : named.join(' and ')}`;
}

export const reachLabel = (publication: Publication) =>
  audienceLabel({ ...publication, audience: audienceOf(publication) });

export const whenLabel = ({ repeat, dueDate }: Publication, now: number) =>
  repeat ? repeatLabel(repeat) : dueDate && formatDay(dueDate, now);

export function scheduleLabel(publication: Publication, now: number): string {
  const time = publication.dueTime && formatClock(localMoment(dayOf(now), publication.dueTime).getTime());
  return [whenLabel(publication, now), time && `${time} local time`].filter(Boolean).join(', ');
}

/** What stands in place of the count, while there is something more pressing to say. */
export function stageLabel({ state, progress, publishAt }: Publication, now: number): string | undefined {
  if (state === 'scheduled') return `Goes out: ${formatMoment(publishAt, now)}`;
  if (progress)
    return `${state === 'withdrawn' ? 'Withdrawing' : 'Sending'}: ${Math.floor((100 * progress.done) / (progress.total || 1))}%`;
  return state === 'published' ? undefined : { paused: 'Paused', withdrawn: 'Withdrawn' }[state];
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatIn(timeZone: string, moment: number, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify([timeZone, options]);
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(undefined, { ...options, timeZone }));
  return formatters.get(key)!.format(moment);
}

/** On a site's own clock: the time if it was today there, and otherwise the day too. */
export function formatLocal(moment: string, timeZone: string, now: number): string {
  const dayAt = (time: number) => formatIn(timeZone, time, { day: 'numeric', month: 'short' });
  const at = Date.parse(moment);
  const time = formatIn(timeZone, at, { hour: '2-digit', minute: '2-digit' });
  return dayAt(at) === dayAt(now) ? time : `${dayAt(at)}, ${time}`;
}

function spanLabel(ms: number): string {
  if (ms < HOUR) return `${Math.max(1, Math.floor(ms / MINUTE))} min`;
  return ms < 48 * HOUR ? `${Math.floor(ms / HOUR)} h` : countOf(Math.floor(ms / (24 * HOUR)), 'day');
}

export interface TimedWork {
  work: RollUpWork;
  dueAt: string | null;
  timeZone: string;
}

export function stateLabel({ work, dueAt, timeZone }: TimedWork, now: number): string {
  const { state, review, completedAt, status } = work;
  if (state === 'overdue' && dueAt) return `Overdue ${spanLabel(now - Date.parse(dueAt))}`;
  if (review === 'waiting') return FIGURE_LABELS.waiting;
  if (state === 'toDo' && review === 'sentBack') return REVIEW_LABELS.sentBack;
  if (state === 'toDo' && status === 'inProgress') return 'In progress';
  if (status === 'done' && completedAt)
    return `${state === 'late' ? 'Late' : 'Done'} ${formatLocal(completedAt, timeZone, now)}`;
  return STATE_LABELS[state];
}

export const isTrouble = ({ state }: RollUpWork) => state === 'overdue' || state === 'missed';

export const doerName = ({ by, reason, state }: RollUpWork) =>
  by?.name ?? (state === 'couldNot' ? reason?.by.name : undefined);

export const titleAndPlace = (row: PersonRollUp) =>
  joinDetails(row.groupName ?? 'No site', row.title, row.hasLeft && 'has left');
