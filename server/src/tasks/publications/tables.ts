import type { GroupMode, PublicationAudience } from '@muster/contract';
import type { Flag } from '../../platform';
import type { TaskRow } from '../tables';

/** The slot of a publication that does not repeat. */
export const ONLY_SLOT = '';

/** Regions are stored by id. */
export type Audience = Omit<PublicationAudience, 'regions'> & { regionIds: string[] };

type Content = 'title' | 'sortTitle' | 'description' | 'priority' | 'checklist' | 'attachments' | 'checkedBy';

export interface PublicationRow extends Pick<TaskRow, Content | 'reminderMinutes' | 'repeat' | 'dueDate' | 'timeZone'> {
  id: string;
  createdBy: string;
  /** Whose rights it goes out under. */
  authorId: string;
  /** Who last changed it, for the timelines of its copies. */
  editorId: string;
  /** The JSON of an `Audience`. */
  audience: string;
  groupMode: GroupMode;
  dueTime: string | null;
  publishAt: number;
  /** A repeat makes no occurrence for a day before this, so a new schedule does not reach back. */
  scheduleFrom: number;
  /** The last slot whose summary has been sent. */
  summarisedSlot: string | null;
  withdrawnAt: number | null;
  /** From then on it no longer follows new sites and joiners: it was withdrawn, or its time is past and all is finished. */
  endedAt: number | null;
  /** Rises whenever its copies must be looked at again: after an edit, a hand-over or a change to sites. */
  revision: number;
  version: number;
  /** For each field, the version that last changed it. JSON. */
  fieldVersions: string;
  createdAt: number;
  updatedAt: number;
}

/** Counts of parts that do not depend on the clock. */
export type Tally = Record<
  | 'total'
  | 'done'
  | 'late'
  | 'unfinished'
  | 'couldNot'
  | 'missed'
  | 'waiting'
  | 'outOfRange'
  | 'attention'
  | 'attentionIfOverdue'
  /** Those who finished and then left. */
  | 'departed',
  number
>;

/** One task that a publication made, with its counts, so that a roll-up reads one row for each site. */
export interface CopyRow extends Tally {
  publicationId: string;
  slot: string;
  /** A site, a group, or `NO_PLACE` for people with no site. */
  placeId: string;
  taskId: string;
  /** People who are not in their place's group share copies that belong to no group. */
  hasGroup: Flag;
  /** It went to a group as such, so leads and managers have no sight of it. */
  isPrivate: Flag;
  /** It is unfinished, or has work to check. */
  isPending: Flag;
  /** The publication's revision that it was last brought in line with. */
  revision: number;
  dueAt: number;
  reopenedAt: number | null;
  changedAt: number;
}

declare module '../../platform/database/store' {
  interface Tables {
    publications: PublicationRow;
    /** The author, and those with whom it is shared. */
    publicationOwners: { publicationId: string; userId: string };
    publicationCopies: CopyRow;
    /** Where each person does it: every copy in which a person has had a part. */
    publicationRecipients: { publicationId: string; userId: string; slot: string; taskId: string };
  }
}
