import { thumbnailUrl, type Attachment } from '@muster/contract';
import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { Modal, type DimensionValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, ProgressBar, StoredImage, Text, Touchable, View } from '@/components/ui';
import { useHeldFileUri } from '@/hooks/files/useHeldFileUri';
import { isHeld, useUploadProgress } from '@/services/files/heldFiles';
import { openAttachment } from '@/services/files/transfer';
import { toast } from '@/services/toast';

function HeldImage({ fileId, ...image }: ImageProps & { fileId: string }) {
  return <Image source={useHeldFileUri(fileId)} recyclingKey={fileId} cachePolicy="memory" {...image} />;
}

/** From this device while the photo is held here, and otherwise from the server. */
function Picture({ photo, url, ...image }: ImageProps & { photo: Attachment; url: string }) {
  return isHeld(photo) ? <HeldImage fileId={photo.fileId} {...image} /> : <StoredImage url={url} {...image} />;
}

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
          {!isHeld(photo) && (
            <IconButton
              name="download"
              label="Save"
              color="white"
              onPress={() => openAttachment(photo).catch(toast.problem)}
            />
          )}
        </View>
        <Picture
          photo={photo}
          url={photo.url}
          contentFit="contain"
          accessibilityLabel={photo.name}
          style={{ flex: 1 }}
        />
      </View>
    </Modal>
  );
}

function UploadState({ photo }: { photo: Attachment }) {
  const progress = useUploadProgress((all) => all[photo.fileId]);
  return (
    <View className="absolute inset-x-0 bottom-0 min-h-6 justify-center bg-field px-2">
      {progress === undefined ? (
        <Text size="label" tone="muted" numberOfLines={1}>
          Not sent yet
        </Text>
      ) : (
        <ProgressBar fraction={progress} label={`Uploading ${photo.name}`} />
      )}
    </View>
  );
}

interface Props {
  photo: Attachment;
  width: DimensionValue;
  height: number;
  onRemove?(): void;
}

/** A thumbnail that opens the whole photo. One that is still on this device shows how far its upload is. */
export function Photo({ photo, width, height, onRemove }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="max-w-full overflow-hidden rounded-xl bg-field" style={{ width }}>
      <Touchable aria-label={`View ${photo.name}`} onPress={() => setOpen(true)}>
        <View className="absolute inset-0 items-center justify-center">
          <Icon name="image" />
        </View>
        <Picture photo={photo} url={thumbnailUrl(photo)} accessibilityLabel="" style={{ width: '100%', height }} />
      </Touchable>
      {isHeld(photo) && <UploadState photo={photo} />}
      {onRemove && (
        <Touchable
          aria-label={`Remove ${photo.name}`}
          onPress={onRemove}
          className="absolute right-0 top-0 h-11 w-11 items-end p-1"
        >
          <View className="rounded-full bg-black/60 p-1">
            <Icon name="close" size={16} color="white" />
          </View>
        </Touchable>
      )}
      {isOpen && <PhotoViewer photo={photo} onClose={() => setOpen(false)} />}
    </View>
  );
}
