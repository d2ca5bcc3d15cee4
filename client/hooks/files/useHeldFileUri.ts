import { useQuery } from '@tanstack/react-query';
import { fileStore } from '@/services/files/fileStore';

/** Where on this device a file that has not been sent yet lies. */
export const useHeldFileUri = (fileId: string) =>
  useQuery({ queryKey: ['heldFile', fileId], queryFn: async () => (await fileStore.uriOf(fileId)) ?? null }).data;
