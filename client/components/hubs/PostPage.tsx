import type { Post, PostReply } from '@muster/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { RichText } from '@/components/mentions';
import {
  Avatar,
  Button,
  Card,
  ColumnBody,
  IconButton,
  Loaded,
  PageHeader,
  Screen,
  SectionLabel,
  Text,
  Touchable,
  View,
} from '@/components/ui';
import { ListCell } from '@/components/ui/ListCell';
import { useHub } from '@/hooks/hubs/useHub';
import { usePost } from '@/hooks/hubs/usePost';
import { useRemoveReply } from '@/hooks/hubs/useRemoveReply';
import { useReplies } from '@/hooks/hubs/useReplies';
import { useMarkSeen } from '@/hooks/notifications/useMarkSeen';
import { useNow } from '@/hooks/useNow';
import { countOf } from '@/utils/text';
import { Byline } from '@/components/directory/Byline';
import { PostHeading } from './PostHeading';
import { ReplyComposer } from './ReplyComposer';
import { Survey } from './Survey';

/** A reply counts once it is whole on screen, or fills this much of it. */
const ON_SCREEN = { viewAreaCoveragePercentThreshold: 10 };

const showHub = (hubId: string) => router.dismissTo(`/hubs/${hubId}`);

function ReplyRow({ reply, now, isLinked }: { reply: PostReply; now: number; isLinked: boolean }) {
  const remove = useRemoveReply();
  return (
    <View className={`flex-row gap-3 px-4 py-2 ${isLinked ? 'bg-field' : ''}`}>
      <Avatar of={reply.author} size={40} />
      <View className="flex-1 gap-0.5">
        <Byline of={reply} now={now} />
        <RichText selectable text={reply.body} />
      </View>
      {/* A reply that the device saved before the upgrade has no `can`. */}
      {reply.can?.remove && (
        <IconButton
          name="delete-outline"
          size={20}
          color="muted"
          label={`Remove reply by ${reply.author.name}`}
          onPress={() => remove.run(reply)}
        />
      )}
    </View>
  );
}

function Discussion({ post, linkedId }: { post: Post; linkedId?: string }) {
  const now = useNow();
  const list = useRef<FlashListRef<PostReply>>(null);
  const replies = useReplies(post.id, linkedId);
  const oldestFirst = useMemo(() => [...replies.items].reverse(), [replies.items]);
  const [isLaidOut, setLaidOut] = useState(false);
  const linkedAt = oldestFirst.findIndex(({ id }) => id === linkedId);
  const hasScrolledTo = useRef<string>(undefined);
  useEffect(() => {
    if (!isLaidOut || linkedAt < 0 || hasScrolledTo.current === linkedId) return;
    hasScrolledTo.current = linkedId;
    void list.current?.scrollToIndex({ index: linkedAt, viewPosition: 0.5 });
  }, [isLaidOut, linkedAt, linkedId]);
  const [idsOnScreen, setIdsOnScreen] = useState<string[]>([]);
  useMarkSeen([post.id, ...idsOnScreen]);
  return (
    <>
      <ColumnBody>
        <FlashList
          ref={list}
          CellRendererComponent={ListCell}
          data={oldestFirst}
          keyExtractor={(reply) => reply.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: 16 }}
          renderItem={({ item }) => <ReplyRow reply={item} now={now} isLinked={item.id === linkedId} />}
          viewabilityConfig={ON_SCREEN}
          onViewableItemsChanged={({ viewableItems }) => setIdsOnScreen(viewableItems.map(({ key }) => key))}
          onLoad={() => setLaidOut(true)}
          ListHeaderComponent={
            <View className="px-4 gap-4 pb-2">
              <Card>
                <PostHeading post={post} now={now} onRemoved={() => showHub(post.hubId)} />
                <RichText selectable text={post.body} />
                {post.options && <Survey post={post} now={now} />}
              </Card>
              <SectionLabel>
                {post.replyCount > 0 ? countOf(post.replyCount, 'reply', 'replies') : 'Replies'}
              </SectionLabel>
              {replies.hasNextPage && (
                <Button
                  variant="secondary"
                  label="Show earlier replies"
                  loading={replies.isFetchingNextPage}
                  onPress={replies.fetchNextPage}
                />
              )}
            </View>
          }
          ListEmptyComponent={
            <View className="px-4">
              <Loaded query={replies}>
                {() => <Text tone="muted">No replies yet. Write the first one below.</Text>}
              </Loaded>
            </View>
          }
        />
      </ColumnBody>
      <ReplyComposer postId={post.id} onSent={() => setTimeout(() => list.current?.scrollToEnd())} />
    </>
  );
}

export function PostPage() {
  const { id: hubId, postId, replyId } = useLocalSearchParams<{ id: string; postId: string; replyId?: string }>();
  const hub = useHub(hubId).data;
  const query = usePost(postId);
  const hubLink = hub && (
    <Touchable onPress={() => showHub(hubId)} className="min-h-11 shrink flex-row items-center gap-3">
      <Avatar group of={hub} size={32} />
      <Text size="row" numberOfLines={1} className="shrink">
        {hub.name}
      </Text>
    </Touchable>
  );
  return (
    <Screen header={<PageHeader back={`/hubs/${hubId}`} leading={hubLink} />}>
      <Loaded query={query}>{(post) => <Discussion key={post.id} post={post} linkedId={replyId} />}</Loaded>
    </Screen>
  );
}
