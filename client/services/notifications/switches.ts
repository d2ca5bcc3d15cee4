import {
  notificationRoutes,
  type Notification,
  type NotificationSwitch,
  type NotificationSwitches,
} from '@muster/contract';
import { keyOf, queryClient } from '@/services/offline/cache';

export const isSwitchedOn = (name: NotificationSwitch) =>
  queryClient.getQueryData<NotificationSwitches>(keyOf(notificationRoutes.switches))?.[name] ?? true;

/** The server applies the switches to everything but a live alert, which is one event for its whole audience. */
export const isWanted = ({ userId }: Notification) => userId !== null || isSwitchedOn('alert');
