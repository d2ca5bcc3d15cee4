import { MAX_FILE_BYTES } from '@muster/contract';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readTable } from '../../src/platform/sheets/table';
import { withAdmin } from './support';

const PEOPLE = [
  ['zoe@example.test', 'Zoë', 'Müller', 'Analyst, Payroll', 'Finance', true],
  ["sean.o'brien@example.test", 'Seán', "O'Brien", 'Driver', 'R&D', true],
  ['jose@example.test', 'José', 'Núñez', 'Nurse', 'Occupational Health', false],
];
const rows = (shape) =>
  PEOPLE.map(([email, first, last, title, department, on], at) =>
    shape({ email, first, last, name: `${first} ${last}`, title, department, on, at }),
  );
const text = (table, separator = ',', end = '\n') =>
  table.map((row) => row.map((cell) => (`${cell}`.includes(separator) ? `"${cell}"` : cell)).join(separator)).join(end);
const plain = (it) => [it.email, it.name, it.title, it.department, it.on ? 'active' : 'disabled'];
const HEADER = ['email', 'name', 'title', 'department', 'status'];
const workbook = (...sheets) => writeWorkbook(sheets.map((data, at) => ({ sheet: `Sheet ${at}`, data }))).toBuffer();

const FILES = {
  'tabs, old Mac line ends and empty rows': () => text([[], HEADER, [], ...rows(plain), ['', '']], '\t', '\r'),
  'a table copied from a chat': () => `\`\`\`csv\n${text([HEADER, ...rows(plain)])}\n\`\`\`\n`,
  'a European Excel with a title': () =>
    iconv.encode(
      text(
        [
          ['Staff list, January', '', ''],
          ['Full Name', 'E-Mail ', 'Job title', 'Department', 'Status'],
          ...rows((it) => [
            it.name,
            ` ${it.email.toUpperCase()}`,
            it.title,
            it.department,
            it.on ? 'Active' : 'Inactive',
          ]),
        ],
        ';',
        '\r\n',
      ),
      'windows-1252',
    ),
  'text that went through a word processor': () =>
    text([
      HEADER,
      ...rows((it) => [
        `Who <${it.email.replace("'", '’')}>`,
        `${it.first}\u00a0 ${it.last}`.normalize('NFD'),
        it.title,
        it.department,
        it.on ? 'Ａctive.' : 'Left',
      ]),
    ]),
  PowerShell: () =>
    iconv.encode(
      text([
        ['#TYPE ADUser'],
        ['GivenName', 'Surname', 'EmailAddress', 'Title', 'Department', 'Enabled'],
        ...rows((it) => [it.first, it.last, it.email, it.title, it.department, it.on ? 'True' : 'False']),
      ]),
      'utf16le',
      { addBOM: true },
    ),
  Entra: () =>
    text([
      ['\ufeffuserPrincipalName', 'displayName', 'mail', 'jobTitle', 'department', 'accountEnabled'],
      ...rows((it) => [`u${it.at}@tenant.test`, it.name, it.email, it.title, it.department, it.on]),
    ]),
  'Google Workspace': () =>
    text([
      [
        'First Name [Required]',
        'Last Name [Required]',
        'Email Address [Required]',
        'Password [Required]',
        'Status [READ ONLY]',
        'Employee Title',
        'Manager Email',
        'Department',
      ],
      ...rows((it) => [
        it.first,
        it.last,
        it.email,
        '****',
        it.on ? 'Active' : 'Suspended',
        it.title,
        'boss@example.test',
        it.department,
      ]),
    ]),
  Okta: () =>
    text([
      ['login', 'firstName', 'lastName', 'email', 'title', 'department', 'status'],
      ...rows((it) => [
        it.email,
        it.first,
        it.last,
        it.email,
        it.title,
        it.department,
        it.on ? 'PASSWORD_EXPIRED' : 'DEPROVISIONED',
      ]),
    ]),
  'an HR report with two headers and names last first': () =>
    text([
      ['NAME', 'FIRSTNAME', 'LASTNAME', 'EMAIL', 'TITLE', 'DEPT', 'SUSPENDED'],
      ['Name', 'First Name', 'Last Name', 'Email', 'Title', 'Department', 'Suspended'],
      ...rows((it) => [
        `${it.last}, ${it.first}`,
        it.first,
        it.last,
        it.email,
        it.title,
        it.department,
        it.on ? 'N' : 'Y',
      ]),
    ]),
  'a workbook whose list is on the second sheet': () =>
    workbook([['Read me']], [['Staff'], [null], HEADER, ...rows((it) => [...plain(it).slice(0, 4), it.on])]),
};

test('every way of saving the list gives the same people as a clean file', async () => {
  const { load, stored } = await withAdmin();
  expect(await load(text([HEADER, ...rows(plain)]))).toEqual({ created: 3, updated: 0, unchanged: 0, problems: [] });
  expect(await stored('jose@example.test')).toMatchObject({ name: 'José Núñez', title: 'Nurse', status: 'disabled' });
  for (const [kind, make] of Object.entries(FILES)) {
    const unknownManager = { line: expect.any(Number), message: expect.stringContaining('boss@example.test') };
    const notes = kind === 'Google Workspace' ? PEOPLE.map(() => unknownManager) : undefined;
    expect(await load(await make()), kind).toEqual({ created: 0, updated: 0, unchanged: 3, problems: [], notes });
  }
});

