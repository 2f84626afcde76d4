import { PhotoStorageService } from '../../src/photos/photo-storage.service';
import { testContext } from '../support/test-server';

export const getPhotoStorage = () => testContext.server.app.get(PhotoStorageService);

export const listStoredPhotoIds = () => getPhotoStorage().listPhotoIds();
