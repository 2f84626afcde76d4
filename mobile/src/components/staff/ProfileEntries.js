import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../theme';
import { Column, Photo, PhotoViewer, Row, Text, Touchable } from '../ui';

function Thumbnail({ photo, caption }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable label={`View photo: ${caption}`} onPress={() => setIsViewerOpen(true)}>
        <Photo photo={photo} isMemoryOnly style={styles.thumbnail} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photos={[{ ...photo, caption }]}
          isMemoryOnly
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

/** @param {{ entries: import('../../generated/api-types').ProfileEntryDto[] }} props */
export function ProfileEntries({ entries }) {
  return (
    <Column gap="sm">
      {entries.map(({ text, photo }, index) => (
        <Row key={index}>
          {photo && <Thumbnail photo={photo} caption={text ?? 'Logo'} />}
          {Boolean(text) && <Text>{text}</Text>}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radius.sm },
});
