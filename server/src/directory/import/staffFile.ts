import { employeeIdSchema, messagesByField, profileFields, STAFF_FIELDS } from '@muster/contract';
import type { ColumnChoices, StaffField } from '@muster/contract';
import { inTurns, invalid, readSheet, type SheetColumns, type SheetRow } from '../../platform';
import type { StaffEntry } from './plan';

const names = (text: string) => text.split(/\s+/);

const COLUMNS: SheetColumns<StaffField> = {
  email: names(`workemail businessemail primaryworkemail emailwork email emailaddress mail primaryemail useremail
    emailadresse courriel correo userprincipalname upn login username`),
  name: names('displayname fullname preferredname employeename name worker'),
  firstName: names('firstname givenname forename legalfirstname first vorname prenom'),
  lastName: names('lastname surname familyname legallastname last sn nachname nomdefamille'),
  title: names('jobtitle employeetitle businesstitle title position positiontitle designation'),
  department: names('department departmentname dept abteilung departement departamento'),
  employeeId: names(`employeeid employeenumber employeeno staffid staffnumber personnelnumber payrollnumber workerid
    empid personalnummer userid`),
  status: names(
    'status accountstatus employmentstatus employeestatus userstatus accountenabled enabled active isactive',
  ),
  suspended: names('suspended disabled accountdisabled blocksignin blockcredential'),
  external: names('external isexternal usertype'),
};

const YES = names('true yes y t 1 wahr ja vrai oui verdadero');
const NO = names('false no n f 0 falsch nein faux non falso');
/** Someone on leave, or whom Okta has locked out or not yet activated, still works here. */
const ACTIVE = new Set([
  ...YES,
  ...names('active enabled a current employed onleave leave staged provisioned recovery lockedout passwordexpired'),
]);
const DISABLED = new Set([
  ...NO,
  ...names('inactive disabled i suspended terminated deprovisioned deactivated archived left leaver retired'),
]);
const EXTERNAL = new Set([...YES, 'guest', 'external', 'contractor']);

const lineFields = profileFields
  .pick({ email: true, name: true, title: true, department: true })
  .partial({ name: true })
  .extend({ employeeId: employeeIdSchema.optional() });

/** A keyword without its case, spaces or a closing full stop. */
export const wordOf = (cell: string) =>
  cell &&
  cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]|\.0?$/g, '');
const oneLine = (cell?: string) =>
  cell
    ?.normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Outlook copies an address as `Ana <ana@example.com>`, Exchange as `SMTP:ana@…`, and Word curls its apostrophe. */
export const addressIn = (cell: string) =>
  (/<([^<>]*)>$/.exec(cell)?.[1] ?? cell)
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/^(mailto|smtp):|[.;]$/gi, '');

const quoted = (cell: string) => `"${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}"`;

function nameIn({ name, firstName, lastName }: SheetRow<StaffField>['cells']) {
  // Beside a first name and no last name, as in German lists, "Name" may be the family name alone.
  const family = lastName ?? (firstName && !name?.includes(' ') && name !== firstName ? name : undefined);
  const isWhole = !!name && name !== family && !(firstName && family && name.includes(','));
  if (isWhole || (firstName ?? family) === undefined) return name;
  return `${firstName ?? ''} ${family ?? ''}`;
}

/** The line as an entry, or what is wrong with it. */
function entryOf(cells: SheetRow<StaffField>['cells'], email: string): StaffEntry | string {
  const written = {
    email,
    name: oneLine(nameIn(cells)),
    title: oneLine(cells.title),
    department: oneLine(cells.department),
    employeeId: cells.employeeId || undefined,
  };
  const parsed = lineFields.safeParse(written);
  if (!parsed.success) {
    const faults = Object.entries(messagesByField(parsed.error)) as [keyof typeof written, string][];
    const describe = ([field, fault]: (typeof faults)[number]) =>
      `${STAFF_FIELDS[field]} ${written[field] ? `${quoted(written[field])}: ${fault}` : 'is empty'}.`;
    return faults.reverse().map(describe).join(' ');
  }
  const [status, suspended] = [wordOf(cells.status ?? ''), wordOf(cells.suspended ?? '')];
  if (status && !ACTIVE.has(status) && !DISABLED.has(status)) {
    return `Status ${quoted(cells.status!)}: Use "active" or "disabled".`;
  }
  if (suspended && !YES.includes(suspended) && !NO.includes(suspended)) {
    return `Suspended ${quoted(cells.suspended!)}: Use "yes" or "no".`;
  }
  const isDisabled = DISABLED.has(status) || YES.includes(suspended);
  return Object.assign(parsed.data, {
    status: isDisabled ? 'disabled' : status || suspended ? 'active' : undefined,
    isExternal: EXTERNAL.has(wordOf(cells.external ?? '')),
  } as const);
}

export async function readStaffList(bytes: Buffer, chosen?: ColumnChoices) {
  const key = { field: 'email', label: 'e-mail address' } as const;
  const { layout, rows, problems } = await readSheet(bytes, { columns: COLUMNS, key, chosen });
  if (layout.headings[layout.columns.email!]!.includes('@')) {
    throw invalid('This file has no header. Add a first row that names the columns.', 'file');
  }
  if (rows.length + problems.length === 0) throw invalid('This file has a header, but nobody below it.', 'file');
  const entries: StaffEntry[] = [];
  const lines: number[] = [];
  /** Everyone whom a line names, good or not: a mistake on someone's line does not make them absent. */
  const mentioned = new Set<string>();
  const unsplitLines = problems.map(({ line }) => line);
  for await (const batch of inTurns(rows)) {
    for (const { line, cells } of batch) {
      const email = addressIn(cells.email!);
      mentioned.add(email.toLowerCase());
      if (cells.employeeId) mentioned.add(cells.employeeId);
      const entry = entryOf(cells, email);
      if (typeof entry === 'string') {
        problems.push({ line, message: entry });
      } else {
        entries.push(entry);
        lines.push(line);
      }
    }
  }
  return { layout, entries, lines, mentioned, unsplitLines, problems };
}
export type StaffList = Awaited<ReturnType<typeof readStaffList>>;
