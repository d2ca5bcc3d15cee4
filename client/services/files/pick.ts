import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { ApiError } from '@/services/api';
import { duringSystemScreen } from '@/services/systemScreen';
import { withCameraRecovery } from './interruptedCamera';

const MAX_PHOTO_EDGE = 2048;
const MAY_BE_TRANSPARENT = ['image/png', 'image/webp', 'image/gif'];

export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  /** Unknown for a photo that has just been compressed. */
  size?: number;
}

/** Resolves to nothing if the person cancels. */
export async function pickDocument(): Promise<PickedFile | undefined> {
  const asset = (await duringSystemScreen(() => getDocumentAsync({ base64: false }))).assets?.[0];
  return (
    asset && { uri: asset.uri, name: asset.name, mime: asset.mimeType || 'application/octet-stream', size: asset.size }
  );
}

export async function pickPhoto(maxEdge = MAX_PHOTO_EDGE): Promise<PickedFile | undefined> {
  const asset = (await duringSystemScreen(() => launchImageLibraryAsync({ mediaTypes: 'images' }))).assets?.[0];
  return asset && compressPhoto(asset, maxEdge);
}

/** A browser without a camera of its own offers a file instead. */
async function takePhoto(): Promise<PickedFile | undefined> {
  if (!(await duringSystemScreen(() => requestCameraPermissionsAsync())).granted)
    throw new ApiError({
      code: 'forbidden',
      message: 'Muster may not use the camera. Allow it in this device’s settings.',
    });
  const launch = () => launchCameraAsync({ mediaTypes: 'images', cameraType: CameraType.back });
  const asset = (await withCameraRecovery(() => duringSystemScreen(launch))).assets?.[0];
  return asset && compressPhoto(asset, MAX_PHOTO_EDGE);
}

export const PICKERS = { camera: takePhoto, photo: () => pickPhoto(), file: pickDocument };
export type FileSource = keyof typeof PICKERS;

/** The photo is scaled down and saved anew, which also drops its location. */
async function compressPhoto(asset: ImagePickerAsset, maxEdge: number): Promise<PickedFile> {
  const scale = Math.min(1, maxEdge / Math.max(asset.width, asset.height));
  const size = { width: Math.round(asset.width * scale), height: Math.round(asset.height * scale) };
  // JPEG turns transparency black. A browser can put white behind the picture; a phone cannot, so it keeps a PNG.
  const staysPng = Platform.OS !== 'web' && MAY_BE_TRANSPARENT.includes(asset.mimeType ?? '');
  const [format, extension] = staysPng ? [SaveFormat.PNG, 'png'] : [SaveFormat.JPEG, 'jpg'];
  try {
    const image = ImageManipulator.manipulate(asset.uri);
    if (scale < 1) image.resize(size);
    if (Platform.OS === 'web') image.extent({ ...size, backgroundColor: 'white' });
    const { uri } = await (await image.renderAsync()).saveAsync({ format, compress: 0.8 });
    return { uri, name: `${(asset.fileName ?? 'Photo').replace(/\.\w+$/, '')}.${extension}`, mime: `image/${format}` };
  } catch {
    throw new ApiError({
      code: 'invalid',
      message: 'This picture cannot be read. Save it as a JPEG or PNG and try again.',
    });
  }
}
