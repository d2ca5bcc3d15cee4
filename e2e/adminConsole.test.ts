import { accountAdminRoutes, directoryRoutes } from '@muster/contract';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { generatePerson } from '../server/src/demo/people';
import { seededRandom } from '../server/src/demo/random';
import {
  checkpoint,
  control,
  field,
  goTo,
  press,
  see,
  seeNo,
  signedInPage,
  SIZES,
  visible,
  webServer,
} from './support/browser';

async function chooseFile(page, button, name, mimeType, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name, mimeType, buffer });
}

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFileSync(await file.path(), 'utf8');
}

const STAFF_LIST = `Staff list, January 2027
Contact;Full name;Job title;Department;Employee no.
ana.ribeiro@example.test;Ana Ribeiro;Shift Lead;Operations;101
zoe@example.test;Zoë Müller;Payroll Analyst;Finance;102
ZOE@example.test;Zoe Again;;;103
tomas.lind@example.test;Tomas Berg;Driver;Transport;104
mj@example.test;María José Fernández de la Cruz y Santa Marta;Regional Cold Chain Quality Inspector;Health and Safety;105
no address;Kai Novak;;;106`;

test('an admin remaps, reviews and imports the whole staff list', async () => {
  const server = await webServer();
  const maya = await server.admin();
  await server.person('Ana Ribeiro', { title: 'Dispatcher' });
  await server.person('Tomas Lind', { status: 'disabled' });
  await server.person('Wei Chen');
  const page = await signedInPage(server, maya, 'desktop', '/admin/import');
  await see(page, /up to 50 MB/);
  await checkpoint(page, 'import-start');
  await chooseFile(page, 'Choose a file', 'staff.csv', 'text/csv', Buffer.from(STAFF_LIST));
  await see(page, 'Ignored columns: Contact.');
  await press(page, /more fields/);
  await press(page, 'E-mail: Not read');
  await press(page, 'Contact', 'radio');
  await see(page, 'zoe@example.test is already on line 4.');
  await checkpoint(page, 'import');
  expect(await download(page, 'Download problems')).toContain('8,"E-mail ""no address""');

  await page.setViewportSize(SIZES.phone);
  await press(page, 'To review: 1');
  await checkpoint(page, 'import-review');
  await press(page, 'Someone new');
  await press(page, 'Give the address');
  await control(page, 'To create: 3').waitFor();
  await see(page, /Your reviews changed 1 account/);
  await press(page, 'To update: 1');
  await see(page, /Job title: Dispatcher → Shift Lead/);
  await press(page, /whole staff list/, 'switch');
  await press(page, 'To disable: 1');
  expect(await download(page, 'Download leavers')).toContain('Wei Chen');
  await press(page, 'Import 5 changes');
  await press(page, 'Disable 1 person');
  await see(page, /3 created, 1 updated, 0 unchanged, 1 disabled/);
  await checkpoint(page, 'import-done');
  await press(page, 'Open People');
  await see(page, '3 people');
  await checkpoint(page, 'people');
});

const HR_EXPORT = `Employee ID,First Name,Last Name,Work Email,Position,Region,Location,Time Zone,Manager ID,Leaving Date,Grade
0007,Lea,Marsh,lea@example.test,Yard Manager,West,Cork Yard,Europe/Dublin,,,9
0042,Kai,Novak,,Driver,West,cork yard,Europe/Dublin,7,,4
0043,Noor,Aziz,,Cashier,East,Shop 01,America/New_York,99,03/04/2099,3`;

test('an HR export gives sites and managers, which staff see and an admin corrects', async () => {
  const server = await webServer();
  const [maya, helper] = [await server.admin(), await server.person('Wei Chen', { roles: ['helpdesk'] })];
  const admin = await signedInPage(server, maya, 'desktop', '/admin/import');
  await chooseFile(admin, 'Choose a file', 'hr.csv', 'text/csv', Buffer.from(HR_EXPORT));
  await press(admin, 'Day first: 31/01');
  await press(admin, 'Notes: 1');
  await see(admin, /Manager "99" is not in the directory/);
  await press(admin, 'New sites: 2');
  await see(admin, 'West · Europe/Dublin');
  await checkpoint(admin, 'import-sites');
  await press(admin, 'Import 3 changes');
  await see(admin, /3 created/);

  const phone = await signedInPage(server, helper, 'phone', '/directory');
  await press(phone, 'Site');
  await press(phone, /^Cork Yard/);
  await see(phone, '2 people');
  await checkpoint(phone, 'directory-site');
  await press(phone, /Kai Novak/);
  await see(phone, '0042');
  await checkpoint(phone, 'person');
  await press(phone, /^Manager/);
  await see(phone, 'lea@example.test');
  await phone.goto('/app/admin/people/new');
  await see(phone, 'Only a directory admin can open this page.');

  await press(admin, 'Open People');
  await press(admin, /Noor Aziz/);
  await press(admin, 'Edit profile and roles');
  await press(admin, 'Site: Shop 01');
  await press(admin, /^Cork Yard/);
  await press(admin, 'Manager: Nobody');
  await press(admin, /Lea Marsh/);
  await press(admin, 'Save');
  await control(admin, /^Manager Lea Marsh/).waitFor();
  await checkpoint(admin, 'account-site');

  await admin.goto('/app/admin/people/new');
  await field(admin, 'Name').fill('Ola Berg');
  await field(admin, 'Employee ID').fill('0044');
  await checkpoint(admin, 'account-new');
  await press(admin, 'Create and issue password');
  await see(admin, /Temporary password for 0044/);
});