const request = {
  columns: { email: ['email'], name: ['name'], due: ['due'] },
  key: { field: 'email', label: 'address' },
};
const read = async (content, more = {}) => readTable(Buffer.from(await content), { ...request, ...more });

test.each([
  ['only empty rows', () => '\n,,\n'.replaceAll(',', ' '), /empty/],
  ['a PDF', () => '%PDF-1.7\n1 0 obj', /a PDF file/],
  ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1200, '0'), 'hex'), /old Excel file/],
  ['a zip archive', () => zipSync({ 'staff.csv': Buffer.from('email') }), /zip archive/],
  ['half a workbook', async () => (await workbook([['email']])).subarray(0, 900), /damaged workbook/],
  [
    'a workbook that unzips too large',
    () => zipSync({ 'a.xml': new Uint8Array(MAX_FILE_BYTES + 1) }, { level: 1 }),
    /once unzipped/,
  ],
  ['another list', () => 'Part,Price\nBolt,2', /column for the address.*Part, Price/],
  ['an open quotation mark', () => 'email,name\na@x.test,"Ana\nb@x.test,Bo\n', /^Line 2: A quotation mark/],
])('%s is refused with the cause', async (_, make, cause) => {
  await expect(read(make())).rejects.toThrow(cause);
});

test.each([
  ['windows-1250', ['Łukasz Wąs', 'Małgorzata Żak']],
  ['windows-1250', ['Jiří Dvořák', 'Zdeněk Černý']],
  ['windows-1251', ['Ольга Петрова', 'Иван Соколов']],
  ['windows-1252', ['François Lefèvre', 'Søren Åberg']],
  ['windows-1252', ['Zoë Müller', 'José Núñez']],
  ['shift_jis', ['田中太郎', '佐藤花子']],
  ['utf8', ['Łukasz Wąs', '田中太郎']],
])('names saved as %s are read, also after thousands of plain lines', async (encoding, names) => {
  for (const plainLines of [0, 9000]) {
    const lines = [...Array(plainLines).fill('Pat Plain'), ...names].map((name) => `someone@example.test,${name}`);
    const { rows } = await read(iconv.encode(['email,name', ...lines].join('\r\n'), encoding));
    expect(rows.slice(-2).map(({ cells }) => cells.name)).toEqual(names);
  }
});

test('rows past the limit are refused', async () => {
  expect((await read('email\na\nb', { maxRows: 2 })).rows).toHaveLength(2);
  await expect(read('email\na\nb\nc', { maxRows: 2 })).rejects.toMatchObject({ status: 413 });
});

test('a value that spans lines is one row, as in a spreadsheet, and an unquoted separator is a problem', async () => {
  expect(await read('email,name\na,"Ana\nRibeiro"\nb,Chen, Wei\nc,="007"')).toMatchObject({
    rows: [{ line: 2 }, { line: 4, cells: { email: 'c', name: '007' } }],
    problems: [{ line: 3, message: expect.stringMatching(/more cells than headings/) }],
  });
});

test('a sheet that holds only a chart is passed over', async () => {
  const parts = unzipSync(await workbook([['chart']], [['email'], ['a']]));
  const links = 'xl/_rels/workbook.xml.rels';
  parts[links] = strToU8(strFromU8(parts[links]).replace('relationships/worksheet', 'relationships/chartsheet'));
  expect((await read(zipSync(parts))).rows).toMatchObject([{ cells: { email: 'a' } }]);
});

test("a workbook's dates become ISO text", async () => {
  const date = (iso) => ({ value: new Date(iso), format: 'dd/mm/yyyy hh:mm' });
  const sheet = await read(
    workbook([
      ['email', 'due'],
      ['a', date('2027-02-01')],
      ['b', date('2027-02-01T09:00Z')],
    ]),
  );
  expect(sheet.rows.map(({ cells }) => cells.due)).toEqual(['2027-02-01', '2027-02-01T09:00']);
});

test('unknown headings are offered for remapping, and a file without a header is refused', async () => {
  const { load, attempt, stored } = await withAdmin();
  const file = ['Who,Contact,Title', 'Ana Ribeiro,ana@example.test,Dr'];
  expect((await attempt(file)).body).toMatchObject({
    code: 'columnMissing',
    layout: { headings: ['Who', 'Contact', 'Title'] },
  });
  const columns = JSON.stringify({ name: 0, email: 1, title: null });
  expect((await attempt(file.slice(1), { columns })).body.message).toMatch(/no header/);
  expect((await attempt(file, { columns: '{' })).status).toBe(400);
  await load(file, { columns });
  expect(await stored('ana@example.test')).toMatchObject({ name: 'Ana Ribeiro', title: '' });
});
