import { publicationAudienceSchema } from '@muster/contract';
import type { GroupMode, Publication, PublicationAudience } from '@muster/contract';
import { filledSteps, type Due, type TaskDraft } from '@/services/tasks/draft';
import { dayOf, localMoment, timeOf } from '@/utils/dates';

/** An audience, with the names of its sites and groups by id. */
export type NamedAudience = PublicationAudience & { names: Record<string, string> };

/** Its `due` is on each site's clock, and `publishAt` on this device's. */
export interface PublicationDraft extends TaskDraft {
  audience: NamedAudience;
  groupMode: GroupMode;
  publishAt: Due;
}

export const NOBODY: NamedAudience = { ...publicationAudienceSchema.parse({}), names: {} };
export const AT_ONCE: Due = { day: null, time: null };

export const isNobody = ({ all, regions, siteIds, groupIds, departments }: PublicationAudience) =>
  !all && regions.length + siteIds.length + groupIds.length + departments.length === 0;

export const audienceOf = ({ audience, audienceNames }: Publication): NamedAudience => ({
  ...audience,
  names: Object.fromEntries(audienceNames.map(({ id, name }) => [id, name])),
});

export const withoutNames = ({ names, ...audience }: NamedAudience): PublicationAudience => audience;

export type AudiencePart = 'regions' | 'siteIds' | 'groupIds' | 'departments';

/** The `id` of a region or a department is its name. Only a site has a `region`. */
export interface AudienceChoice {
  id: string;
  name: string;
  region?: string | null;
}

/** Whether a site or a region gets the task without being named. */
const isCovered = ({ all, regions }: PublicationAudience, part: AudiencePart, { region }: AudienceChoice) =>
  part === 'siteIds' ? all || regions.includes(region ?? '') : all && part === 'regions';

export function isChosen(audience: PublicationAudience, part: AudiencePart, choice: AudienceChoice): boolean {
  if (audience.exceptSiteIds.includes(choice.id) && part === 'siteIds') return false;
  return isCovered(audience, part, choice) || audience[part].includes(choice.id);
}

export const without = (ids: string[], id: string) => ids.filter((other) => other !== id);

/** Unticking a site of a wider choice leaves out that site alone, and unticking a region keeps the other regions. */
export function withToggled(
  before: NamedAudience,
  part: AudiencePart,
  choice: AudienceChoice,
  allRegions: string[],
): NamedAudience {
  const { id, name } = choice;
  const audience = { ...before, names: { ...before.names, [id]: name } };
  const [wasChosen, covered] = [isChosen(audience, part, choice), isCovered(audience, part, choice)];
  const others = without(covered && part === 'regions' ? allRegions : audience[part], id);
  const chosen = wasChosen || covered ? others : [...others, id];
  if (part !== 'siteIds') return { ...audience, all: false, [part]: chosen };
  const exceptSiteIds = [...without(audience.exceptSiteIds, id), ...(wasChosen && covered ? [id] : [])];
  return { ...audience, siteIds: chosen, exceptSiteIds };
}

export const isOnlyGroups = (audience: PublicationAudience) =>
  audience.groupIds.length > 0 && isNobody({ ...audience, groupIds: [] });

export const publicationDraftFrom = (draft: TaskDraft): PublicationDraft => ({
  ...draft,
  assignee: {},
  repeat: draft.repeat && { ...draft.repeat, closeMissed: true },
  audience: NOBODY,
  groupMode: 'anyone',
  publishAt: AT_ONCE,
});

export function publicationDraftOf(publication: Publication): PublicationDraft {
  const { title, description, priority, repeat, reminderMinutes, checklist, checkedBy, groupMode } = publication;
  const { publishAt, state, dueDate, dueTime } = publication;
  return {
    ...{ title, description, priority, repeat, reminderMinutes, checklist, checkedBy, groupMode },
    assignee: {},
    due: { day: dueDate, time: dueTime },
    audience: audienceOf(publication),
    publishAt: state === 'scheduled' ? { day: dayOf(publishAt), time: timeOf(publishAt) } : AT_ONCE,
  };
}

export const publicationFieldsOf = ({ assignee, groupMode, due, publishAt, ...draft }: PublicationDraft) => ({
  ...draft,
  audience: withoutNames(draft.audience),
  checklist: filledSteps(draft.checklist),
  dueDate: due.day,
  dueTime: due.time,
  publishAt: publishAt.day && localMoment(publishAt.day, publishAt.time ?? undefined).toISOString(),
});

/** Only what differs is sent, so that it merges with what another publisher has changed. */
export const changedFields = <Fields extends object>(fields: Fields, start: Fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(start[name as keyof Fields]),
    ),
  ) as Partial<Fields>;
