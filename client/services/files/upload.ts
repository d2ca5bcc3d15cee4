import { FILE_TOO_LARGE, MAX_FILE_BYTES, type Route, type RouteInput } from '@muster/contract';
import { api, ApiError } from '@/services/api';
import type { PickedFile } from './pick';
import { asFormPart } from './transfer';

interface UploadOptions {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export async function uploadTo<R extends Route>(
  route: R,
  input: RouteInput<R>,
  file: PickedFile,
  { onProgress, signal }: UploadOptions = {},
) {
  if ((file.size ?? 0) > MAX_FILE_BYTES) throw new ApiError({ code: 'tooLarge', message: FILE_TOO_LARGE });
  const data = new FormData();
  // React Native percent-encodes the name in a file's own part.
  data.append('name', file.name);
  data.append('file', await asFormPart(file), file.name);
  return api(route, input, {
    data,
    signal,
    timeout: 0,
    headers: { 'content-type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
