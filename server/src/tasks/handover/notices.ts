import type { Tx } from '../../platform';
import { notifyOfTask, type Notice } from '../notices/digest';

export const HANDOVER_PAGE = '/tasks/handover';

export const tasksOf = (count: number) => (count === 1 ? '1 task' : `${count} tasks`);

export const notifyOfHandover = (tx: Tx, userId: string, notice: Pick<Notice, 'title' | 'body' | 'link' | 'plural'>) =>
  notifyOfTask(tx, [userId], { kind: 'task', targetType: 'taskHandover', targetId: userId, ...notice });
