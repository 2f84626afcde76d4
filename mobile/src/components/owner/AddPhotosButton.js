import { useState } from 'react';
import { ReorderPropertyPhotosLimits } from '../../generated/api-limits';
import { selectPhotos } from '../../services/photoSelection';
import { Button } from '../ui';

export const MAX_PHOTO_COUNT = ReorderPropertyPhotosLimits.photoIds.maxItems;

export function AddPhotosButton({ photoCount, onAdd, variant }) {
  const [isSelecting, setIsSelecting] = useState(false);
  const isFull = photoCount >= MAX_PHOTO_COUNT;

  async function addPhotos() {
    setIsSelecting(true);
    try {
      await onAdd(await selectPhotos(MAX_PHOTO_COUNT - photoCount));
    } finally {
      setIsSelecting(false);
    }
  }

  return (
    <Button
      label={isFull ? `${MAX_PHOTO_COUNT} photos is the limit` : 'Add photos'}
      icon="images-outline"
      variant={variant}
      isDisabled={isFull}
      isLoading={isSelecting}
      onPress={addPhotos}
    />
  );
}
