import { Image, type ImageProps } from 'expo-image';
import { useStoredImage } from '@/hooks/useStoredImage';

export type StoredImageProps = Omit<ImageProps, 'source'> & { url: string };

/** A picture that the server shows only to people who are signed in. Once seen, it also shows offline. */
export function StoredImage({ url, ...image }: StoredImageProps) {
  const { source, attempt, onError } = useStoredImage(url);
  return (
    <Image key={attempt} source={source} recyclingKey={url} cachePolicy="memory-disk" onError={onError} {...image} />
  );
}
