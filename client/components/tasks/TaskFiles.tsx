import { taskRoutes, type Task } from '@muster/contract';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AttachButton, UploadList } from '@/components/files/AttachButton';
import { AttachmentList } from '@/components/files/AttachmentList';
import { ActionMenu, Button, Notice, SectionLabel } from '@/components/ui';
import { useMutation } from '@tanstack/react-query';
import { useUploads, type Upload } from '@/hooks/files/useUploads';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { api, messageOf } from '@/services/api';
import { storeTask } from '@/services/tasks/taskCache';

export function TaskFiles({ task }: { task: Task }) {
  const me = useMe();
  const uploads = useUploads();
  const [isRemoving, setRemoving] = useState(false);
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
  const detach = useAction(async (fileId: string) =>
    storeTask(await api(taskRoutes.detach, { params: { id: task.id, fileId } })),
  );
  const uploaded = uploads.items.find((upload) => upload.attachment);
  const isUntried = uploaded && uploaded !== variables && status !== 'pending';
  useEffect(() => void (isUntried && attach(uploaded)), [isUntried, uploaded, attach]);

  const removable = task.attachments.filter(({ addedBy }) => task.can.edit || addedBy === me.id);
  if (task.attachments.length === 0 && !task.can.attach) return null;
  return (
    <View className="gap-2">
      {task.attachments.length > 0 && <SectionLabel>Files</SectionLabel>}
      <AttachmentList attachments={task.attachments} />
      <UploadList uploads={uploads} />
      {error && uploaded && (
        <>
          <Notice text={messageOf(error)} />
          <Button kind="secondary" label="Retry" className="self-start" onPress={() => attach(uploaded)} />
        </>
      )}
      <View className="flex-row flex-wrap gap-2">
        {task.can.attach && <AttachButton uploads={uploads} label="Attach a file" />}
        {removable.length > 0 && <Button kind="plain" label="Remove a file" onPress={() => setRemoving(true)} />}
      </View>
      {isRemoving && (
        <ActionMenu
          title="Remove a file for good"
          onClose={() => setRemoving(false)}
          items={removable.map(({ fileId, name }, at) => ({
            label: `${at + 1}. ${name}`,
            icon: 'delete-outline',
            destructive: true,
            onPress: () => detach.run(fileId),
          }))}
        />
      )}
    </View>
  );
}
