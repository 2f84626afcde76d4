import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { compressPhoto, pickPhotoAssets, requestPhotoPermission } from '../platform/photoLibrary';
import { deletePickedFile } from '../platform/uploadFiles';
import { requestConfirmation } from '../stores/dialogStore';
import { formatCount } from '../utils/formatText';
import { showErrorToast } from './toasts';

async function offerSettings() {
  const shouldOpenSettings = await requestConfirmation({
    title: 'Allow access to your photos',
    message: 'Turn on photo access for Pinekey in Settings. You can carry on without photos, too.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (shouldOpenSettings) {
    await Linking.openSettings();
  }
}

async function compressAssets(assets) {
  const photos = [];
  // One at a time, because each decoded photo takes tens of megabytes.
  for (const asset of assets) {
    try {
      photos.push({ id: randomUUID(), uri: await compressPhoto(asset) });
    } catch {
      showErrorToast({ reason: `We couldn’t read ${asset.fileName ?? 'one file'} as a photo.` });
    }
  }
  return photos;
}

/**
 * Lets the user choose up to `maxCount` photos, and returns them compressed, as `{ id, uri }`.
 * Pass `uri` to saveQueuedFile before queueing its upload.
 */
export async function selectPhotos(maxCount) {
  if (!(await requestPhotoPermission())) {
    await offerSettings();
    return [];
  }
  const assets = await pickPhotoAssets(maxCount).catch(() => {
    showErrorToast({ reason: 'We couldn’t open that selection. Choose photos only.' });
    return [];
  });
  if (assets.length > maxCount) {
    showErrorToast({ reason: `There was room for ${formatCount(maxCount, 'more photo')} only.` });
  }
  const photos = await compressAssets(assets.slice(0, maxCount));
  assets.forEach((asset) => deletePickedFile(asset.uri));
  return photos;
}
