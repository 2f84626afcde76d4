import { useState } from 'react';
import { View } from 'react-native';
import { requestConfirmation } from '../../stores/dialogStore';
import { defineStyles } from '../../theme';
import { movePhotoToIndex } from '../../utils/property/photoOrder';
import { PhotoViewer } from '../ui';
import { PhotoTile } from './PhotoTile';

/** Editable photos: the cover at full width, then the others in two columns. */
export function PhotoGrid({ photos, onReorder, onRemove }) {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState(null);

  async function confirmRemoval(photo) {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this photo?',
      message: 'It leaves this property. The original in your photo library isn’t touched.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      onRemove(photo);
    }
  }

  function listActions(photo, index) {
    const buildMove = (label, icon, targetIndex) => ({
      label,
      icon,
      onPress: () => onReorder(movePhotoToIndex(photos, photo, targetIndex)),
    });
    return [
      index > 0 && buildMove('Make cover photo', 'star-outline', 0),
      index > 0 && buildMove('Move earlier', 'arrow-up', index - 1),
      index < photos.length - 1 && buildMove('Move later', 'arrow-down', index + 1),
      {
        label: 'Remove photo',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmRemoval(photo),
      },
    ];
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.cell, index === 0 && styles.coverCell]}>
          <PhotoTile
            photo={photo}
            index={index}
            actions={listActions(photo, index)}
            onPress={() => setViewedIndex(index)}
          />
        </View>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  coverCell: { width: '100%' },
}));
