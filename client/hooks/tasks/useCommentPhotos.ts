import { MAX_ATTACHMENTS, type Attachment } from '@muster/contract';
import { useState } from 'react';
import { useHoldPhoto } from '@/hooks/files/useHoldPhoto';
import { releaseHeldFiles } from '@/services/files/heldFiles';
import { storedValue } from '@/services/storage/storedValue';
import { toast } from '@/services/toast';

/** The photos of a comment that is being written. They are kept with its draft. */
export function useCommentPhotos(taskId: string) {
  const stored = storedValue<Attachment[]>(`draft:task:${taskId}:photos`);
  const [photos, setPhotos] = useState(() => stored.read() ?? []);
  function store(next: Attachment[]) {
    if (next.length > 0) stored.write(next);
    else stored.remove();
    setPhotos(next);
  }
  return {
    photos,
    hasRoom: photos.length < MAX_ATTACHMENTS,
    add: useHoldPhoto((photo) => store([...(stored.read() ?? []), photo])),
    remove(photo: Attachment) {
      store(photos.filter((other) => other !== photo));
      releaseHeldFiles([photo.fileId]).catch(toast.problem);
    },
    clear: () => store([]),
  };
}
