import { defineHook, type UserActor } from '../platform';

export interface MembershipChange {
  groupId: string;
  userIds: string[];
  /** Absent when Muster itself made the change. */
  actor?: UserActor;
}

// Each of these fires while the group is locked.
export const groupCreated = defineHook<{ groupId: string }>();
/** Its name, size or admins changed. */
export const groupChanged = defineHook<{ groupId: string }>();
export const membersJoined = defineHook<MembershipChange>();
export const membersLeft = defineHook<MembershipChange>();
