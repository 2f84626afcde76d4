import { useIsMutating, useMutation, useQueries } from '@tanstack/react-query';
import { getProfilePhoto } from '../../api/ownProfile';
import { queryKeys } from '../../constants/queryKeys';
import { saveQueuedFile } from '../../platform/uploadFiles';
import { buildPhotoQueryKey } from '../../services/outbox/operations/profileOperations';
import { selectPhotos } from '../../services/photoSelection';
import {
  MEMORY_ONLY,
  PHOTO_URL_REFETCH_INTERVAL_MS,
  queryClient,
} from '../../services/queryClient';
import { showErrorToast } from '../../services/toasts';
import { isProfileUploadItem } from '../../utils/profile/queuedProfile';
import { useOutbox, useOutboxItems } from '../useOutbox';
import { useQueuedFileUris } from '../useQueuedFileUris';

const PICKER_MUTATION_KEY = ['addProfilePhotos'];

function findSavedUrls(photoId) {
  const profile = queryClient.getQueryData(queryKeys.ownProfile);
  if (profile?.logoPhotoId === photoId) {
    return { url: profile.logoUrl, thumbnailUrl: profile.logoUrl };
  }
  const item = profile?.portfolio.find((candidate) => candidate.photoId === photoId);
  return item && { url: item.photoUrl, thumbnailUrl: item.thumbnailUrl };
}

/**
 * Returns a PhotoDto for each id, whose URLs are undefined until known. They come from the queued
 * file, the saved profile, or else the server. A photo that has not uploaded has `uploadItem`.
 */
export function useProfilePhotos(photoIds) {
  const uploadItems = useOutboxItems(
    (item) => isProfileUploadItem(item) && photoIds.includes(item.variables.photoId),
  );
  const queuedPhotoIds = uploadItems.map((item) => item.variables.photoId);
  const queuedUris = useQueuedFileUris(uploadItems.map((item) => item.variables.fileName));
  const queries = useQueries({
    queries: photoIds.map((photoId) => ({
      queryKey: buildPhotoQueryKey(photoId),
      queryFn: () => getProfilePhoto(photoId),
      enabled: !queuedPhotoIds.includes(photoId) && !findSavedUrls(photoId),
      staleTime: PHOTO_URL_REFETCH_INTERVAL_MS,
      refetchInterval: PHOTO_URL_REFETCH_INTERVAL_MS,
      ...MEMORY_ONLY,
    })),
  });

  return photoIds.map((id, index) => {
    const queueIndex = queuedPhotoIds.indexOf(id);
    if (queueIndex === -1) {
      return { ...(findSavedUrls(id) ?? queries[index].data), id };
    }
    const uri = queuedUris[queueIndex];
    return { id, url: uri, thumbnailUrl: uri, uploadItem: uploadItems[queueIndex] };
  });
}

export const useProfilePhoto = (photoId) => useProfilePhotos(photoId ? [photoId] : [])[0];

/** `addPhotos(maxCount)` queues the upload of each chosen photo and passes their ids to `onAdd`. */
export function useProfilePhotoPicker(stepId, onAdd) {
  const outbox = useOutbox();

  async function queuePhotos(maxCount) {
    const photos = await selectPhotos(maxCount);
    const fileNames = await Promise.all(photos.map((photo) => saveQueuedFile(photo.uri)));
    photos.forEach(({ id }, index) =>
      outbox.enqueue('uploadProfilePhoto', { stepId, photoId: id, fileName: fileNames[index] }),
    );
    if (photos.length > 0) {
      onAdd(photos.map((photo) => photo.id));
    }
  }

  const { mutate, isPending } = useMutation({
    mutationKey: PICKER_MUTATION_KEY,
    mutationFn: queuePhotos,
    onError: showErrorToast,
  });
  return { addPhotos: mutate, isAdding: isPending };
}

export const useIsAddingProfilePhotos = () =>
  useIsMutating({ mutationKey: PICKER_MUTATION_KEY }) > 0;
