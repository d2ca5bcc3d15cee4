import { randomUUID } from 'node:crypto';
import { MAX_IMPORTED_TASKS, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { readDate } from '../../../src/platform';
import { create, depot, titles } from './support';

const upload = (person, content, query = {}) =>
  person.attempt(trackingRoutes.importTasks, { query, file: { name: 'tasks.csv', content } });

test('a file is previewed, then loaded once, and each bad line is named', async () => {
  const { maya, ana } = await depot();
  const file = [
    'Week 2;;;;',
    '',
    'TASK NAME;Assigned to;Due date;Priority;Checklist',
    `Order\u00a0gloves;Ana Ribeiro <${ana.email.toUpperCase()}>;14.01.2030 17:00;ＨＩＧＨ.;"Count;Call the supplier"`,
    ';;;;',
    'Sweep;;02.03.2030;;',
    'Nobody;gone@example.test;;;',
    'Bad day;;31.02.2030;;',
    'Bad priority;;;soonish;',
    ';;;low;',
  ].join('\r\n');
  const query = { id: randomUUID(), timeZone: 'Europe/Berlin' };
  const preview = (await upload(maya, file, { ...query, dryRun: true })).body;
  expect(preview.sample).toEqual([
    {
      line: 4,
      title: 'Order gloves',
      assignee: 'Ana Ribeiro',
      dueDate: null,
      dueAt: '2030-01-14T16:00:00.000Z',
      priority: 'high',
      steps: 2,
    },
    {
      line: 6,
      title: 'Sweep',
      assignee: 'Maya Okafor',
      dueDate: '2030-03-02',
      dueAt: null,
      priority: 'normal',
      steps: 0,
    },
  ]);
  expect(preview.problems.map(({ line, message }) => `${line} ${message}`)).toEqual([
    expect.stringMatching(/^7 .*gone@example.test/),
    expect.stringMatching(/^8 .*31.02.2030.*not a date/),
    expect.stringMatching(/^9 .*not a priority/),
    '10 Title: Required.',
  ]);
  expect(await titles(maya, { filter: 'created' })).toEqual([]);

  const load = async () => (await upload(maya, file, query)).body;
  expect([await load(), await load()]).toEqual([preview, preview]);
  expect([await titles(maya, { filter: 'created' }), await titles(ana)]).toEqual([
    ['Order gloves', 'Sweep'],
    ['Order gloves'],
  ]);
});

test('day and month are asked about unless the file settles it', async () => {
  const { maya } = await depot();
  const read = async (dates, query = {}) => {
    const { body } = await upload(maya, ['Title,Due', ...dates.map((date) => `Task,${date}`)].join('\n'), {
      dryRun: true,
      ...query,
    });
    return body.code ?? body.sample.map(({ dueDate }) => dueDate);
  };
  expect(await read(['01/02/2030', '3/3/2030'])).toBe('ambiguousDates');
  expect(await read(['13/02/2030', '02/14/2030'])).toBe('ambiguousDates');
  expect(await read(['01/02/2030'], { dateOrder: 'monthFirst' })).toEqual(['2030-01-02']);
  expect(await read(['01/02/2030', '1/31/30'])).toEqual(['2030-01-02', '2030-01-31']);
});

test.each([
  '2030-01-08',
  '2030/1/8',
  '8/1/30',
  '08-01-2030',
  '8. 1. 2030',
  '8 Jan 2030',
  '08-Jan-30',
  'January 8th, 2030',
  'Tue, 8 JAN 2030',
  '20300108',
  '47491',
  '2030-01-08 00:00:00',
])('%s is 8 January', (text) => expect(readDate(text, 'dayFirst', 'Pacific/Auckland')).toEqual({ day: '2030-01-08' }));

test.each(['2030-01-08T17:30', '8/1/2030 5:30 PM', '2030-01-08T16:30:00Z', '8 Jan 2030 17:30', '47491.729167'])(
  '%s is 17:30 in Berlin',
  (text) => expect(readDate(text, 'dayFirst', 'Europe/Berlin')).toEqual({ instant: '2030-01-08T16:30:00.000Z' }),
);

test.each(['8 Jan', 'Jan 2030', 'Friday', '1/13/2030', '2030-02-30', '8 Jan 2030 or later', '8-10 Jan 2030'])(
  '%s is not guessed at',
  (text) => expect(readDate(text, 'dayFirst', 'UTC')).toBeUndefined(),
);

test('an export can be imported again, and too many rows are refused', async () => {
  const { maya, ana, wei } = await depot();
  const fields = {
    assigneeUserId: ana.id,
    dueAt: '2030-02-01T09:15:00.000Z',
    priority: 'low',
    description: '+44 one\ntwo',
  };
  await create(maya, '=Zoë', { ...fields, checklist: [{ text: 'a; b' }, { text: 'c' }] });
  await upload(wei, await maya.call(trackingRoutes.exportView, { query: { filter: 'created' } }));
  const [copy] = await wei.all(trackingRoutes.list, { query: { filter: 'created' } });
  expect(copy).toMatchObject({ ...fields, title: '=Zoë', checklist: [{ text: 'a; b' }, { text: 'c' }] });
  expect((await upload(wei, `Title\n${'Sweep\n'.repeat(MAX_IMPORTED_TASKS + 1)}`)).status).toBe(413);
});

test.each([
  [
    'Task ID,Completed At,Name,Assignee,Assignee Email,Due Date,Notes',
    '1,,Oil the hinges,Ana Ribeiro,ana.ribeiro@example.test,2031-05-20,Both doors',
    '2,2026-10-01,Mend the ramp,Someone Gone,gone@example.test,2026-10-02,',
  ],
  [
    'Task Name,Progress,Priority,Assigned To,Created By,Due Date,Completed Date,Description,Completed Checklist Items',
    'Oil the hinges,In progress,Medium,"RIBEIRO, Ana",Wei Chen,05/20/2031,,Both doors,1/3',
    'Mend the ramp,Completed,Medium,Ana Ribeiro,Wei Chen,10/02/2026,10/01/2026,,',
  ],
  [
    'Task,Who,When,Notes,Done',
    'Oil the hinges,ana ribeiro,20 May 2031,Both doors,no',
    'Mend the ramp,Ana Ribeiro,,,YES',
  ],
])('a list headed %s gives its one open task to Ana', async (...lines) => {
  const { maya, ana } = await depot();
  expect((await upload(maya, lines.join('\n'))).body).toMatchObject({ created: 1, skipped: 1, problems: [] });
  expect(await ana.all(trackingRoutes.list)).toMatchObject([
    { title: 'Oil the hinges', description: 'Both doors', dueDate: '2031-05-20' },
  ]);
});

test('a shared name is not guessed, problems carry their spreadsheet row, and an id serves one file', async () => {
  const { server, maya } = await depot();
  await server.person('Ana Ribeiro', { email: null, username: '4417' });
  const query = { id: randomUUID() };
  const file = 'Title,Who,Notes,Group\nSweep,4417,"One\ntwo",\nMop,Ana Ribeiro,,\nDust,,,Board';
  expect((await upload(maya, file, query)).body).toMatchObject({
    created: 1,
    problems: [
      { line: 3, message: expect.stringMatching(/^2 people are called “Ana Ribeiro”/) },
      { line: 4, message: 'You are not in a group called “Board”.' },
    ],
  });
  expect((await upload(maya, 'Title\nAnother', query)).body.code).toBe('alreadySent');
});

test("an export's group tasks come back as that group's", async () => {
  const { maya, ana, group } = await depot();
  const kinds = [{ groupMode: 'everyone' }, { groupMode: 'anyone' }, { groupMode: 'anyone', assigneeUserId: ana.id }];
  for (const [at, kind] of kinds.entries()) await create(maya, `Task ${at}`, { assigneeGroupId: group.id, ...kind });
  await upload(ana, await maya.call(trackingRoutes.exportView, { query: { filter: 'created' } }));
  const copies = await ana.all(trackingRoutes.list, { query: { filter: 'created', sort: 'title' } });
  expect(copies).toMatchObject(kinds.map((kind) => ({ assigneeGroupId: group.id, assigneeUserId: null, ...kind })));
});
