import type { LdapAttributes, LdapSettings } from '@muster/contract';
import { AndFilter, EqualityFilter, FilterParser, OrFilter, type Client, type Entry, type Filter } from 'ldapts';
import { DateTime } from 'luxon';
import { inBatches } from '../../platform';
import { DirectoryFault } from './connection';

const PAGE_SIZE = 500;
const MAX_ENTRIES = 500_000;
const MAX_ID_BYTES = 300;
const IDS_PER_SEARCH = 100;
const ACCOUNT_DISABLED_BIT = 2;
/** OpenLDAP's password policy marks an administrator's lock with this time. Any other time is a passing lock-out. */
const LOCKED_FOR_GOOD = '000001010000Z';
const STATUS_ATTRIBUTES = [
  'userAccountControl',
  'nsAccountLock',
  'pwdAccountLockedTime',
  'accountExpires',
  'krbPrincipalExpiration',
];
/** Active Directory counts tenths of a microsecond from this moment. */
const FILE_TIME_EPOCH = Date.UTC(1601, 0);
const LAST_REAL_DATE = Date.UTC(9000, 0);

/** `id` is the id attribute's bytes in base64url. A field is empty if the entry lacks it, and absent if unmapped. */
export type LdapPerson = Partial<LdapAttributes> &
  Record<'dn' | 'id' | 'email' | 'name', string> & { isDisabled: boolean; leavesAt: number | null };

/** A moment as Active Directory, LDAP or ISO 8601 writes it. A day lasts to its end. Zero and far-off dates mean never. */
function momentIn(text: string): number | undefined {
  const isDay = /^\d{4}-?\d\d-?\d\d$/.test(text);
  const moment = /^\d{17,}$/.test(text)
    ? FILE_TIME_EPOCH + Math.floor(Number(text) / 10_000)
    : DateTime.fromISO(text.replace(/^(\d{8})(?=\d{2})/, '$1T'), { zone: 'UTC' })
        .plus({ days: isDay ? 1 : 0 })
        .toMillis();
  return moment > 0 && moment < LAST_REAL_DATE ? moment : undefined;
}

export const hasLeft = ({ isDisabled, leavesAt }: LdapPerson, now: number) =>
  isDisabled || (leavesAt ?? Infinity) <= now;

export function readEntry(raw: Entry, { id, ...mapped }: LdapAttributes): LdapPerson {
  // Servers answer in their own spelling of an attribute's name, and may list several values.
  const values = new Map(Object.entries(raw).map(([name, value]) => [name.toLowerCase(), [value].flat()[0]]));
  const valueOf = (attribute: string) => values.get(attribute.toLowerCase()) ?? '';
  const textOf = (attribute: string) => valueOf(attribute).toString();
  const idBytes = Buffer.from(valueOf(id));
  const endings = ['accountExpires', 'krbPrincipalExpiration', mapped.leavingDate ?? ''].flatMap(
    (attribute) => (textOf(attribute) && momentIn(textOf(attribute))) || [],
  );
  const optional = (attribute?: string) => (attribute ? textOf(attribute) : undefined);
  return {
    dn: raw.dn,
    id: idBytes.length <= MAX_ID_BYTES ? idBytes.toString('base64url') : '',
    email: textOf(mapped.email),
    name: textOf(mapped.name),
    title: optional(mapped.title),
    department: optional(mapped.department),
    employeeId: optional(mapped.employeeId),
    username: optional(mapped.username),
    site: optional(mapped.site),
    region: optional(mapped.region),
    timeZone: optional(mapped.timeZone),
    manager: optional(mapped.manager),
    leavingDate: optional(mapped.leavingDate),
    leavesAt: endings.length > 0 ? Math.min(...endings) : null,
    isDisabled:
      (Number(textOf('userAccountControl')) & ACCOUNT_DISABLED_BIT) !== 0 ||
      textOf('nsAccountLock').toLowerCase() === 'true' ||
      textOf('pwdAccountLockedTime') === LOCKED_FOR_GOOD,
  };
}

/** Pages of the people in scope who also match `narrower`. Referrals in the answers are ignored. */
export async function* pagesOfPeople(client: Client, settings: LdapSettings, narrower?: Filter) {
  const { baseDn, attributes } = settings;
  const inScope = FilterParser.parseString(settings.filter);
  const pages = client.searchPaginated(baseDn, {
    filter: narrower ? new AndFilter({ filters: [narrower, inScope] }) : inScope,
    attributes: [...Object.values(attributes).filter(Boolean), ...STATUS_ATTRIBUTES],
    explicitBufferAttributes: [attributes.id, 'objectGUID'],
    paged: { pageSize: PAGE_SIZE },
    timeLimit: 0,
  });
  for await (const { searchEntries } of pages) yield searchEntries.map((raw) => readEntry(raw, attributes));
}

export async function findPeople(client: Client, settings: LdapSettings, narrower?: Filter) {
  const entries: LdapPerson[] = [];
  for await (const page of pagesOfPeople(client, settings, narrower)) {
    if (entries.push(...page) > MAX_ENTRIES) {
      throw new DirectoryFault(`The filter finds more than ${MAX_ENTRIES.toLocaleString('en')} entries. Narrow it.`);
    }
  }
  return entries;
}

export const findByIds = (client: Client, settings: LdapSettings, ids: string[]) =>
  inBatches(
    ids,
    (batch) => {
      const attribute = settings.attributes.id;
      const filters = batch.map((id) => new EqualityFilter({ attribute, value: Buffer.from(id, 'base64url') }));
      return findPeople(client, settings, new OrFilter({ filters }));
    },
    IDS_PER_SEARCH,
  );
