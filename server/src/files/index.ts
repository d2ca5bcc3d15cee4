import type { Feature } from '../platform';
import { sweepJob } from './jobs';
import { routes } from './routes';

export { attachFiles, copyFiles, detachFiles, storeUpload } from './actions';
export { storeSquarePhoto } from './photos';
export { attachmentsOf, fileUrl } from './queries';

export const files: Feature = { routes, jobs: [sweepJob] };
