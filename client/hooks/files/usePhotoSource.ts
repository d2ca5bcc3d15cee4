import { thumbnailUrl, type Attachment } from '@muster/contract';
import { useQuery } from '@tanstack/react-query';
import { fileStore } from '@/services/files/fileStore';
import { isHeld } from '@/services/files/heldFiles';
import { imageSource } from '@/services/files/transfer';

/** Where an image component reads a photo from: this device while it is held, and otherwise the server. */
export function usePhotoSource(photo: Attachment, size: 'thumbnail' | 'full') {
  const { data: uri } = useQuery({
    queryKey: ['heldFile', photo.fileId],
    queryFn: async () => (await fileStore.uriOf(photo.fileId)) ?? null,
    enabled: isHeld(photo),
  });
  return isHeld(photo) ? uri : imageSource(size === 'full' ? photo.url : thumbnailUrl(photo));
}
