import { useState } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme';
import { Badge } from './Badge';
import { Photo } from './Photo';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from './Touchable';

/** A property's photos. A tap opens them full screen. */
export function PhotoCarousel({ photos, isMemoryOnly }) {
  const styles = useStyles();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = Math.min(scrolledIndex, photos.length - 1);

  const renderPhoto = (photo, photoIndex) => (
    <Touchable
      label={`View photo ${photoIndex + 1}`}
      onPress={() => setIsViewerOpen(true)}
      style={styles.fill}
    >
      <Photo photo={photo} isFullSize isMemoryOnly={isMemoryOnly} style={styles.fill} />
    </Touchable>
  );

  return (
    <View style={styles.frame}>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setScrolledIndex}
        renderPhoto={renderPhoto}
        style={styles.fill}
      />
      {photos.length > 1 && (
        <View style={styles.counter}>
          <Badge label={`${index + 1} / ${photos.length}`} />
        </View>
      )}
      {isViewerOpen && (
        <PhotoViewer
          photos={photos}
          initialIndex={index}
          isMemoryOnly={isMemoryOnly}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ radius, spacing }) => ({
  frame: { aspectRatio: 16 / 10, borderRadius: radius.lg, overflow: 'hidden' },
  fill: { flex: 1 },
  counter: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
