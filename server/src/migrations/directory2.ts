import { createIndex, createTable } from '../platform/database/migrations';
import { eachRow } from '../platform/database/paging';
import type { Db } from '../platform/database/store';

/** Names are searched in a table, where format 1 searched them in each server's memory. */
export async function directory2(db: Db) {
  const text = 'ctext not null';
  const columns = { part: text, sortName: text, userId: text, overlap: 'integer not null' };
  const filters = { status: text, department: text, siteId: 'ctext', nameParts: text };
  await createTable(db, 'nameIndex', { ...columns, ...filters }, ['userId', 'part']);

  const users = db.selectFrom('users').select(['id', 'sortName', 'status', 'department', 'nameParts']);
  for await (const { id: userId, ...user } of eachRow(users, 1000)) {
    const parts = [...new Set(user.nameParts.split(' '))].filter(Boolean).sort();
    const rows = parts.map((part, at) => {
      let overlap = 0;
      while (overlap < part.length && part[overlap] === parts[at - 1]?.[overlap]) overlap++;
      return { ...user, userId, part, overlap };
    });
    if (rows.length > 0) await db.insertInto('nameIndex').values(rows).execute();
  }
  // It holds every column, so that a search reads nothing else.
  await createIndex(db, 'nameIndex', Object.keys({ ...columns, ...filters }), { name: 'nameIndex_search' });
}
