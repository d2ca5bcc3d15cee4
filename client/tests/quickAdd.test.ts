import { loadDateReader, understand } from '@/services/tasks/quickAdd';

test.each([
  [
    'Order gloves Friday 3pm @ana !high',
    { title: 'Order gloves', due: { day: '2027-01-08', time: '15:00' }, name: 'ana', priority: 'high' },
  ],
  ['Send the rota by tomorrow', { title: 'Send the rota', due: { day: '2027-01-07', time: null } }],
  [
    'Mail sam@example.test about the May figures!',
    { title: 'Mail sam@example.test about the May figures!', name: undefined },
  ],
  [
    'Fire drill every Monday 9am',
    { title: 'Fire drill', due: { day: '2027-01-11', time: '09:00' }, repeat: { every: 'week' } },
  ],
  [
    'Lock up every weekday at 18:00',
    { title: 'Lock up', due: { day: '2027-01-06', time: '18:00' }, repeat: { weekdays: [1, 2, 3, 4, 5] } },
  ],
  ['Read the meter every month', { title: 'Read the meter', due: { day: '2027-01-06' }, repeat: { every: 'month' } }],
  ['Check every monitor', { title: 'Check every monitor' }],
  ['Morning checks in bay 3', { title: 'Morning checks in bay 3' }],
])('quick add reads “%s”', async (text, expected) => {
  expect(understand(text, { readDates: await loadDateReader(), now: new Date(2027, 0, 6, 10) })).toMatchObject(
    expected,
  );
});
