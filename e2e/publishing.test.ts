import { readFile } from 'node:fs/promises';
import { DAY, publicationRoutes, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { answer, cannotDo, finish, organisation, tasksOf } from '../server/tests/tasks/publications/support';
import {
  checkpoint,
  control,
  field,
  press,
  see,
  seeNo,
  signedInPage,
  snapshot,
  text,
  webServer,
} from './support/browser';
import { attach, comment, takePhoto } from './support/tasks';

const RECALL = 'Recall: pull oat bars';
const appears = (page, name, role = 'button') => control(page, name, role).first().waitFor();

async function downloaded(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return readFile(await download.path(), 'utf8');
}

async function option(page, name) {
  await press(page, 'Published task options');
  await press(page, name, 'menuitem');
}

test(
  'a publisher, a site lead, a worker and a region lead each do their part of a recall',
  { timeout: 300_000 },
  async () => {
    const { server, priya, iris, ana, omar, wei, leeds } = await organisation(new Date().toISOString(), webServer);
    const priyas = await signedInPage(server, priya, 'desktop', '/tasks');
    const irises = await signedInPage(server, iris, 'phone', '/tasks');
    const anas = await signedInPage(server, ana, 'desktop', '/tasks');
    const omars = await signedInPage(server, omar, 'phone', '/tasks');

    // The publisher starts in the ordinary editor, and what she has typed comes along.
    await press(priyas, 'New task');
    await field(priyas, 'Title').fill(RECALL);
    await press(priyas, 'Assign to: Me');
    await press(priyas, 'Many', 'tab');
    await press(priyas, /^North/, 'checkbox');
    await see(priyas, '2 sites · 4 people');
    await checkpoint(priyas, 'publish-audience');
    await press(priyas, 'Done');
    expect(await field(priyas, 'Title').inputValue()).toBe(RECALL);
    await press(priyas, 'In a week');
    await press(priyas, 'Time: All day');
    await press(priyas, 'Set 17:00');
    await checkpoint(priyas, 'publish-editor');
    for (const [at, wording, kind] of [
      [1, 'Units pulled', 'Number'],
      [2, 'Shelf is empty', 'Photo'],
    ]) {
      await press(priyas, 'Add a step');
      await field(priyas, `Step ${at}`).fill(wording);
      await press(priyas, kind, 'tab');
      if (kind === 'Number') await field(priyas, 'Highest').fill('40');
    }
    await attach(priyas, 'lots.txt');
    // The answer is lost, and she corrects the task before she tries again.
    const loseAnswer = (route) => route.fetch().then(() => route.abort());
    await priyas.route('**/publications', loseAnswer, { times: 1 });
    await press(priyas, 'Publish');
    await see(priyas, 'No connection');
    await press(priyas, 'High', 'tab');
    await press(priyas, 'Publish');
    await appears(priyas, 'Done: 0 of 2');
    expect(await priya.all(publicationRoutes.list)).toMatchObject([{ priority: 'high' }]);

    // She adds a site for all, while somebody else's change to another field survives.
    const [publication] = await priya.all(publicationRoutes.list);
    await press(priyas, 'Edit');
    await press(priyas, 'Assign to: North');
    const body = { baseVersion: publication.version, description: 'Lot 2291 only.' };
    await priya.call(publicationRoutes.update, { params: publication, body });
    await press(priyas, 'Sites', 'tab');
    await press(priyas, /^Boston Store/, 'checkbox');
    await see(priyas, '3 sites · 6 people');
    await press(priyas, 'Done');
    await press(priyas, 'Save for all');
    await appears(priyas, 'Done: 0 of 3');

    // The site lead gives her site's copy to a worker, who does it.
    await press(anas, new RegExp(`^${RECALL},`));
    await see(anas, 'Lot 2291 only.');
    await see(anas, 'lots.txt');
    await press(anas, 'Give to…');
    await press(anas, /Omar Said/);
    await see(priyas, 'Omar Said');
    await press(omars, new RegExp(`^${RECALL},`));
    await field(omars, 'Units pulled').fill('48');
    await field(omars, 'Units pulled').press('Enter');
    await takePhoto(omars);
    await press(omars, 'Finish');
    await see(omars, /^Done · /);
    await comment(omars, 'Two cases were in the returns cage.');
    await cannotDo(wei, 'Power cut');

    // The roll-up follows, and each number opens what it counts.
    await appears(priyas, 'Done: 1 of 3');
    await see(priyas, 'Power cut');
    await checkpoint(priyas, 'roll-up');
    await field(priyas, 'Find a site').fill('york');
    await see(priyas, 'York Store');
    await seeNo(priyas, 'Power cut');
    await press(priyas, 'Out of range: 1');
    await seeNo(priyas, 'Boston Store');
    await press(priyas, /^Leeds Depot/);
    await see(priyas, /Two cases were in the returns cage/);
    await press(priyas, 'Back');
    await press(priyas, 'Photos', 'tab');
    await appears(priyas, 'View shelf.jpg');
    await checkpoint(priyas, 'roll-up-photos');
    const csv = await downloaded(priyas, () => press(priyas, 'Export CSV'));
    expect(csv.trim().split('\r\n')).toHaveLength(4);
    expect(csv).toMatch(/Leeds Depot.*,48,/);

    // The region lead sees her region and nothing of Boston, and reminds the one site that is left.
    await press(irises, 'Published');
    await see(irises, /1 of 2$/);
    await checkpoint(irises, 'published-list');
    await press(irises, new RegExp(`^${RECALL}`));
    await see(irises, 'Units pulled: 48');
    await seeNo(irises, 'Boston Store');
    await checkpoint(irises, 'roll-up-sites');
    await press(irises, 'Remind 1');
    await press(irises, 'Remind');
    await see(irises, 'Reminded 1 site');
    await see(irises, /^Remind again at/);
    await press(irises, 'Answers', 'tab');
    await see(irises, '48');
    await checkpoint(irises, 'roll-up-answers');

    // One site is dropped from its region, and the region lead tracks what is left.
    await press(priyas, 'Edit');
    await press(priyas, /^Assign to: North/);
    await press(priyas, 'Sites', 'tab');
    await press(priyas, /^York Store/, 'checkbox');
    await press(priyas, 'Done');
    await press(priyas, 'Save for all');
    await appears(priyas, 'Done: 1 of 2');
    await see(priyas, /except York Store/);
    await irises.goto('/app/tasks/tracking');
    await appears(irises, 'Leeds Depot, on time: 100%');
    await press(irises, 'Done this week: 1');
    await appears(irises, new RegExp(`^${RECALL}`));

    // Shared with a second publisher, handed over, and withdrawn with the finished work on record.
    const noor = await server.person('Noor Aziz', { roles: ['publisher'] });
    await option(priyas, 'Share…');
    await press(priyas, 'Add someone');
    await control(priyas, /^Search/, 'textbox').fill('Noor');
    await press(priyas, /Noor Aziz/);
    await appears(priyas, 'Stop sharing with Noor Aziz');
    await checkpoint(priyas, 'publish-share');
    await press(priyas, 'Close');
    await option(priyas, 'Hand over…');
    await control(priyas, /^Search/, 'textbox').fill('Noor');
    await press(priyas, /Noor Aziz/);
    await press(priyas, 'Hand over');
    await see(priyas, 'Handed over to Noor Aziz');
    expect((await noor.call(publicationRoutes.get, { params: publication })).author.id).toBe(noor.id);
    await option(priyas, 'Withdraw');
    await press(priyas, 'Withdraw');
    await see(priyas, /^This was withdrawn/);
    await appears(priyas, /^Done: 1 of/);

    // A task for a department is scheduled, and reaches nobody until it is brought forward.
    await press(priyas, 'Publish a task');
    await field(priyas, 'Title').fill('Winter briefing');
    await press(priyas, /^Assign to:/);
    await press(priyas, 'Departments', 'tab');
    await press(priyas, /^Drivers/, 'checkbox');
    await see(priyas, '2 sites · 2 people');
    await press(priyas, 'Done');
    await press(priyas, /^Send on/);
    await press(priyas, 'Tomorrow');
    await press(priyas, 'Schedule');
    await see(priyas, /^Goes out/);
    expect(await tasksOf(wei)).toEqual([]);
    await press(priyas, 'Edit');
    await press(priyas, 'Clear Send on');
    await press(priyas, 'Save for all');
    await appears(priyas, 'Done: 0 of 2');
    expect(await tasksOf(wei)).toMatchObject([{ title: 'Winter briefing' }]);
    await option(priyas, 'Withdraw');
    await press(priyas, 'Withdraw');
    await expect.poll(() => tasksOf(wei)).toEqual([]);

    // The site lead's tracking page groups by site, exports, and prints without the rest of the screen.
    await ana.call(taskRoutes.create, { body: { title: 'Grit the yard', assigneeGroupId: leeds.groupId } });
    await anas.goto('/app/tasks/tracking?filter=team');
    await press(anas, 'This week');
    await appears(anas, 'Done: 1');
    await press(anas, 'Sites', 'tab');
    await press(anas, 'Leeds Depot, open: 1');
    await field(anas, 'Find a person').fill('omar');
    await seeNo(anas, 'Unclaimed');
    await checkpoint(anas, 'tracking-period');
    expect(await downloaded(anas, () => press(anas, 'Export figures'))).toMatch(/\r\nOmar Said,[\d-]+,[\d-]+,0,0,1,0,/);
    await anas.emulateMedia({ media: 'print' });
    await see(anas, /^Team · .* to /);
    expect([await text(anas, 'Chats').count(), await text(anas, 'Omar Said').count()]).toEqual([0, 1]);
    await snapshot(anas, 'tracking-print');
  },
);

test('a repeat shows its days, and a policy for each person leads from region to site to person', async () => {
  const startAt = new Date(Date.now() - 2 * DAY).toISOString();
  const { server, priya, mo, omar, tomas, publish } = await organisation(startAt, webServer);
  const dueDate = new Date(server.now()).toISOString().slice(0, 10);
  const fridge = { text: 'Fridge 1', kind: 'number', unit: '°C', min: 0, max: 5 };
  const checks = { title: 'Opening checks', audience: { regions: ['North'] }, checklist: [fridge] };
  await publish({ ...checks, dueDate, repeat: { every: 'day' } });
  await answer(tomas, 0, { value: 3 });
  await finish(tomas);
  await server.advance(DAY);
  await server.advance(DAY);
  await publish({ title: 'Read the allergen policy', groupMode: 'everyone' });
  await finish(tomas, {}, (await tasksOf(tomas, { q: 'allergen' }))[0]);

  const page = await signedInPage(server, priya, 'phone', '/tasks/published');
  await press(page, /^Read the allergen policy/);
  await checkpoint(page, 'roll-up-regions');
  await press(page, /^North/);
  await press(page, /^Leeds Depot.*1 of 3/);
  await see(page, 'Omar Said');
  await seeNo(page, 'Wei Chen');
  await checkpoint(page, 'roll-up-people');
  await press(page, /^Omar Said/);
  await see(page, `${omar.name}’s part`);

  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/app/tasks/published');
  await press(page, /^Opening checks/);
  await press(page, 'All');
  await appears(page, /^York Store, .* · Missed$/);
  await checkpoint(page, 'roll-up-days');
  while (await control(page, 'Earlier').isEnabled()) {
    const shown = await page.locator('[aria-live=polite]').filter({ visible: true }).last().innerText();
    await press(page, 'Earlier');
    await seeNo(page, shown);
  }
  await see(page, '3 °C');

  // A manager sees the parts of his reports, and nobody else's.
  const mos = await signedInPage(server, mo, 'desktop', '/tasks/published');
  await press(mos, /^Read the allergen policy/);
  await see(mos, 'Omar Said');
  await seeNo(mos, 'Tomas Lind');
  await seeNo(mos, 'Opening checks');
  await press(mos, /^Omar Said/);
  await see(mos, `${omar.name}’s part`);
  await seeNo(mos, /^(See the whole task|Add a comment)$/);
});
