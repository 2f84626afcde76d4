import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Photo } from './Photo';
import { PhotoPager } from './PhotoPager';
import { Row } from './Stack';
import { Text } from './Text';

/** Full-screen photos, each with an optional `caption`. Render it only while it is open. */
export function PhotoViewer({ photos, initialIndex = 0, isMemoryOnly, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);

  const renderPhoto = (photo, photoIndex) => (
    <Photo
      photo={photo}
      label={`Photo ${photoIndex + 1}`}
      isFullSize
      isMemoryOnly={isMemoryOnly}
      contentFit="contain"
      style={styles.page}
    />
  );

  return (
    <Modal animationType="fade" statusBarTranslucent aria-label="Photos" onRequestClose={onClose}>
      <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.bar}>
          <IconButton icon="close" label="Close photos" color="onPhoto" onPress={onClose} />
        </Row>
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={setIndex}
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
            onPress={() => setIndex(index - 1)}
          />
          <Text color="onPhoto" weight="bold">
            {index + 1} of {photos.length}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            color="onPhoto"
            isDisabled={index >= photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      </View>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.photoBackground },
  bar: { padding: spacing.md },
}));
