import { deletePropertyPhoto } from '../../api/properties';
import { saveQueuedFile } from '../../platform/uploadFiles';
import { updateCachedPhotos } from '../../services/propertyCache';
import { showErrorToast } from '../../services/toasts';
import { excludePhoto } from '../../utils/property/photoOrder';
import { useOnlineMutation } from '../useOnlineMutation';
import { useOutbox } from '../useOutbox';
import { useQueuedFileUris } from '../useQueuedFileUris';

/** Gives the queued ones among an OwnProperty's `photos` the URLs of their local files. */
export function useDisplayablePhotos(photos) {
  const queuedPhotos = photos.filter((photo) => photo.outboxItem);
  const uris = useQueuedFileUris(queuedPhotos.map((photo) => photo.outboxItem.variables.fileName));
  return photos.map((photo) => {
    const uri = uris[queuedPhotos.indexOf(photo)];
    return uri ? { ...photo, url: uri, thumbnailUrl: uri } : photo;
  });
}

/** Returns a function that queues selected photos, one item each, so a refusal loses no other. */
export function usePhotoUpload() {
  const outbox = useOutbox();

  return async function enqueuePhotos({ propertyId, title }, photos) {
    for (const { id: photoId, uri } of photos) {
      try {
        const fileName = await saveQueuedFile(uri);
        outbox.enqueue('addPropertyPhoto', { propertyId, title, photoId, fileName });
      } catch {
        showErrorToast({ reason: 'We couldn’t keep a photo. Free some space and add it again.' });
      }
    }
  };
}

/** The props of a PhotoGrid that edits the photos of an OwnProperty. */
export function usePropertyPhotos(property) {
  const outbox = useOutbox();
  const enqueuePhotos = usePhotoUpload();
  const target = { propertyId: property.id, title: property.title };
  const deletion = useOnlineMutation((photoId) => deletePropertyPhoto(property.id, photoId), {
    onSuccess: (result, photoId) =>
      updateCachedPhotos(property.id, (photos) => excludePhoto(photos, photoId)),
  });

  function removePhoto(photo) {
    // The upload may have finished while the confirmation was open.
    const outboxItem = outbox.items.find((item) => item.id === photo.outboxItem?.id);
    if (!outboxItem) {
      deletion.mutate(photo.id);
    } else if (outbox.isBeingSent(outboxItem.id)) {
      showErrorToast({ reason: 'This photo is uploading. Remove it once it has finished.' });
    } else {
      outbox.discard(outboxItem.id);
    }
  }

  return {
    photos: useDisplayablePhotos(property.photos),
    onAdd: (photos) => enqueuePhotos(target, photos),
    onReorder: (photos) =>
      outbox.enqueue('reorderPropertyPhotos', { ...target, photoIds: photos.map(({ id }) => id) }),
    onRemove: removePhoto,
  };
}
