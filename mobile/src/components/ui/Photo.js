import { Image } from 'expo-image';
import { useTheme } from '../../theme';

/**
 * Draws a PhotoDto. A signed URL changes with every response, so the cache key is the photo's id.
 * `isMemoryOnly` keeps a revealed photo or a certificate off the device's storage.
 */
export function Photo({ photo, label = '', isFullSize, isMemoryOnly, style, ...imageProps }) {
  const { colors } = useTheme();
  const source = isFullSize
    ? { uri: photo.url, cacheKey: `${photo.id}:full` }
    : { uri: photo.thumbnailUrl, cacheKey: `${photo.id}:thumbnail` };
  return (
    <Image
      source={source}
      recyclingKey={photo.id}
      accessibilityLabel={label}
      cachePolicy={isMemoryOnly ? 'none' : 'memory-disk'}
      style={[{ backgroundColor: colors.surfaceSunken }, style]}
      {...imageProps}
    />
  );
}
