import type { Hub, Post } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Card,
  ColumnBody,
  Icon,
  Loaded,
  PagedList,
  PageHeader,
  Screen,
  Text,
  Touchable,
  View,
} from '@/components/ui';
import { useHub } from '@/hooks/hubs/useHub';
import { usePosts } from '@/hooks/hubs/usePosts';
import { useNow } from '@/hooks/useNow';
import { countOf } from '@/utils/text';
import { FollowButton } from './FollowButton';
import { HubSummary } from './HubSummary';
import { PostHeading } from './PostHeading';
import { Survey } from './Survey';

function PostCard({ post, now }: { post: Post; now: number }) {
  const open = () => router.push(`/hubs/${post.hubId}/posts/${post.id}`);
  return (
    <View className="px-4 pb-2.5">
      <Card>
        {/* The list reuses rows, and an open menu must not pass to another post. */}
        <PostHeading key={post.id} post={post} now={now} />
        <Touchable onPress={open} className="-my-3 min-h-11 justify-center py-3">
          <Text numberOfLines={6}>{post.body}</Text>
        </Touchable>
        {post.options && <Survey post={post} now={now} />}
        <Touchable onPress={open} className="-mb-3 min-h-11 flex-row items-center gap-2">
          <Icon name="chat-bubble-outline" size={18} color="link" />
          <Text size="detail" weight="medium" tone="link">
            {post.replyCount > 0 ? countOf(post.replyCount, 'reply', 'replies') : 'Reply'}
          </Text>
        </Touchable>
      </Card>
    </View>
  );
}

function HubIntroduction({ hub }: { hub: Hub }) {
  return (
    <View className="px-4 gap-3 pb-4">
      <View className="flex-row items-center gap-3">
        <HubSummary isHeading hub={hub} />
        <FollowButton hub={hub} />
      </View>
      {!!hub.description && <Text tone="muted">{hub.description}</Text>}
    </View>
  );
}

export function HubPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const { bottom } = useSafeAreaInsets();
  const hubQuery = useHub(id);
  const posts = usePosts(id);
  const write = () => router.push(`/hubs/${id}/new`);
  return (
    <Screen
      header={
        <PageHeader back="/hubs" besideList>
          {hubQuery.data && <Button variant="ghost" icon="add" label="New post" onPress={write} />}
        </PageHeader>
      }
    >
      <Loaded query={hubQuery}>
        {(hub) => (
          <ColumnBody>
            <PagedList
              query={posts}
              items={posts.items}
              keyExtractor={(post) => post.id}
              getItemType={(post) => post.type}
              contentContainerStyle={{ paddingBottom: 16 + bottom }}
              ListHeaderComponent={<HubIntroduction hub={hub} />}
              empty={{
                icon: 'forum',
                title: 'No posts yet',
                message: 'Ask a question, run a survey or share an idea.',
                action: { label: 'Write a post', onPress: write },
              }}
              renderItem={({ item }) => <PostCard post={item} now={now} />}
            />
          </ColumnBody>
        )}
      </Loaded>
    </Screen>
  );
}
