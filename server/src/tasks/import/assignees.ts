import { foldText, signInKeyOf, sortKeyOf } from '@muster/contract';
import { addressIn, browsableIds } from '../../directory';
import { joinedGroups } from '../../groups';
import { groupBy, inBatches, type Scope, type UserActor } from '../../platform';

interface Named {
  id: string;
  name: string;
}

/** Who a cell means, or why it cannot be told. */
export type Lookup = (cell: string) => Named | string;

const MAX_CELL_LENGTH = 400;

const cleaned = (cell: string) => cell.slice(0, MAX_CELL_LENGTH).replace(/[\s\0]+/g, ' ');
const signInKeyIn = (cell: string) => signInKeyOf(addressIn(cleaned(cell)));
/** Directories also write "Ribeiro, Ana". */
const nameKeyIn = (cell: string) => sortKeyOf(cleaned(cell).replace(/^([^,]+), ?([^,]+)$/, '$2 $1'));

/** Finds the active people whom the actor may browse: by address, by username, or by a name that only one of them has. */
export async function peopleLookup(scope: Scope, actor: UserActor, cells: string[]): Promise<Lookup> {
  const { only } = await browsableIds(scope, actor);
  let active = scope.db.selectFrom('users').where('status', '=', 'active');
  if (only) active = active.where('id', 'in', only);
  async function peopleBy(column: 'email' | 'usernameKey' | 'sortName', keyIn: (cell: string) => string) {
    const rows = await inBatches([...new Set(cells.map(keyIn))], (keys) =>
      active
        .select(['id', 'name', `${column} as key`])
        .where(column, 'in', keys)
        .execute(),
    );
    const byKey = groupBy(rows, ({ key }) => key);
    return (cell: string) => byKey.get(keyIn(cell)) ?? [];
  }
  const finders = [
    await peopleBy('email', signInKeyIn),
    await peopleBy('usernameKey', signInKeyIn),
    await peopleBy('sortName', nameKeyIn),
  ];
  return (cell) => {
    const people = [...new Map(finders.flatMap((find) => find(cell)).map((person) => [person.id, person])).values()];
    if (people.length > 1)
      return `${people.length} people are called “${cleaned(cell)}”. Give an e-mail address or a username.`;
    return people[0] ?? `Nobody active has the name, e-mail address or username “${cleaned(cell)}”.`;
  };
}

export async function groupLookup(scope: Scope, userId: string): Promise<Lookup> {
  const groups = await joinedGroups(scope).where('userId', '=', userId).where('kind', '=', 'group').execute();
  const keyOf = (name: string) => foldText(cleaned(name));
  const byKey = groupBy(groups as Named[], ({ name }) => keyOf(name));
  return (cell) => {
    const named = byKey.get(keyOf(cell)) ?? [];
    if (named.length > 1)
      return `You are in ${named.length} groups called “${cleaned(cell)}”. Rename one of them first.`;
    return named[0] ?? `You are not in a group called “${cleaned(cell)}”.`;
  };
}
