import { trackingRoutes, type RouteAnswer } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';
import { withTimeZone } from '@/services/tasks/viewStore';
import { askToConfirm } from '@/stores/prompts';

export type TaskPreferences = RouteAnswer<typeof trackingRoutes.preferences>;

export const useTaskPreferences = () => useApiQuery(trackingRoutes.preferences, {}, { alwaysFresh: true });

const store = (preferences: TaskPreferences) => storeAnswer(trackingRoutes.preferences, {}, preferences);

export const useSetDailySummary = () =>
  useAction(async (time: string | null) =>
    store(await api(trackingRoutes.setSummary, { body: { summary: time === null ? null : withTimeZone({ time }) } })),
  );

const REVOKE_FEED = {
  title: 'Revoke this address?',
  message: 'Calendars that use it will stop updating.',
  action: 'Revoke',
  destructive: true,
};

export const useSetCalendarFeed = () =>
  useAction(async (on: boolean) => {
    if (on || (await askToConfirm(REVOKE_FEED)))
      store(await api(on ? trackingRoutes.createFeed : trackingRoutes.revokeFeed, {}));
  });
