export interface TaskPreferencesRow {
  userId: string;
  /** The JSON of a `DailySummary`. */
  summary: string | null;
  /** The feed's token, hashed to look it up and sealed to show it again. */
  feedHash: string | null;
  feedSealed: string | null;
}

declare module '../platform/database/store' {
  interface Tables {
    /** A task's words, once for its creator, its assignee and its group, so that a search reads only the viewer's. */
    taskWords: { ownerId: string; taskId: string; words: string };
    taskNudges: { taskId: string; sentAt: number };
    /** People who had created unfinished tasks while disabled, so that admins need not look through every leaver. */
    taskLeavers: { userId: string };
    taskPreferences: TaskPreferencesRow;
  }
}
