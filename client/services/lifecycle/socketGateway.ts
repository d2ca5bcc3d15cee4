import { notificationRoutes } from '@muster/contract';
import { Platform } from 'react-native';
import { api } from '@/services/api';
import { isMessageOnScreen, onMessagePush } from '@/services/chat/messagePush';
import { isWanted } from '@/services/notifications/switches';
import { onServerEvent } from '@/services/realtime/events';
import { isShownByDevice } from '@/services/tasks/deviceReminders';
import type { PushGateway } from '@/services/push/PushGateway';

/** Push without a vendor: the socket delivers, so it works while the app is running. */
export const socketGateway: PushGateway = {
  register: (token) => api(notificationRoutes.registerDevice, { body: { token, platform: Platform.OS } }),
  onReceive(handler) {
    const stopMessages = onMessagePush(handler);
    const stopNotifications = onServerEvent('notification:new', async (notification) => {
      if ('removed' in notification || notification.read || !isWanted(notification)) return;
      if (await isShownByDevice(notification).catch(() => false)) return;
      const { id, title, body, link, kind, targetId, targetType } = notification;
      if (isMessageOnScreen(targetId, link)) return;
      handler({ id, title, body, link, isAlert: kind === 'alert', isReminder: targetType === 'taskReminder' });
    });
    return () => {
      stopMessages();
      stopNotifications();
    };
  },
};
