import { taskRoutes, type Task } from '@muster/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUploads, type Upload } from '@/hooks/files/useUploads';
import { api } from '@/services/api';
import { storeTask } from '@/services/tasks/taskCache';

/** Attaches each file to the task as soon as it has been uploaded. */
export function useAttachFiles({ id }: Task) {
  const uploads = useUploads(`task:${id}:files`);
  const { mutate, isPending, error, variables } = useMutation({
    async mutationFn(upload: Upload) {
      storeTask(await api(taskRoutes.attach, { params: { id }, body: { fileIds: [upload.attachment!.fileId] } }));
      uploads.remove(upload);
    },
  });
  const uploaded = uploads.items.find((upload) => upload.attachment);
  const isUntried = uploaded && uploaded !== variables && !isPending;
  useEffect(() => void (isUntried && mutate(uploaded)), [isUntried, uploaded, mutate]);
  return { uploads, error: uploaded && error, retry: () => uploaded && mutate(uploaded) };
}
