export { ComposeAnnouncement as default } from '@/components/announcements/ComposeAnnouncement';
