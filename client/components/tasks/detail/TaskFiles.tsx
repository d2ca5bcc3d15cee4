import type { Task } from '@muster/contract';
import { AttachButton, UploadList } from '@/components/files/AttachButton';
import { AttachmentList } from '@/components/files/AttachmentList';
import { Button, IconButton, Notice, SectionLabel, View } from '@/components/ui';
import { useAttachFiles } from '@/hooks/tasks/useAttachFiles';
import { useDetachFile } from '@/hooks/tasks/useDetachFile';
import { useMe } from '@/hooks/useMe';
import { messageOf } from '@/services/api';

export function TaskFiles({ task }: { task: Task }) {
  const me = useMe();
  const { uploads, error, retry } = useAttachFiles(task);
  const detach = useDetachFile(task);
  const mayRemove = (file: Task['attachments'][number]) => task.can.edit || file.addedBy === me.id;
  if (task.attachments.length === 0 && !task.can.attach) return null;
  return (
    <View className="gap-2">
      {task.attachments.length > 0 && <SectionLabel>Files</SectionLabel>}
      <View className="flex-row flex-wrap items-start gap-2 web:empty:hidden">
        {task.attachments.map((file) => (
          <View key={file.fileId} className="max-w-full flex-row items-center">
            <View className="shrink">
              <AttachmentList attachments={[file]} />
            </View>
            {mayRemove(file) && (
              <IconButton
                name="delete-outline"
                size={20}
                color="muted"
                label={`Remove ${file.name}`}
                onPress={() => detach.run(file)}
              />
            )}
          </View>
        ))}
      </View>
      <UploadList uploads={uploads} />
      {error && (
        <>
          <Notice text={messageOf(error)} />
          <Button variant="secondary" label="Retry" className="self-start" onPress={retry} />
        </>
      )}
      {task.can.attach && <AttachButton uploads={uploads} label="Attach a file" variant="link" />}
    </View>
  );
}
