import { directoryRoutes, fileRoutes } from '@muster/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPeople, updatePeople } from '../../src/directory';
import { withAdmin } from './support';

async function directoryOf(names) {
  const { server, search } = await withAdmin();
  await server.ctx.write((tx) =>
    createPeople(
      tx,
      names.map((name, at) => ({ name, email: `p${at}@example.test` })),
    ),
  );
  return async (q) => (await search({ q })).items.map(({ name }) => name);
}

test('search matches the start of any part of a name, in any order, case, accent or script', async () => {
  const names = [
    'Ana Ribeiro',
    'Diana Prince',
    'Zoë Müller',
    "Seán O'Brien",
    'Łukasz Smith-Jones',
    '田中太郎',
    'ﷺ'.repeat(120),
    '한'.repeat(120),
  ];
  const found = await directoryOf(names);
  const expected = {
    ana: [0],
    'RIB an': [0],
    'muller zoe': [2],
    obrien: [3],
    "o'bri": [3],
    'jones luk': [4],
    太郎: [5],
    'P1@example.': [1],
    '@ana': [0],
    '%%': [],
    'ana x': [],
  };
  for (const [q, places] of Object.entries(expected)) expect(await found(q), q).toEqual(places.map((at) => names[at]));
});

test('the longest name and department, in the widest characters, are stored and found', async () => {
  const { server, search } = await withAdmin();
  const rareHan = fc.noBias(fc.integer({ min: 0x20000, max: 0x2a6df }));
  const [name, department] = [1, 2].map((seed) => String.fromCodePoint(...fc.sample(rareHan, { seed, numRuns: 120 })));
  await server.ctx.write((tx) => createPeople(tx, [{ name, department, email: 'long@example.test' }]));
  expect((await search({ q: name.slice(0, 8) })).items).toMatchObject([{ name, department }]);
});

test('exact matches come first', async () => {
  const found = await directoryOf(['Abe Leeson', 'Zed Lee', 'Anabel Lee', 'Ana Lee', 'Ada Ana Lee', 'Lee']);
  expect(await found('ana lee')).toEqual(['Ana Lee', 'Ada Ana Lee', 'Anabel Lee']);
  expect((await found('lee')).slice(-2)).toEqual(['Zed Lee', 'Abe Leeson']);
});

test('after any changes, the pages of a search hold each active match once, and its total is right', async () => {
  const { server, maya, search } = await withAdmin();
  const word = fc.string({ unit: fc.constantFrom('b', 'c'), minLength: 1, maxLength: 3 });
  const phrase = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
  const department = fc.constantFrom('Finance', 'Sales');
  const profile = fc.record({ name: phrase, department, status: fc.constantFrom('active', 'active', 'disabled') });
  const [first, second] = [1, 2].map((seed) => fc.sample(profile, { seed, numRuns: 60 }));
  const people = await server.ctx.write(async (tx) => {
    const created = await createPeople(
      tx,
      first.map((it, at) => ({ ...it, email: `p${at}@example.test` })),
    );
    const changed = await updatePeople(
      tx,
      created.slice(0, 40).map((before, at) => ({ before, changes: second[at] })),
    );
    return [...changed, ...created.slice(40)].filter(({ status }) => status === 'active');
  });
  const searches = fc.record({
    q: fc.option(phrase, { nil: '' }),
    department: fc.option(department, { nil: undefined, freq: 2 }),
  });
  for (const query of fc.sample(searches, { seed: 3, numRuns: 40 })) {
    const matches = [...people, maya].filter(
      (person) =>
        query.q.split(' ').every((start) => ` ${person.name}`.includes(` ${start}`)) &&
        (!query.department || person.department === query.department),
    );
    const pages = await Promise.all([1, 2, 3, 4].map((page) => search({ ...query, page, size: 16 })));
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id)).sort()).toEqual(matches.map(({ id }) => id).sort());
    expect(pages.map(({ total }) => total)).toEqual(Array(4).fill(matches.length));
  }
});

test('a photo is a small square that everyone sees, set only by its owner or an admin', async () => {
  const { server, maya } = await withAdmin();
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const picture = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const upload = async (person, content) =>
    (await person.call(fileRoutes.upload, { file: { name: 'me.png', content } })).fileId;
  const set = (person, fileId) =>
    person.attempt(directoryRoutes.setPhoto, { params: { id: ana.id }, body: { fileId } });

  expect((await set(wei, await upload(wei, picture))).status).toBe(403);
  for (const fileId of [
    await upload(wei, picture),
    await upload(ana, '<svg/>'),
    await upload(ana, picture.subarray(0, 90)),
  ]) {
    expect((await set(ana, fileId)).status).toBe(400);
  }
  const { photoUrl } = (await set(ana, await upload(ana, picture))).body;
  const fetchPhoto = async () =>
    fetch(server.url + photoUrl, { headers: { authorization: `Bearer ${await wei.token()}` } });
  expect(await sharp(await (await fetchPhoto()).arrayBuffer()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 384,
    height: 384,
  });
  expect((await set(maya, null)).body.photoUrl).toBeNull();
  expect((await fetchPhoto()).status).toBe(404);
});
