import { directoryRoutes, fileRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storePerson } from '@/services/directory/live';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { type PickedFile } from '@/services/files/pick';
import { uploadTo } from '@/services/files/upload';

/** Sets a person's photo, or removes it when no file is given. */
export const useSetPhoto = (id: string) =>
  useAction(async (file: PickedFile | undefined) => {
    const fileId = file ? (await uploadTo(fileRoutes.upload, {}, file)).fileId : null;
    storePerson(await api(directoryRoutes.setPhoto, { params: { id }, body: { fileId } }));
    refetchPeople();
  });
