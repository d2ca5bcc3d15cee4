import type { GroupRollUp, PersonRollUp } from '@muster/contract';
import { router } from 'expo-router';

export const openWork = (taskId: string, userId?: string | null) =>
  router.push(userId ? `/tasks/${taskId}?userId=${userId}` : `/tasks/${taskId}`);

/** One site's or one person's work, as the tables and lists draw it. */
export function workRowOf(row: GroupRollUp | PersonRollUp) {
  const person = 'person' in row ? row.person : undefined;
  return {
    name: 'person' in row ? row.person.name : row.name,
    work: row.work!,
    dueAt: row.dueAt,
    timeZone: row.timeZone,
    open: () => openWork(row.taskId!, person?.id),
  };
}

export type WorkRow = ReturnType<typeof workRowOf>;
