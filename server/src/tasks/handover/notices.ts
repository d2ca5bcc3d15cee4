import { notify } from '../../notifications';
import type { Tx } from '../../platform';

export const HANDOVER_PAGE = '/tasks/handover';

export const tasksOf = (count: number) => (count === 1 ? '1 task' : `${count} tasks`);

export const notifyOfHandover = (tx: Tx, userId: string, title: string, body: string, link: string) =>
  notify(tx, [userId], {
    kind: 'task',
    actorId: null,
    targetType: 'taskHandover',
    targetId: userId,
    title,
    body,
    link,
  });
