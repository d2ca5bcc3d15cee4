import { messagesByField, profileFields, type ImportReport } from '@muster/contract';
import { readSheet, type SheetColumns } from '../platform';
import type { NewPerson } from './actions';

const COLUMNS = {
  email: ['email', 'emailaddress', 'mail', 'workemail', 'primaryemail', 'userprincipalname'],
  name: ['displayname', 'fullname', 'name'],
  firstName: ['firstname', 'givenname'],
  lastName: ['lastname', 'surname', 'familyname'],
  title: ['title', 'jobtitle', 'employeetitle', 'position'],
  department: ['department', 'dept'],
  status: ['status', 'enabled', 'accountenabled', 'active'],
} satisfies SheetColumns<string>;

const ACTIVE_WORDS = /^(active|enabled|true|yes|1)$/i;
const DISABLED_WORDS = /^(inactive|disabled|suspended|terminated|false|no|0)$/i;

export function readStaffList(bytes: Buffer): { people: NewPerson[]; problems: ImportReport['problems'] } {
  const people: NewPerson[] = [];
  const problems: ImportReport['problems'] = [];
  const lineOfAddress = new Map<string, number>();

  function problemWith(line: number, cells: Partial<Record<keyof typeof COLUMNS, string>>): string | undefined {
    const name = cells.name || [cells.firstName, cells.lastName].filter(Boolean).join(' ');
    const parsed = profileFields.safeParse({ ...cells, name });
    if (!parsed.success)
      return Object.entries(messagesByField(parsed.error))
        .map((issue) => issue.join(': '))
        .join('; ');
    const { status = '' } = cells;
    if (status && !ACTIVE_WORDS.test(status) && !DISABLED_WORDS.test(status)) {
      return `The status "${status}" is neither active nor disabled.`;
    }
    const earlier = lineOfAddress.get(parsed.data.email);
    if (earlier) return `${parsed.data.email} is already on line ${earlier}.`;
    lineOfAddress.set(parsed.data.email, line);
    // An import never brings back someone whom an admin has disabled.
    people.push({ ...parsed.data, status: DISABLED_WORDS.test(status) ? 'disabled' : undefined });
  }

  for (const { line, cells } of readSheet(bytes, COLUMNS, 'email')) {
    const message = problemWith(line, cells);
    if (message) problems.push({ line, message });
  }
  return { people, problems };
}
