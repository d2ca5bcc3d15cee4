import { loadDateReader, understand } from '@/services/tasks/quickAdd';

/** Wednesday 6 January 2027, 10:00. */
const NOW = new Date(2027, 0, 6, 10);
const read = async (text, more = {}) => understand(text, { readDates: await loadDateReader(), now: NOW, ...more });
const lines = (table) => table.trim().split(/\n\s*/);

const UNDATED = lines(`
  Cut 10m cable
  Order 1/2 inch bolts
  Buy sun cream
  Fix a second monitor
  Review last week sales
  Order 2 day passes
  Check every monitor
  Morning checks in bay 3
  Mail sam@example.test about the May figures!
  Replace 3/4 valve
  Restock aisle 12
  Move 24 pallets to bay 7
  Update the sat nav
  Shade the stock from the sun
  Plan Black Friday
  Put up posters for Good Friday
  Type up notes from Monday
  Monday meeting notes
  Print the Sunday rota
  Order cake for Friday
  Review today's deliveries
  Prepare for tomorrow
  Check the 10:30 delivery
  Dilute bleach 1:10
  Keep the fridge at 4
  Set ovens at 180
  Order 2 March calendars
  Call April about her shift
  Ask June for the keys
  Book the May inspection
  Send the Q3 report
  File the 2026 accounts
  Daily cash count
  Write the weekly update
  Renew the 12 month contract
  Buy 5 min timers
  Order 20 hr battery packs
  Fit 2m shelving
  Label 3d printer filament
  Count 100s and 50s
  Sign the 30 day notice
  Test the night alarm
  Cover the evening
  Hire weekend staff
  Install version 2.10
  Chase invoice 2027-114
  Pull oat bars, lot 2291
  Clean the meeting room on 3
  Paint the door on the 2nd floor
  Check every day pass
  Move the stock take from Monday to Tuesday
  Sort the now empty cages
  Repair gate 1/2
  Order "Monday"
  Print the sign “Closed on Friday”
  Send "ready by 5pm @ana !high" to the printers
  Archive the returns from 3 January
  Pay on 31 February
  Open at 25:00
  Tomorrow
`);

