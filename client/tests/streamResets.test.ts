import {
  audienceStream,
  conversationStream,
  personStream,
  announcementRoutes,
  chatRoutes,
  trackingRoutes,
} from '@muster/contract';
import { QueryObserver } from '@tanstack/react-query';
import { keyOf, queryClient } from '@/services/offline/cache';
import { refetchAfterCatchUp } from '@/services/realtime/resets';

const ON_SCREEN = {
  announcements: keyOf(announcementRoutes.list),
  chats: keyOf(chatRoutes.list),
  depotMessages: keyOf(chatRoutes.messages, { params: { id: 'depot' } }),
  officeMessages: keyOf(chatRoutes.messages, { params: { id: 'office' } }),
  tasks: keyOf(trackingRoutes.list),
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

test.each([
  [conversationStream('depot'), ['chats', 'depotMessages', 'tasks']],
  [audienceStream('Transport'), ['announcements']],
  [personStream('ana'), Object.keys(ON_SCREEN)],
])('a reset of %s fetches only what it feeds, at the moment that the server gave', async (stream, expected) => {
  const fetched = [];
  const stops = Object.entries(ON_SCREEN).map(([name, queryKey]) =>
    new QueryObserver(queryClient, { queryKey, initialData: 0, queryFn: () => fetched.push(name) }).subscribe(() => {}),
  );
  refetchAfterCatchUp([stream], 3000);
  await jest.advanceTimersByTimeAsync(2999);
  expect(fetched).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(fetched).toEqual(expected);
  stops.forEach((stop) => stop());
});
