import { taskAbilities, type ChangeOrigin } from '@muster/contract';
import { movedOutAt } from '../../groups';
import { ApiError, type Tx } from '../../platform';
import { accessTask, loadTask, type AccessedTask, type Caller, type Viewer } from '../access';
import { findPart } from '../queries/parts';
import { timeOfChange } from './origin';

/** `accessTask`, which also takes what someone did on a device before a move to another site took them out of the group. */
export async function accessForWork(tx: Tx, actor: Caller, id: string, origin?: ChangeOrigin): Promise<AccessedTask> {
  try {
    return await accessTask(tx, actor, id);
  } catch (error) {
    if (!(error instanceof ApiError) || !origin) throw error;
    const task = await loadTask(tx, id);
    const movedAt = task.assigneeGroupId && (await movedOutAt(tx, task.assigneeGroupId, actor.id));
    const wasMemberThen = movedAt && timeOfChange(tx, origin, task.createdAt) < movedAt;
    if (!wasMemberThen || task.listState === 'deleted') throw error;
    const part = await findPart(tx, id, actor.id);
    const viewer: Viewer = {
      userId: actor.id,
      role: 'member',
      part,
      hasPart: part?.excusedAt === null,
      hasMoved: true,
    };
    return { ...task, viewer, can: taskAbilities(task, viewer) };
  }
}
