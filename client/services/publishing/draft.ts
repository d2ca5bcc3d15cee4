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

export const withPart = (audience: NamedAudience, part: AudiencePart, chosen: string[]): NamedAudience => ({
  ...audience,
  all: false,
  [part]: chosen,
});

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
