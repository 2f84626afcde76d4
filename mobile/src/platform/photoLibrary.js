import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.75;

export async function requestPhotoPermission() {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  return granted;
}

/** Returns the chosen assets; none when the user cancels. */
export async function pickPhotoAssets(maxCount) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return assets ?? [];
}

/** Returns the URI of a smaller JPEG copy. The server cannot decode HEIC. */
export async function compressPhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return result.uri;
}
