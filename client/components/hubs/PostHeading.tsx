import type { Post } from '@muster/contract';
import { useState } from 'react';
import { ActionMenu, Avatar, Icon, IconButton, Text, View } from '@/components/ui';
import { useRemovePost } from '@/hooks/hubs/useRemovePost';
import { useTogglePin } from '@/hooks/hubs/useTogglePin';
import { joinDetails } from '@/utils/text';
import { Byline } from '@/components/directory/Byline';
import { POST_TYPE_LABELS } from './wording';

/** Who posted and when, with the menu for pinning and removing. */
export function PostHeading({ post, now, onRemoved }: { post: Post; now: number; onRemoved?(): void }) {
  const [isMenuOpen, setMenuOpen] = useState(false);
  const pin = useTogglePin(post);
  const remove = useRemovePost(onRemoved);
  return (
    <View className="flex-row items-center gap-3">
      <Avatar of={post.author} size={40} />
      <View className="flex-1">
        <Byline of={post} now={now} />
        <View className="flex-row items-center gap-1">
          {post.pinned && <Icon name="push-pin" size={14} color="link" />}
          <Text size="detail" tone={post.pinned ? 'link' : 'muted'}>
            {joinDetails(post.pinned && 'Pinned', POST_TYPE_LABELS[post.type])}
          </Text>
        </View>
      </View>
      {post.can.remove && (
        <View className="-my-1 -mr-2">
          <IconButton name="more-horiz" label="Post actions" color="muted" onPress={() => setMenuOpen(true)} />
        </View>
      )}
      {isMenuOpen && (
        <ActionMenu
          title="Post actions"
          onClose={() => setMenuOpen(false)}
          items={[
            post.can.pin && { label: post.pinned ? 'Unpin' : 'Pin to the top', icon: 'push-pin', onPress: pin.run },
            { label: 'Remove post', icon: 'delete-outline', destructive: true, onPress: () => remove.run(post) },
          ]}
        />
      )}
    </View>
  );
}
