import { AnnouncementFeed } from '@/components/announcements/AnnouncementFeed';
import { ListOrPrompt } from '@/components/shell/SplitStack';

export default function AnnouncementsStart() {
  return <ListOrPrompt list={<AnnouncementFeed />} icon="campaign" prompt="Choose an announcement" />;
}
