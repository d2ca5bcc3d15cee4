import { Image } from 'expo-image';
import { useState } from 'react';
import { useConnection } from '@/stores/connection';
import type { StoredImageProps } from './StoredImage';

/** The files-only cookie goes with the request. */
export function StoredImage({ url, ...image }: StoredImageProps) {
  const isOnline = useConnection(({ state }) => state === 'online');
  const [hasFailed, setFailed] = useState(false);
  // A browser never asks again by itself, so a picture that failed is mounted anew when the connection changes.
  return (
    <Image
      key={String(hasFailed && isOnline)}
      onError={() => setFailed(true)}
      source={{ uri: url }}
      recyclingKey={url}
      {...image}
    />
  );
}
