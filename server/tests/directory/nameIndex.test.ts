import { consoleRoutes } from '@muster/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { openContext } from '../../src/context';
import { createPeople, updatePeople, updatePerson } from '../../src/directory';
import { withAdmin } from './support';

async function withOtherProcess(options) {
  const { server, maya, search } = await withAdmin(options);
  const other = await openContext(server.ctx.config);
  onTestFinished(() => other.store.close());
  let added = 0;
  const add = async (name) =>
    (await other.write((tx) => createPeople(tx, [{ name, email: `p${added++}@example.test` }])))[0];
  const names = async (q) => (await search({ q, size: 100 })).items.map(({ name }) => name);
  return { other, maya, search, add, names };
}

test('a repeated search shows each change at once, also one made by another process', async () => {
  const { other, search } = await withOtherProcess();
  async function expectFound(people) {
    for (let round = 0; round < 3; round++)
      expect(await search({ q: 'ana' })).toMatchObject({ items: people, total: people.length });
  }
  await expectFound([]);
  let [ana] = await other.write((tx) => createPeople(tx, [{ name: 'Ana Ribeiro', email: 'ana@example.test' }]));
  await expectFound([{ id: ana.id }]);
  for (const changes of [
    { title: 'Driver' },
    { department: 'Sales' },
    { name: 'Ana Costa' },
    { email: 'costa@example.test' },
    { isExternal: 1 },
    { status: 'disabled' },
    { status: 'active' },
  ]) {
    ana = await other.write((tx) => updatePerson(tx, ana, changes));
    await expectFound(ana.status === 'active' ? [{ ...changes, isExternal: ana.isExternal === 1 }] : []);
  }
});

test('searches between rounds of changes find whom the store holds, for staff and for admins', async () => {
  const { other, maya, search, add } = await withOtherProcess();
  const word = fc.string({ unit: fc.constantFrom('b', 'c', 'ж'), minLength: 1, maxLength: 3 });
  const phrase = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
  const edit = fc.record(
    { name: phrase, title: word, status: fc.constantFrom('active', 'disabled') },
    { requiredKeys: [] },
  );
  let people = [];
  for (const name of fc.sample(phrase, { seed: 1, numRuns: 20 })) people.push(await add(name));
  const idsOf = (list) => list.map(({ id }) => id).sort();
  const cardsOf = (list) => list.map(({ id, name, title }) => `${id} ${name} ${title}`).sort();
  for (let seed = 0; seed < 12; seed++) {
    const edits = fc.sample(edit, { seed, numRuns: people.length });
    people = await other.write((tx) =>
      updatePeople(
        tx,
        people.map((before, at) => ({ before, changes: { ...edits[at] } })),
      ),
    );
    for (const q of fc.sample(phrase, { seed, numRuns: seed % 4 })) {
      const matches = people.filter(({ name }) => q.split(' ').every((start) => ` ${name}`.includes(` ${start}`)));
      expect(cardsOf((await search({ q })).items), q).toEqual(
        cardsOf(matches.filter(({ status }) => status === 'active')),
      );
      expect(idsOf(await maya.all(consoleRoutes.people, { query: { q } })), q).toEqual(idsOf(matches));
    }
  }
});

test('a search within a department follows someone who moves', async () => {
  const { other, search, add } = await withOtherProcess();
  const totals = () =>
    Promise.all(['Sales', 'Finance', ''].map(async (department) => (await search({ q: 'ana', department })).total));
  let ana = await add('Ana Ribeiro');
  expect(await totals()).toEqual([0, 0, 1]);
  ana = await other.write((tx) => updatePerson(tx, ana, { department: 'Sales' }));
  expect(await totals()).toEqual([1, 0, 1]);
  await other.write((tx) => updatePerson(tx, ana, { department: 'Finance' }));
  expect(await totals()).toEqual([0, 1, 1]);
});

test('each of many people who are added at once is found as soon as their own change is in', async () => {
  const { add, names } = await withOtherProcess();
  const addAndFind = async (_, lane) => {
    for (const letter of 'abcdefgh') {
      const { name } = await add(`Ana ${letter}${lane}`);
      expect(await names(name)).toEqual([name]);
    }
  };
  await Promise.all(Array.from({ length: 8 }, addAndFind));
});
