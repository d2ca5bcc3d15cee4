import { useLocalSearchParams } from 'expo-router';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { RichText } from '@/components/mentions';
import { Avatar, Loaded, PageHeader, Screen, ScrollBody, Text, View } from '@/components/ui';
import { useAnnouncement } from '@/hooks/announcements/useAnnouncement';
import { useMarkAnnouncementsRead } from '@/hooks/announcements/useMarkAnnouncementsRead';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { AlertLabel } from './AlertLabel';

export function AnnouncementPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const query = useAnnouncement(id);
  useMarkAnnouncementsRead(query.data ? [id] : []);
  return (
    <Screen header={<PageHeader title="Announcement" back="/announcements" besideList />}>
      <Loaded query={query}>
        {({ title, body, priority, author, audience, publishedAt }) => (
          <ScrollBody>
            {priority === 'alert' && <AlertLabel />}
            <Text role="heading" aria-level={2} size="title">
              {title}
            </Text>
            <View className="flex-row gap-3">
              <Avatar of={author} size={40} />
              <View className="flex-1">
                <View className="flex-row flex-wrap items-center gap-x-2">
                  <Text weight="medium" className="shrink">
                    {author.name}
                  </Text>
                  <ExternalBadge person={author} />
                </View>
                <Text size="detail" tone="muted">
                  {joinDetails(formatMoment(publishedAt, now), `To ${audience.join(', ') || 'everyone'}`)}
                </Text>
              </View>
            </View>
            <RichText selectable text={body} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
