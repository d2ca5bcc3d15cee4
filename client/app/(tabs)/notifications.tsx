export { NotificationList as default } from '@/components/notifications/NotificationList';
