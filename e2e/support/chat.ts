import { createGroup } from '../../server/tests/support/groups';
import { field, press, text, webServer } from './browser';

/** Ana, an announcer, runs a group with Wei in it. Sam is outside. */
export async function depot() {
  const server = await webServer();
  const ana = await server.person('Ana Ribeiro', {
    title: 'Shift Lead',
    department: 'Operations',
    roles: ['announcer'],
  });
  const wei = await server.person('Wei Chen', { title: 'Payroll Analyst', department: 'Finance' });
  const sam = await server.person('Sam Idowu', { isExternal: true });
  const group = await createGroup(ana, [wei]);
  return { server, ana, wei, sam, group, path: `/chats/${group.id}` };
}

export async function write(page, message) {
  await field(page, /^Message/).fill(message);
  await press(page, 'Send');
}

/** Opens a message's menu as each size does: by holding on a phone, and by right-click at a desk. */
export async function act(page, message, action) {
  await text(page, message)
    .last()
    .click(page.viewportSize().width < 900 ? { delay: 700 } : { button: 'right' });
  await press(page, action, 'menuitem');
}

/** Headless Chromium has no notification area, so this records what the page puts there. */
export async function recordPushes(page) {
  await page.evaluate(() => {
    const pushes = (window['pushes'] = []);
    window['Notification'] = class {
      static permission = 'granted';
      constructor(title, { body }) {
        pushes.push(Object.assign(this, { text: `${title}: ${body}` }));
      }
      close() {}
    };
  });
  return () => page.evaluate(() => window['pushes'].map((push) => push.text));
}

export const storedOnDevice = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
