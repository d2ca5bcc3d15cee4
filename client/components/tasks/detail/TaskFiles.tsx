import { taskRoutes, type Attachment, type Task } from '@muster/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AttachButton, UploadList } from '@/components/files/AttachButton';
import { AttachmentList } from '@/components/files/AttachmentList';
import { Button, IconButton, Notice, SectionLabel, View } from '@/components/ui';
import { useUploads, type Upload } from '@/hooks/files/useUploads';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { api, messageOf } from '@/services/api';
import { storeTask } from '@/services/tasks/taskCache';
import { askToConfirm } from '@/stores/prompts';

export function TaskFiles({ task }: { task: Task }) {
  const me = useMe();
  const uploads = useUploads();
  const {
    mutate: attach,
    status,
    error,
    variables,
  } = useMutation({
    async mutationFn(upload: Upload) {
      storeTask(
        await api(taskRoutes.attach, { params: { id: task.id }, body: { fileIds: [upload.attachment!.fileId] } }),
      );
      uploads.remove(upload);
    },
  });
  const detach = useAction(async ({ fileId, name }: Attachment) => {
    const question = { title: `Remove ${name}?`, message: 'It is deleted for everyone.', action: 'Remove' };
    if (await askToConfirm({ ...question, destructive: true }))
      storeTask(await api(taskRoutes.detach, { params: { id: task.id, fileId } }));
  });
  const uploaded = uploads.items.find((upload) => upload.attachment);
  const isUntried = uploaded && uploaded !== variables && status !== 'pending';
  useEffect(() => void (isUntried && attach(uploaded)), [isUntried, uploaded, attach]);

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
      {error && uploaded && (
        <>
          <Notice text={messageOf(error)} />
          <Button variant="secondary" label="Retry" className="self-start" onPress={() => attach(uploaded)} />
        </>
      )}
      {task.can.attach && <AttachButton uploads={uploads} label="Attach a file" />}
    </View>
  );
}
