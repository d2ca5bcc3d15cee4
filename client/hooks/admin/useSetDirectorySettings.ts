import { directoryRoutes, type DirectorySettings } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';
import { toast } from '@/services/toast';

export const useSetDirectorySettings = () =>
  useAction(async (body: DirectorySettings) => {
    storeAnswer(directoryRoutes.settings, {}, await api(directoryRoutes.setSettings, { body }));
    toast.done('Saved');
  });
