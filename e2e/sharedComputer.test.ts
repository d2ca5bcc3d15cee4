import { MINUTE, securityRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createGroup } from '../server/tests/support/groups';
import { control, enterCredentials, field, openPage, press, see, seeNo, webServer } from './support/browser';

const NO_CHATS = 'No chats yet — find a colleague in Directory.';
const stored = (page, storage) => page.evaluate((name) => JSON.stringify(window[name]), storage);

async function anaAtSharedComputer() {
  const server = await webServer();
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const group = await createGroup(ana, [await server.person('Ben Tanaka')]);
  const page = await openPage(server, 'desktop', `/chats/${group.id}`);
  await press(page, /^This is a shared computer/, 'checkbox');
  await enterCredentials(page, ana.email);
  await field(page, /^Message/).fill('Half a thought');
  await expect.poll(() => stored(page, 'sessionStorage')).toContain('Half a thought');
  async function newTab(path = '/chats') {
    const tab = await page.context().newPage();
    await tab.goto(`/app${path}`);
    return tab;
  }
  return { server, ana, wei, group, page, newTab };
}

test('a tab that is closed and restored a minute later shows nothing, though a reload keeps the draft', async () => {
  const { server, ana, group, page } = await anaAtSharedComputer();
  await page.reload();
  await expect.poll(() => field(page, /^Message/).inputValue()).toBe('Half a thought');
  await server.advance(MINUTE);
  const sharedSignIns = async () =>
    (await ana.call(securityRoutes.devices)).items.filter(({ name }) => /shared/.test(name));
  expect(await sharedSignIns()).toHaveLength(1);
  expect(await stored(page, 'localStorage')).not.toMatch(new RegExp(`Ana|Half|${group.id}`));
  expect((await page.context().cookies()).map(({ expires }) => expires)).toEqual([-1, -1]);

  // What "Reopen closed tab" does: the same address, with the tab's session storage as it was.
  const [address, storage, context] = [page.url(), await stored(page, 'sessionStorage'), page.context()];
  await page.close({ runBeforeUnload: true });
  const closed = () => server.ctx.db.selectFrom('sessions').select('id').where('closedAt', 'is not', null).execute();
  await expect.poll(closed).toHaveLength(1);
  await server.advance(MINUTE);
  expect(await sharedSignIns()).toEqual([]);
  const restored = await context.newPage();
  await restored.addInitScript((storage) => {
    Object.assign(sessionStorage, JSON.parse(storage));
    window.everShown = '';
    const note = () => (window.everShown += document.body?.innerText ?? '');
    new MutationObserver(note).observe(document, { childList: true, subtree: true });
  }, storage);
  await restored.goto(address);
  await see(restored, 'You were signed out. Sign in again.');
  expect(await restored.evaluate(() => window.everShown)).not.toMatch(new RegExp(`Half|${group.name}`));
  expect(await stored(restored, 'sessionStorage')).toBe('{}');
});

test('tabs share one sign-in: use of any keeps it, and signing out or idling ends it in all', async () => {
  const { server, wei, group, page, newTab } = await anaAtSharedComputer();
  const second = await newTab();
  await see(second, group.name);
  const third = await newTab();
  await see(third, group.name);
  await Promise.all([third.waitForEvent('close'), third.close({ runBeforeUnload: true })]);
  await page.context().clock.install();
  async function pass(minutes) {
    await server.advance(minutes * MINUTE);
    await page.context().clock.fastForward(minutes * MINUTE);
  }
  for (let times = 0; times < 2; times++) {
    await pass(10);
    await Promise.all([second.waitForResponse('**/auth/refresh'), second.keyboard.press('Shift')]);
  }
  expect(await field(page, /^Message/).inputValue()).toBe('Half a thought');

  await press(second.getByRole('navigation'), 'Sign out');
  await control(page, 'Sign in').waitFor();
  expect(await stored(page, 'sessionStorage')).not.toMatch(/Ana|Half/);
  await enterCredentials(second, wei.email);
  for (const tab of [second, page]) await see(tab, NO_CHATS);

  await pass(16);
  for (const tab of [second, page]) {
    await seeNo(tab, NO_CHATS);
    expect(await stored(tab, 'sessionStorage')).not.toMatch(/Wei|cache:/);
  }
});
