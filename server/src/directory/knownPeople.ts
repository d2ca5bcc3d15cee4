import { employeeKeyOf, signInKeyOf } from '@muster/contract';
import { eachRow, yieldingBatches, type Scope } from '../platform';
import { peopleBy, type PersonKey } from './queries';
import type { UserRow } from './tables';

const ROWS_PER_QUERY = 500;

/** Accounts held in memory while a list is compared with them, by each thing that can name one. */
export class KnownPeople {
  readonly byId = new Map<string, UserRow>();
  readonly byAddress = new Map<string, UserRow>();
  private readonly byUsernameKey = new Map<string, UserRow>();
  private readonly byEmployeeKey = new Map<string, UserRow[]>();
  private hasEveryone = false;

  constructor(private readonly scope: Scope) {}

  private add(user: UserRow): void {
    if (this.byId.has(user.id)) return;
    this.byId.set(user.id, user);
    if (user.email) this.byAddress.set(user.email, user);
    if (user.usernameKey) this.byUsernameKey.set(user.usernameKey, user);
    if (!user.employeeId) return;
    const key = employeeKeyOf(user.employeeId);
    this.byEmployeeKey.set(key, [...(this.byEmployeeKey.get(key) ?? []), user]);
  }

  async loadEveryone(): Promise<void> {
    for await (const user of eachRow(this.scope.db.selectFrom('users').selectAll(), ROWS_PER_QUERY)) this.add(user);
    this.hasEveryone = true;
  }

  async load(key: PersonKey, values: (string | null | undefined)[]): Promise<void> {
    if (this.hasEveryone) return;
    const wanted = [...new Set(values)].filter((value) => typeof value === 'string');
    for await (const batch of yieldingBatches(wanted, ROWS_PER_QUERY)) {
      for (const user of await peopleBy(this.scope, key, batch)) this.add(user);
    }
  }

  /** Loads whoever has any of these as an address, a username or an employee ID. */
  async loadIdentified(identifiers: (string | null | undefined)[]): Promise<void> {
    if (this.hasEveryone) return;
    const given = identifiers.filter((identifier): identifier is string => !!identifier);
    const keys = given.map(signInKeyOf);
    await Promise.all([
      this.load(
        'email',
        keys.filter((key) => key.includes('@')),
      ),
      this.load('usernameKey', keys),
      this.load('employeeKey', given.map(employeeKeyOf)),
    ]);
  }

  withSignInName(name: string): UserRow | undefined {
    const key = signInKeyOf(name);
    return this.byAddress.get(key) ?? this.byUsernameKey.get(key);
  }

  /** The exact match alone, if there is one. A store from 0.1.0 may hold both 777 and 00777. */
  withEmployeeId(employeeId: string | undefined): UserRow[] {
    const alike = (employeeId && this.byEmployeeKey.get(employeeKeyOf(employeeId))) || [];
    const exact = alike.find((user) => user.employeeId === employeeId);
    return exact ? [exact] : alike;
  }
}
