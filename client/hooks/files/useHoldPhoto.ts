import type { Attachment } from '@muster/contract';
import { holdFile } from '@/services/files/heldFiles';
import { PICKERS } from '@/services/files/pick';
import { toast } from '@/services/toast';

/** Takes or picks a photo and keeps it on the device, so that it can be sent later. */
export const useHoldPhoto = (onHeld: (photo: Attachment) => void) => async (source: 'camera' | 'photo') => {
  try {
    const file = await PICKERS[source]();
    if (file) onHeld(await holdFile(file));
  } catch (error) {
    toast.problem(error);
  }
};
