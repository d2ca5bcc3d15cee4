import { persistCache } from '@/services/offline/cachePersistence';
import { queryClient } from '@/services/offline/cache';
import { reloadOutbox } from '@/services/offline/outbox';
import { storedValue } from '@/services/storage/storedValue';

test.each([
  [1, 'kept'],
  [0, undefined],
])('a cache of format %i gives %s', (format, expected) => {
  storedValue('cache:format').write(format);
  storedValue('cache:query:["probe"]').write({ queryKey: ['probe'], data: 'kept', savedAt: 1 });
  const stop = persistCache();
  expect(queryClient.getQueryData(['probe'])).toBe(expected);
  stop();
});

test("the outbox reads entries of format 1, and leaves a newer release's alone", () => {
  const entry = {
    key: 'outbox:0000000001:a',
    format: 1,
    kind: 'message',
    payload: { body: 'Hello' },
    queuedAt: '2027-01-06T09:00:00.000Z',
    failures: 0,
    problem: null,
  };
  const newer = { ...entry, key: 'outbox:0000000002:b', format: 99 };
  for (const each of [entry, newer]) storedValue(each.key).write(each);
  expect(reloadOutbox()).toEqual([entry]);
  expect(storedValue(newer.key).read()).toEqual(newer);
});
