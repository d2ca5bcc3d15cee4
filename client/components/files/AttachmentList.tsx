import { isShowableImage, type Attachment } from '@muster/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Text, Touchable, View } from '@/components/ui';
import { imageSource, openAttachment } from '@/services/files/transfer';
import { toast } from '@/services/toast';
import { formatSize } from '@/utils/text';

const save = (attachment: Attachment) => openAttachment(attachment).catch(toast.problem);

function PhotoViewer({ photo, onClose }: { photo: Attachment; onClose(): void }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal aria-label={photo.name} onRequestClose={onClose}>
      <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center gap-2 p-2">
          <IconButton name="close" label="Close" color="white" onPress={onClose} />
          <Text tone="white" numberOfLines={1} className="flex-1">
            {photo.name}
          </Text>
          <IconButton name="download" label="Save" color="white" onPress={() => save(photo)} />
        </View>
        <Image
          source={imageSource(photo.url)}
          cachePolicy="memory"
          contentFit="contain"
          accessibilityLabel={photo.name}
          style={{ flex: 1 }}
        />
      </View>
    </Modal>
  );
}

/** Photos as thumbnails that open a viewer, and other files as cards. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  const [viewed, setViewed] = useState<Attachment>();
  if (attachments.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      {attachments.map((file) =>
        isShowableImage(file.mime) ? (
          <Touchable
            key={file.fileId}
            aria-label={`View ${file.name}`}
            onPress={() => setViewed(file)}
            className="overflow-hidden rounded-xl bg-card"
          >
            <Image
              source={imageSource(file.url)}
              recyclingKey={file.fileId}
              cachePolicy="memory"
              accessibilityLabel=""
              style={{ width: 220, height: 160 }}
            />
          </Touchable>
        ) : (
          <Touchable
            key={file.fileId}
            aria-label={`Download ${file.name}`}
            onPress={() => save(file)}
            className="w-72 max-w-full flex-row items-center gap-3 rounded-xl bg-card p-3"
          >
            <Icon name="insert-drive-file" size={28} color="link" />
            <View className="flex-1">
              <Text weight="medium" numberOfLines={1}>
                {file.name}
              </Text>
              <Text size="detail" tone="muted">
                {formatSize(file.size)}
              </Text>
            </View>
            <Icon name="download" size={20} />
          </Touchable>
        ),
      )}
      {viewed && <PhotoViewer photo={viewed} onClose={() => setViewed(undefined)} />}
    </View>
  );
}
