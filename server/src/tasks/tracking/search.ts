import { sql, type Expression, type SqlBool } from 'kysely';
import { distinctWordsOf } from '../../directory';
import { rowInserter } from '../../platform';
import { taskSaved } from '../actions/save';
import type { TaskRow } from '../tables';

const MAX_TERMS = 8;
/** Pieces end between words where they can, and fit PostgreSQL's limit on an index entry. */
const PIECES = /.{1,500}(?= |$)|.{500}/gu;

/** Owns the words of published tasks that have no group. A search finds only those that are also in its view. */
const ANYONE = '';

const ownersOf = (task: TaskRow) => [
  ...new Set(
    [
      task.publicationId ? (task.assigneeGroupId ?? ANYONE) : task.creatorId,
      task.assigneeUserId,
      task.assigneeGroupId,
    ].flatMap((id) => id ?? []),
  ),
];
const searchedIn = (task: TaskRow) => [...ownersOf(task), task.title, task.description].join('\0');

function wordRowsOf(task: TaskRow) {
  const pieces = new Set(distinctWordsOf(`${task.title} ${task.description}`).join(' ').match(PIECES));
  return ownersOf(task).flatMap((ownerId) => [...pieces].map((words) => ({ ownerId, taskId: task.id, words })));
}

const insertWords = rowInserter('taskWords');

export const indexWords = taskSaved.listen(async ({ db }, { before, after }) => {
  if (before && searchedIn(before) === searchedIn(after)) return;
  if (before && ownersOf(before).length > 0)
    await db.deleteFrom('taskWords').where('ownerId', 'in', ownersOf(before)).where('taskId', '=', before.id).execute();
  await insertWords(db, wordRowsOf(after));
});

/** `is true` makes both engines collect the ids once. As a join, PostgreSQL may look for them again for every task. */
export const isAmong = (taskId: Expression<string>, ids: Expression<unknown>) => sql`(${taskId} in (${ids})) is true`;

/** Each word typed is found in the title or the description, whatever its case or accents. */
export function matchesWords(taskId: Expression<string>, owners: Expression<unknown>, typed: string) {
  const terms = distinctWordsOf(typed).slice(0, MAX_TERMS);
  if (terms.length === 0) return sql<SqlBool>`1 = 0`;
  const found = terms.map((term) =>
    isAmong(
      taskId,
      sql.join(
        [owners, sql`(${sql.lit(ANYONE)})`].map(
          (ids) => sql`select "taskId" from "taskWords" where "ownerId" in ${ids} and words like ${`%${term}%`}`,
        ),
        sql` union all `,
      ),
    ),
  );
  return sql<SqlBool>`(${sql.join(found, sql` and `)})`;
}
