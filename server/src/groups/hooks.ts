import { defineHook, type UserActor } from '../platform';

export interface MembershipChange {
  groupId: string;
  userIds: string[];
  /** Absent when Muster itself made the change. */
  actor?: UserActor;
}

// Each of these fires while the group is locked.
export const groupCreated = defineHook<{ groupId: string }>();
/** How the group looks to these members has changed, or to all of them without `userIds`. */
export const groupChanged = defineHook<{ groupId: string; userIds?: string[] }>();
export const groupArchived = defineHook<{ groupId: string }>();

// After a large change these two fire from a job, a batch at a time. Someone who joined may be disabled.
export const membersJoined = defineHook<MembershipChange>();
export const membersLeft = defineHook<MembershipChange>();
