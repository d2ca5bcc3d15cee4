import { createGroup } from '../../server/tests/support/groups';
import { field, press, see, webServer } from './browser';

export async function depot(options = {}) {
  const server = await webServer(options);
  const [maya, ana] = [await server.person('Maya Okafor'), await server.person('Ana Ribeiro')];
  return { server, maya, ana, group: await createGroup(maya, [ana]) };
}

export const option = async (page, name) => {
  await press(page, 'Task options');
  await press(page, name, 'menuitem');
};

export async function attach(page, name) {
  await press(page, 'Attach a file');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'File', 'menuitem')]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from('exits') });
  await see(page, name);
}

export async function comment(page, body) {
  await press(page, 'Add a comment');
  await field(page, 'Add a comment').fill(body);
  await press(page, 'Send');
}
