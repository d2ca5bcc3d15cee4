import { sql, type Expression, type SqlBool } from 'kysely';
import { foldName } from '../directory';
import { taskSaved, type TaskRow } from '../tasks';

const MAX_TERMS = 8;
/** Pieces end between words where they can, and fit PostgreSQL's limit on an index entry. */
const PIECES = /.{1,500}(?= |$)|.{500}/gu;

const wordsOf = (text: string) => [...new Set(foldName(text).match(/[\p{L}\p{N}\p{M}]+/gu))];
const ownersOf = (task: TaskRow) => [
  ...new Set([task.creatorId, task.assigneeUserId, task.assigneeGroupId].flatMap((id) => id ?? [])),
];
const searchedIn = (task: TaskRow) => [...ownersOf(task), task.title, task.description].join('\0');

export function wordRowsOf(task: TaskRow) {
  const pieces = new Set(wordsOf(`${task.title} ${task.description}`).join(' ').match(PIECES));
  return ownersOf(task).flatMap((ownerId) => [...pieces].map((words) => ({ ownerId, taskId: task.id, words })));
}

export const indexWords = taskSaved.listen(async ({ db }, { before, after }) => {
  if (before && searchedIn(before) === searchedIn(after)) return;
  if (before)
    await db.deleteFrom('taskWords').where('ownerId', 'in', ownersOf(before)).where('taskId', '=', before.id).execute();
  const rows = wordRowsOf(after);
  if (rows.length > 0) await db.insertInto('taskWords').values(rows).execute();
});

/** Each word typed is found in the title or the description, whatever its case or accents. */
export function matchesWords(taskId: Expression<string>, owners: Expression<unknown>, typed: string) {
  const terms = wordsOf(typed).slice(0, MAX_TERMS);
  if (terms.length === 0) return sql<SqlBool>`1 = 0`;
  // `is true` makes both engines collect the matches once. As a join, PostgreSQL may search again for every task.
  const found = terms.map(
    (term) =>
      sql`(${taskId} in (select "taskId" from "taskWords" where "ownerId" in ${owners} and words like ${`%${term}%`})) is true`,
  );
  return sql<SqlBool>`(${sql.join(found, sql` and `)})`;
}
