import { useState } from 'react';
import { ActionMenu, Button, Icon, IconButton, ProgressBar, Text, View } from '@/components/ui';
import type { Uploads } from '@/hooks/files/useUploads';

/** Offers a photo or a file. With a `label` it is a full button, and otherwise a paper clip and a camera. */
export function AttachButton({ uploads, label, variant }: { uploads: Uploads; label?: string; variant?: 'link' }) {
  const [isChoosing, setChoosing] = useState(false);
  const choose = () => setChoosing(true);
  return (
    <>
      {label ? (
        <Button
          variant={variant ? 'ghost' : 'secondary'}
          icon="attach-file"
          label={label}
          onPress={choose}
          className={variant ? '-my-2 -ml-4 self-start' : 'self-start'}
        />
      ) : (
        <View className="flex-row">
          <IconButton name="attach-file" label="Attach" color="muted" onPress={choose} />
          <IconButton name="photo-camera" label="Take photo" color="muted" onPress={() => uploads.add('camera')} />
        </View>
      )}
      {isChoosing && (
        <ActionMenu
          title="Attach"
          onClose={() => setChoosing(false)}
          items={[
            !!label && { label: 'Take photo', icon: 'photo-camera', onPress: () => uploads.add('camera') },
            { label: 'Photo', icon: 'photo', onPress: () => uploads.add('photo') },
            { label: 'File', icon: 'insert-drive-file', onPress: () => uploads.add('file') },
          ]}
        />
      )}
    </>
  );
}

/** The files gathered so far, each with its progress and a way to take it off. */
export function UploadList({ uploads }: { uploads: Uploads }) {
  return uploads.items.map((upload) => (
    <View key={upload.key} className="flex-row items-center gap-2 pl-3">
      <Icon name="attach-file" size={18} />
      <View className="flex-1 gap-1">
        <Text size="detail" numberOfLines={1}>
          {upload.name}
        </Text>
        {!upload.attachment && <ProgressBar fraction={upload.progress} label={`Uploading ${upload.name}`} />}
      </View>
      <IconButton
        name="close"
        size={20}
        color="muted"
        label={`Remove ${upload.name}`}
        onPress={() => uploads.remove(upload)}
      />
    </View>
  ));
}
