import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { monogramColors } from '../../theme';
import { pickByHash } from '../../utils/pickByHash';
import { buildTileShape } from './IconTile';
import { Text } from './Text';

function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const initials = words.slice(0, 2).map((word) => [...word][0]);
  return initials.join('').toUpperCase();
}

/** A logo, over the initials of `name`, which show when there is no logo or it has not loaded. */
export function Avatar({ name, imageUrl, size = 52 }) {
  const backgroundColor = pickByHash(name, monogramColors);
  return (
    <View aria-hidden style={[styles.tile, buildTileShape(size), { backgroundColor }]}>
      <Text
        weight="extraBold"
        color="onPhoto"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {Boolean(imageUrl) && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