/** What is typed | title | day | time | repeat */
const DATED = lines(`
  Send report Friday at 3 | Send report | 01-08 | 15:00
  Order gloves Friday 3pm | Order gloves | 01-08 | 15:00
  Send the rota by tomorrow | Send the rota | 01-07
  Count the tills today | Count the tills | 01-06
  Lock the yard tonight at 9 | Lock the yard | 01-06 | 21:00
  Defrost the freezer tomorrow morning | Defrost the freezer | 01-07 | 09:00
  Call the landlord this afternoon | Call the landlord | 01-06 | 14:00
  Call Sam tomorrow about the van | Call Sam about the van | 01-07
  Send the rota by Friday to all drivers | Send the rota to all drivers | 01-08
  Tomorrow order shrink wrap | order shrink wrap | 01-07
  Friday: sweep the yard | sweep the yard | 01-08
  Wash the vans on Sat | Wash the vans | 01-09
  Stock take Sun 6am | Stock take | 01-10 | 06:00
  Book the lift engineer Mon | Book the lift engineer | 01-11
  Meet the auditor next Tuesday | Meet the auditor | 01-12
  Cash up at 17:30 | Cash up | 01-06 | 17:30
  Open the gates 06:00 | Open the gates | 01-07 | 06:00
  Bank the takings by noon | Bank the takings | 01-06 | 12:00
  Brief the team at 4:15 | Brief the team | 01-06 | 16:15
  Unload the trailer tomorrow at 7 | Unload the trailer | 01-07 | 07:00
  Check the boiler 2.30pm tomorrow | Check the boiler | 01-07 | 14:30
  Renew the licence 15 March | Renew the licence | 03-15
  Renew the lease by March 31st | Renew the lease | 03-31
  Submit VAT on the 7th of February | Submit VAT | 02-07
  Pay the window cleaner on the 20th | Pay the window cleaner | 01-20
  Fire inspection Thu 14 Jan at 10 | Fire inspection | 01-14 | 10:00
  Service the forklift 2027-02-03 | Service the forklift | 02-03
  Return the hire van by 25/1 | Return the hire van | 01-25
  Chase the supplier in 2 weeks | Chase the supplier | 01-20
  Take the bread out in 20 minutes | Take the bread out | 01-06 | 10:20
  Review the trial in a month | Review the trial | 02-06
  Close the books by the end of the month | Close the books | 01-31
  Plan the layout next week | Plan the layout | 01-13
  Cut 10m cable tomorrow | Cut 10m cable | 01-07
  Order 1/2 inch bolts, due Friday | Order 1/2 inch bolts | 01-08
  Print the Sunday rota Thursday | Print the Sunday rota | 01-07
  Print "Closed on Friday" tomorrow | Print "Closed on Friday" | 01-07
  Bins every Monday and Thursday | Bins | 01-07 | | every:week weekdays:1,4
  Pay wages every 2 weeks | Pay wages | 01-06 | | every:week interval:2
  Rent every month on the 15th | Rent | 01-15 | | every:month
  Fire drill every Monday 9am | Fire drill | 01-11 | 09:00 | every:week weekdays:1
  Lock up every weekday at 18:00 | Lock up | 01-06 | 18:00 | every:week weekdays:1,2,3,4,5
  Read the meter every month | Read the meter | 01-06 | | every:month
  Check the fridges every day at 8 | Check the fridges | 01-07 | 08:00 | every:day
  Walk the floor every morning | Walk the floor | 01-07 | 09:00 | every:day
  Test the alarm weekly | Test the alarm | 01-06 | | every:week
  Water the plants every Mon, Wed and Fri | Water the plants | 01-06 | | every:week weekdays:1,3,5
  Team lunch every other Friday | Team lunch | 01-08 | | every:week interval:2 weekdays:5
  Empty the grease trap every three days | Empty the grease trap | 01-06 | | every:day interval:3
  Count the safe on the last day of every month | Count the safe | 01-31 | | every:month lastDayOfMonth:true
  Safety meeting every second Tuesday of the month | Safety meeting | 01-12 | | every:month weekdays:2 weekOfMonth:2
  Send invoices on the 1st of each month | Send invoices | 02-01 | | every:month
  Review prices quarterly | Review prices | 01-06 | | every:month interval:3
  Renew insurance every year on 1 April | Renew insurance | 04-01 | | every:year
  Payroll every 2 weeks starting Friday | Payroll | 01-08 | | every:week interval:2
`).map((line) => line.split(/ ?\| ?/));

test.each(UNDATED)('“%s” is saved as typed, with no date', async (text) => {
  expect(await read(text)).toEqual({ title: text });
});

test.each(DATED.map((row) => [row[0], row]))(
  '“%s” gives its title and date',
  async (_, [text, title, day, time, repeat = '']) => {
    const understood = await read(text);
    const repeatInWords = Object.entries(understood.repeat ?? {}).map((entry) => entry.join(':'));
    expect([understood.title, understood.due, repeatInWords.sort().join(' ')]).toEqual([
      title,
      { day: `2027-${day}`, time: time || null },
      repeat.split(' ').sort().join(' '),
    ]);
  },
);

test('a name and a priority leave the title, and a date can be kept as text', async () => {
  expect(await read('Order gloves @Store 007 West Friday !HIGH', { nameLength: 3 })).toMatchObject({
    title: 'Order gloves',
    name: 'Store 007 West',
    priority: 'high',
    due: { day: '2027-01-08' },
  });
  expect(await read('Watch Freaky Friday', { notADate: 'Friday' })).toEqual({ title: 'Watch Freaky Friday' });
});
