import type { Feature } from '../platform/feature';
import { storageSettings } from '../providers/storage';
import { discardUnclaimed, removeFiles } from './files';
import { personalData } from './personalData';
import { routes } from './routes';

export { claimPhotos, unpublishPhotos } from './claims';
export { readPublicPhoto } from './files';
export { photosOf, publicPhotosOf } from './paths';

export const media: Feature = {
  settings: [storageSettings],
  routes,
  jobs: [removeFiles],
  sweeps: [discardUnclaimed],
  personalData,
};
