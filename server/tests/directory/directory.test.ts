import { directoryRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { testServer } from '../support/testServer';

const importCsv = (admin, content, query = {}) =>
  admin.call(directoryRoutes.importStaff, { query, file: { name: 'staff.csv', content } });

test('search matches the start of any part of a name, in any order, case, accent or script', async () => {
  const maya = await (await testServer()).admin();
  const names = ['Ana Ribeiro', 'Diana Prince', 'Zoë Müller', "Seán O'Brien", 'Łukasz Smith-Jones', '田中太郎'];
  await importCsv(maya, ['email,name', ...names.map((name, at) => `p${at}@example.test,${name}`)].join('\n'));
  const found = async (q) => (await maya.call(directoryRoutes.search, { query: { q } })).items.map(({ name }) => name);
  const expected = {
    ana: [0],
    'RIB an': [0],
    'muller zoe': [2],
    obrien: [3],
    "o'bri": [3],
    'jones luk': [4],
    太郎: [5],
    '%%': [],
    'ana x': [],
  };
  for (const [q, places] of Object.entries(expected)) expect(await found(q), q).toEqual(places.map((at) => names[at]));
});

test('an import names a repeated address, loads the rest, and changes nothing the second time', async () => {
  const maya = await (await testServer()).admin();
  const csv =
    'Staff list;;\n\nFirst name;Surname;E-Mail\nAna;Ribeiro;ana@example.test\nAnn;Other;ANA@example.test\n;;\nWei;Chen;wei@example.test\n';
  const problems = [{ line: 5, message: expect.stringMatching(/ana@example.test.*line 4/) }];
  expect(await importCsv(maya, csv, { dryRun: true })).toMatchObject({
    created: 2,
    updated: 0,
    unchanged: 0,
    problems,
  });
  expect(await importCsv(maya, csv)).toMatchObject({ created: 2, updated: 0, unchanged: 0, problems });
  expect(await importCsv(maya, csv)).toMatchObject({ created: 0, updated: 0, unchanged: 2, problems });
});
