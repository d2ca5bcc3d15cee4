import { isShowableImage, type Attachment } from '@muster/contract';
import { Icon, Text, Touchable, View } from '@/components/ui';
import { openAttachment } from '@/services/files/transfer';
import { toast } from '@/services/toast';
import { formatSize } from '@/utils/text';
import { Photo } from './Photo';

const save = (attachment: Attachment) => openAttachment(attachment).catch(toast.problem);

/** Photos as thumbnails that open a viewer, and other files as cards. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  if (attachments.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      {attachments.map((file) =>
        isShowableImage(file.mime) ? (
          <Photo key={file.fileId} photo={file} width={220} height={160} />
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
    </View>
  );
}
