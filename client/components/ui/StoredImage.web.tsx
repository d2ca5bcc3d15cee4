import { Image } from 'expo-image';
import type { StoredImageProps } from './StoredImage';

/** The files-only cookie goes with the request. */
export function StoredImage({ url, ...image }: StoredImageProps) {
  return <Image source={{ uri: url }} recyclingKey={url} {...image} />;
}
