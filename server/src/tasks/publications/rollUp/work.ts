import type { RollUpState, RollUpWork } from '@muster/contract';
import { loadPersonRefs } from '../../../directory';
import { groupBy, isoTime, optionalIsoTime, type Scope } from '../../../platform';
import { presentReason, presentStep } from '../../presenters';
import { loadAnswers, type Answers } from '../../queries/answers';
import { reasonOf, stepsOf } from '../../rows';
import { NO_DUE, SHARED, type TaskRow, type WorkColumns } from '../../tables';

/** A site's copy, or one person's part of a copy. */
interface Work {
  task: TaskRow;
  part?: WorkColumns & { assigneeId: string };
}

export const dueOf = ({ dueAt, timeZone }: TaskRow) => ({ dueAt: dueAt === NO_DUE ? null : isoTime(dueAt), timeZone });

function stateOf({ status, cause, completedAt }: WorkColumns, dueAt: number, now: number): RollUpState {
  if (status === 'done') return completedAt! > dueAt ? 'late' : 'done';
  return cause ?? (dueAt < now ? 'overdue' : 'toDo');
}

const ownerOf = ({ part }: Work) => part?.assigneeId ?? SHARED;
const doerOf = ({ task, part }: Work) => part?.assigneeId ?? task.completedBy ?? task.assigneeUserId;

/** Loads the answers and names of these, and returns how to present each. */
export async function loadWork(scope: Scope, all: Work[]) {
  const answersOf = new Map<string, Answers>();
  // Sites' own answers are read together, and people's a copy at a time.
  const keyOf = ({ task, part }: Work) => (part ? task.id : SHARED);
  for (const [key, alike] of groupBy(all, keyOf)) {
    const [tasks, ownerIds] = [new Set(alike.map(({ task }) => task)), new Set(alike.map(ownerOf))];
    answersOf.set(key, await loadAnswers(scope, [...tasks], [...ownerIds]));
  }
  const person = await loadPersonRefs(scope, [
    ...all.flatMap((work) => [doerOf(work), reasonOf(work.part ?? work.task)?.byId ?? null]),
    ...[...answersOf.values()].flatMap((answers) => answers.answererIds),
  ]);
  return (work: Work): RollUpWork => {
    const { task } = work;
    const [record, doerId, answers] = [work.part ?? task, doerOf(work), answersOf.get(keyOf(work))!];
    const checklist = stepsOf(task).map((step) => presentStep(step, answers.to(task, ownerOf(work), step), person));
    return {
      status: record.status,
      completedAt: optionalIsoTime(record.completedAt),
      cause: record.cause,
      review: record.review,
      reason: presentReason(record, person),
      state: stateOf(record, task.dueAt, scope.now()),
      by: doerId ? person(doerId) : null,
      outOfRange: checklist.some((step) => step.outOfRange),
      checklist,
    };
  };
}
