import { precompile, type Scope } from '../../platform';
import type { StoredStep } from '../rows';
import { SHARED, type TaskAnswerRow, type TaskRow } from '../tables';
import { forPairs } from './parts';

/** Whose answers a person gives and sees on this task. */
export const answerOwner = (task: TaskRow, userId: string) => (task.groupMode === 'everyone' ? userId : SHARED);

const selectAnswers = precompile((db, { taskIds, userIds }: { taskIds: string[]; userIds: string[] }) =>
  db.selectFrom('taskAnswers').selectAll().where('taskId', 'in', taskIds).where('ownerId', 'in', userIds),
);

export async function loadAnswers({ db }: Scope, tasks: TaskRow[], ownerIds: string[]) {
  const taskIds = tasks.flatMap((task) => (task.checklist === '[]' ? [] : task.id));
  const rows = await forPairs(taskIds, ownerIds, (ids) => selectAnswers(db, ids));
  const byKey = new Map(rows.map((row) => [row.taskId + row.ownerId + row.stepId, row]));
  return {
    answererIds: rows.map((row) => row.answeredBy),
    /** An answer to a step that has since become of another kind does not count. */
    to(task: TaskRow, ownerId: string, step: StoredStep): TaskAnswerRow | undefined {
      const answer = byKey.get(task.id + ownerId + step.id);
      return answer?.kind === step.kind ? answer : undefined;
    },
  };
}

export type Answers = Awaited<ReturnType<typeof loadAnswers>>;
