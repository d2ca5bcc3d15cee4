import sharp from 'sharp';
import { expect } from 'vitest';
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

const SHELF = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900"><rect width="1200" height="900" fill="#b8c0c8"/>
  <path d="M0 280h1200v36H0zM0 600h1200v36H0zM60 0h30v900H60zM1110 0h30v900h-30z" fill="#76818c"/>
  <path d="M160 130h220v150H160zM400 170h170v110H400zM820 470h230v130H820z" fill="#c9a36b"/></svg>`;

/** One tap must open the camera, which a browser does for a file input with `capture`. This answers as the camera. */
export async function takePhoto(page, name = 'shelf', button = 'Take photo') {
  const [camera] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  expect(await camera.element().getAttribute('capture')).toBe('environment');
  const buffer = await sharp(Buffer.from(SHELF)).jpeg().toBuffer();
  await camera.setFiles({ name: `${name}.jpg`, mimeType: 'image/jpeg', buffer });
  await expect.poll(() => page.getByLabel(`Remove ${name}.jpg`).count(), { timeout: 20_000 }).toBe(1);
}

export async function finishAnyway(page) {
  await press(page, 'Finish');
  await see(page, 'Finish anyway?');
  await press(page, 'Finish anyway');
}