test('an admin loads 28,000 people with progress, and staff find them at once', async () => {
  const server = await webServer();
  const random = seededRandom(1);
  const people = Array.from({ length: 28_000 }, (_, number) => generatePerson(random, number));
  const rows = [
    ['email', 'name', 'title', 'department'],
    ...people.map((it) => [it.email, it.name, it.title, it.department]),
  ];
  const matches = `${people.filter(({ name }) => /^Zoë.* M[uü]/.test(name)).length} people`;
  const admin = await signedInPage(server, await server.admin(), 'desktop', '/admin/import');
  const phone = await signedInPage(server, await server.person('Wei Chen'), 'phone', '/directory');

  await chooseFile(admin, 'Choose a file', 'staff.csv', 'text/csv', Buffer.from(rows.join('\n')));
  await press(admin, 'Import 28,000 changes');
  await admin.locator('[role=progressbar][aria-valuenow]:not([aria-valuenow="0"])').waitFor();
  await see(admin, /28,000 created/);

  await field(phone, 'Search by name').fill('mu zoe');
  await see(phone, matches);
  await checkpoint(phone, 'directory-search');
  await press(admin, 'Open People');
  await field(admin, 'Name, address or employee ID').fill('mu zoe');
  await see(admin, matches);
  await checkpoint(admin, 'people-search');
});

test('an admin filters, changes and exports people, and the person sees it at once', async () => {
  const server = await webServer();
  const maya = await server.admin();
  const ana = await server.person('Ana Ribeiro', {
    department: 'Operations',
    title: 'Shift Lead',
    roles: ['moderator'],
  });
  await server.person('Wei Chen', { department: 'Finance', title: 'Payroll Analyst' });
  await server.person('Zoë Müller', { department: 'Finance', title: 'Controller' });
  await server.person('Sam Idowu', { isExternal: true, department: 'Maintenance' });
  const [admin, phone] = await Promise.all([
    signedInPage(server, maya, 'desktop', '/admin'),
    signedInPage(server, ana, 'phone', '/directory'),
  ]);

  await press(phone, 'Department');
  await press(phone, /^Finance/);
  await see(phone, '2 people');
  await seeNo(phone, 'Sam Idowu');
  await checkpoint(phone, 'directory');
  await press(phone, 'Your profile');
  const picture = await sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await chooseFile(phone, 'Add photo', 'me.png', 'image/png', Buffer.from('not a picture'));
  await see(phone, /^This picture cannot be read/);
  await chooseFile(phone, 'Add photo', 'me.png', 'image/png', picture);
  await see(phone, 'Remove photo');
  await expect
    .poll(() =>
      visible(phone.locator('img[src*="/files/"]'))
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(384);

  await control(admin, 'External: 1').waitFor();
  await checkpoint(admin, 'overview');
  await press(admin, 'Active: 5');
  await press(admin, 'Department');
  await press(admin, /^Finance/);
  await see(admin, '2 people');
  expect((await download(admin, 'Export CSV')).trim().split('\n')).toMatchObject([
    expect.stringMatching(/^E-mail/),
    expect.stringMatching(/Wei Chen/),
    expect.stringMatching(/Zoë Müller/),
  ]);
  await press(admin, 'Select everyone listed', 'checkbox');
  await see(admin, '2 of 2 selected');
  await checkpoint(admin, 'people-selected');
  await press(admin, 'Actions');
  await press(admin, 'Disable', 'menuitem');
  await press(admin, 'Disable 2 people');
  await press(admin, 'Show everyone');
  await see(admin, '5 people');

  await field(admin, 'Name, address or employee ID').fill('rib');
  await see(admin, '1 person');
  await press(admin, /Ana Ribeiro/);
  await press(admin, 'Edit profile and roles');
  await field(admin, 'Job title').fill('Site Manager');
  await field(admin, 'Department').fill('maint');
  await press(admin, 'Maintenance');
  await press(admin, /^Helpdesk/, 'checkbox');
  await maya.call(accountAdminRoutes.update, { params: ana, body: { roles: [] } });
  await checkpoint(admin, 'account-edit');
  await press(admin, 'Save');
  await see(admin, 'Disable account');
  await see(admin, 'Site Manager');
  await see(admin, 'Helpdesk');
  await checkpoint(admin, 'account');
  await see(phone, 'Site Manager');
  await see(phone, 'Maintenance');
  await checkpoint(phone, 'profile');
  await goTo(phone, 'Admin');
  await see(phone, 'People');
  await seeNo(phone, 'Import staff');

  await press(admin, 'Audit log');
  await press(admin, 'Leavers');
  await press(admin, 'Person: Anyone');
  await press(admin, /Wei Chen/);
  await see(admin, 'Account disabled');
  await seeNo(admin, /Zoë Müller/);

  await press(admin, 'Organisation');
  await press(admin, /External users can browse everyone/, 'switch');
  await expect.poll(() => maya.call(directoryRoutes.settings)).toEqual({ externalsSee: 'contacts' });
  await checkpoint(admin, 'organisation');
  await field(admin, 'Organisation name').fill('Northwind');
  await press(admin, 'Save');
  await expect.poll(async () => (await (await fetch(`${server.url}/organisation`)).json()).name).toBe('Northwind');
});
