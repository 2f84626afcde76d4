import { StyleSheet, View } from 'react-native';
import { useDisplayablePhotos } from '../../hooks/property/usePropertyPhotos';
import { scenePalettes } from '../../theme';
import { pickByHash } from '../../utils/pickByHash';
import { LakeScene } from '../illustrations/LakeScene';
import { Photo } from '../ui';

/** The first photo, or an illustration for a property without any. */
export function PropertyCover({ property }) {
  const [coverPhoto] = useDisplayablePhotos(property.photos.slice(0, 1));
  return (
    <View style={styles.frame}>
      {coverPhoto ? (
        <Photo photo={coverPhoto} isFullSize style={StyleSheet.absoluteFill} />
      ) : (
        <LakeScene palette={pickByHash(property.id, Object.keys(scenePalettes))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 2, overflow: 'hidden' } });
