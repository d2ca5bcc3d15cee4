import { AnnouncementFeed } from '@/components/announcements/AnnouncementFeed';
import { SplitStack } from '@/components/shell/SplitStack';

export const unstable_settings = { anchor: 'index' };

export default function AnnouncementsStack() {
  return <SplitStack list={<AnnouncementFeed />} />;
}
