import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Photo } from './Photo';
import { PhotoPager } from './PhotoPager';
import { Row } from './Stack';
import { Text } from './Text';
import { getToggledScale, ZoomableView } from './ZoomableView';

/** Full-screen photos, each with an optional `caption`. Render it only while it is open. */
export function PhotoViewer({ photos, initialIndex = 0, isMemoryOnly, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [scale, setScale] = useState(1);
  const isZoomed = scale > 1;

  function showPhoto(photoIndex) {
    setIndex(photoIndex);
    setScale(1);
  }

  const renderPhoto = (photo, photoIndex) => (
    <ZoomableView scale={photoIndex === index ? scale : 1} onScaleChange={setScale}>
      <Photo
        photo={photo}
        label={`Photo ${photoIndex + 1}`}
        isFullSize
        isMemoryOnly={isMemoryOnly}
        contentFit="contain"
        // A bitmap decoded at the size of the screen would blur when zoomed.
        allowDownscaling={false}
        style={styles.page}
      />
    </ZoomableView>
  );

  return (
    <Modal animationType="fade" statusBarTranslucent aria-label="Photos" onRequestClose={onClose}>
      {/* On Android, a Modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <StatusBar style="light" />
        <Row justify="space-between" style={styles.bar}>
          <IconButton icon="close" label="Close photos" color="onPhoto" onPress={onClose} />
          <IconButton
            icon={isZoomed ? 'contract' : 'expand'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            color="onPhoto"
            onPress={() => setScale(getToggledScale)}
          />
        </Row>
        <PhotoPager
          photos={photos}
          index={index}
          isSwipeEnabled={!isZoomed}
          onIndexChange={showPhoto}
          renderPhoto={renderPhoto}
          style={styles.page}
        />
        <Text color="onPhoto" align="center" style={styles.bar}>
          {photos[index]?.caption}
        </Text>
        <Row justify="space-between" style={styles.bar}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            color="onPhoto"
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <Text color="onPhoto" weight="bold">
            {index + 1} of {photos.length}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            color="onPhoto"
            isDisabled={index >= photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.photoBackground },
  bar: { padding: spacing.md },
}));
