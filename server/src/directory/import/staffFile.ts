import type { ColumnChoices, DateOrder, StaffField } from '@muster/contract';
import { dateOrderOf, yieldingBatches, invalid, readDate, readSheet, type SheetRow } from '../../platform';
import { addressIn, parseStaffFields, quoted, type StaffEntry } from './entry';
import { EXTERNAL, NO, NO_DATE, STAFF_HEADINGS, statusNamedBy, wordOf, YES } from './staffWords';

type Cells = SheetRow<StaffField>['cells'];

function nameIn({ name, firstName, lastName }: Cells) {
  // Beside a first name and no last name, as in German lists, "Name" may be the family name alone.
  const family = lastName ?? (firstName && !name?.includes(' ') && name !== firstName ? name : undefined);
  const isWhole = !!name && name !== family && !(firstName && family && name.includes(','));
  if (isWhole || (firstName ?? family) === undefined) return name;
  return `${firstName ?? ''} ${family ?? ''}`;
}

/** Without a column for addresses, a username that is one serves as the address. */
const emailIn = ({ email, username }: Cells) => addressIn(email ?? (username?.includes('@') ? username : ''));

/** What holds for a whole file, and cannot be told from one line. */
interface Conventions {
  dateOrder: DateOrder;
  /** Beside "A" for active, "T" is terminated rather than true. */
  hasStatusLetters: boolean;
}

function leavingIn(text: string | undefined, { dateOrder }: Conventions): Pick<StaffEntry, 'leaves' | 'notes'> {
  if (text === undefined) return {};
  if (NO_DATE.test(text)) return { leaves: null };
  const date = readDate(text, dateOrder, 'UTC');
  if (date) return { leaves: 'day' in date ? date.day : Date.parse(date.instant) };
  return { notes: [`Leaving date ${quoted(text)} is not a date, so it is passed over.`] };
}

/** The line as an entry, or what is wrong with it. */
function entryOf(cells: Cells, conventions: Conventions): StaffEntry | string {
  const fields = parseStaffFields({ ...cells, email: emailIn(cells), name: nameIn(cells) });
  if (typeof fields === 'string') return fields;
  const [word, suspended] = [wordOf(cells.status ?? ''), wordOf(cells.suspended ?? '')];
  const status = word === 't' && conventions.hasStatusLetters ? 'disabled' : statusNamedBy(word);
  if (word && !status) return `Status ${quoted(cells.status!)}: Use "active" or "disabled".`;
  if (suspended && !YES.includes(suspended) && !NO.includes(suspended)) {
    return `Suspended ${quoted(cells.suspended!)}: Use "yes" or "no".`;
  }
  return Object.assign(fields, leavingIn(cells.leavingDate, conventions), {
    status: YES.includes(suspended) ? 'disabled' : (status ?? (suspended ? 'active' : undefined)),
    isExternal: EXTERNAL.includes(wordOf(cells.external ?? '')),
  } as const);
}

export interface FileOptions {
  columns?: ColumnChoices;
  dateOrder?: DateOrder;
}

export async function readStaffFile(bytes: Buffer, options: FileOptions) {
  const { layout, rows, problems } = await readSheet(bytes, {
    columns: STAFF_HEADINGS,
    key: { field: 'email', orFields: ['employeeId', 'username'], label: 'e-mail address or employee ID' },
    chosen: options.columns,
  });
  if (layout.headings[layout.columns.email ?? -1]?.includes('@')) {
    throw invalid('This file has no header. Add a first row that names the columns.', 'file');
  }
  if (rows.length + problems.length === 0) throw invalid('This file has a header, but nobody below it.', 'file');
  const dates = rows.flatMap(({ line, cells: { leavingDate: text = '' } }) =>
    NO_DATE.test(text) ? [] : { line, text },
  );
  const conventions = {
    dateOrder: options.dateOrder ?? dateOrderOf(dates, layout),
    hasStatusLetters: rows.some(({ cells }) => /^[al]$/i.test(cells.status ?? '')),
  };

  const entries: StaffEntry[] = [];
  const lines: number[] = [];
  /** The people named on lines with a problem. They are not disabled as absent. */
  const unread: StaffEntry[] = [];
  const unsplitLines = problems.map(({ line }) => line);
  for await (const batch of yieldingBatches(rows)) {
    for (const { line, cells } of batch) {
      const entry = entryOf(cells, conventions);
      if (typeof entry === 'string') {
        problems.push({ line, message: entry });
        unread.push({ email: emailIn(cells).toLowerCase(), employeeId: cells.employeeId, username: cells.username });
      } else {
        entries.push(entry);
        lines.push(line);
      }
    }
  }
  return { layout, entries, lines, unread, unsplitLines, problems };
}
export type StaffFile = Awaited<ReturnType<typeof readStaffFile>>;
