import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import AxeBuilder from '@axe-core/playwright';
import { afterAll, expect, onTestFinished } from 'vitest';
import { PASSWORD, testServer } from '../../server/tests/support/testServer';
import { launchChromium } from './chromium';

export const SIZES = { phone: { width: 390, height: 844 }, desktop: { width: 1440, height: 900 } };
export const BOTH_SIZES = Object.keys(SIZES);

let launched;
const browser = () => (launched ??= launchChromium());
/** For a file whose browser needs other flags. Call it before any page is opened. */
export const launchWith = (flags) => void (launched = launchChromium(flags));
afterAll(async () => (await launched)?.close());

/** A test server that also serves the built web client. */
export const webServer = (options = {}) => testServer({ webFolder: resolve('dist/web'), ...options });

/** A page in a browser profile of its own. A script error or a CSP violation fails the test. */
export async function openPage(server, size, path = '', options = {}) {
  const context = await (
    await browser()
  ).newContext({ viewport: SIZES[size], locale: 'en-GB', baseURL: server.url, serviceWorkers: 'block', ...options });
  context.setDefaultTimeout(20_000);
  const page = await context.newPage();
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()));
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed())
      await page.screenshot({ path: `e2e/output/failed-${task.id}-${Date.now()}.png` });
    await context.close();
    expect(faults).toEqual([]);
  });
  await page.goto(`/app${path}`);
  return page;
}

/** Screens that are covered or in another tab stay in the page, so every look-up keeps to what is visible. */
export const visible = (locator) => locator.filter({ visible: true });
export const text = (page, wanted) => visible(page.getByText(wanted, { exact: typeof wanted === 'string' }));
export const control = (page, name, role = 'button') =>
  visible(page.getByRole(role, { name, exact: typeof name === 'string' }));
export const field = (page, label) => control(page, label, 'textbox');

/** The app ignores a second tap this soon and this near (client/components/ui/secondTap.ts). */
const SECOND_TAP = { ms: 300, radius: 16 };
const lastTaps = new WeakMap();

/** Clicks as a person does, who takes a moment before tapping the same spot again on purpose. */
export async function tap(locator) {
  const page = locator.page();
  // Waits until it has stopped moving, so that this is where the click lands.
  await locator.hover();
  const box = await locator.boundingBox();
  const spot = box && { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const last = lastTaps.get(page);
  const isElsewhere = spot && last?.spot && Math.hypot(spot.x - last.spot.x, spot.y - last.spot.y) > SECOND_TAP.radius;
  if (last && !isElsewhere) await sleep(Math.max(0, last.at + SECOND_TAP.ms - performance.now()));
  await locator.click();
  lastTaps.set(page, { spot, at: performance.now() });
}

export const press = (page, name, role = 'button') => tap(control(page, name, role).last());

export const see = (page, wanted) =>
  expect.poll(() => text(page, wanted).count(), { timeout: 20_000, message: `see ${wanted}` }).toBeGreaterThan(0);
export const seeNo = (page, wanted) =>
  expect.poll(() => text(page, wanted).count(), { timeout: 20_000, message: `see no ${wanted}` }).toBe(0);

export async function enterCredentials(page, email, password = PASSWORD) {
  await field(page, 'E-mail or username').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
}

/** Follows a link to `path` and signs in through the screen. */
export async function signedInPage(server, person, size, path = '/chats', options = {}) {
  const page = await openPage(server, size, path, options);
  await enterCredentials(page, person.email);
  await page.waitForURL((url) => url.pathname.startsWith(`/app${path.split('?')[0]}`));
  return page;
}

/** Opens a destination from the rail, or from the tabs and More on a phone. */
export async function goTo(page, destination) {
  const link = control(page, new RegExp(`^${destination}`), 'link');
  await control(page, /^Chats/, 'link').waitFor();
  if ((await link.count()) > 0) return tap(link);
  await press(page, /^More/, 'link');
  await press(page, new RegExp(`^${destination}`));
}

async function expectAccessible(page) {
  // The app has no frames, so axe need not open a second page to join their results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
}

/** With SCREENSHOTS set, saves the screen to e2e/output in light and dark. */
export async function snapshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(250);
    await page.screenshot({ path: `e2e/output/${name}-${page.viewportSize().width}-${colorScheme}.png` });
  }
}

/** A stop on a journey: axe must find nothing serious here. */
export async function checkpoint(page, name) {
  await expectAccessible(page);
  await snapshot(page, name);
}
