export { AnnouncementPage as default } from '@/components/announcements/AnnouncementPage';
