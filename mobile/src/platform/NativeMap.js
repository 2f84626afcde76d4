import { View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { LocationPrecision } from '../generated/api-enums';
import { defineStyles, useTheme } from '../theme';

const AREA_BY_PRECISION = {
  point: { spanDegrees: 0.05 },
  [LocationPrecision.TOWN]: { spanDegrees: 0.12, radiusMeters: 3_500 },
  [LocationPrecision.COUNTY]: { spanDegrees: 0.6, radiusMeters: 20_000 },
};
const CIRCLE_FILL_ALPHA = '33';

/**
 * Shows a marker for `precision="point"`, and a circle around a town or county centre otherwise.
 * With `onPointChange`, the user moves the marker by dragging it or tapping the map.
 *
 * @param {{ lat: number, lng: number, county: string, precision: 'point'|'town'|'county',
 *   label: string, onPointChange?: (point: { lat: number, lng: number }) => void }} props
 */
export function NativeMap({ lat, lng, precision, label, onPointChange }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { spanDegrees, radiusMeters } = AREA_BY_PRECISION[precision];
  const center = { latitude: lat, longitude: lng };
  const isEditable = Boolean(onPointChange);
  const movePoint = ({ nativeEvent: { coordinate } }) =>
    onPointChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <View style={[styles.frame, !isEditable && styles.static]} aria-label={label}>
      <MapView
        style={styles.map}
        initialRegion={{ ...center, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees }}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onPress={movePoint}
      >
        {radiusMeters ? (
          <Circle
            center={center}
            radius={radiusMeters}
            strokeColor={colors.brand}
            fillColor={colors.brand + CIRCLE_FILL_ALPHA}
          />
        ) : (
          <Marker
            coordinate={center}
            pinColor={colors.brand}
            draggable={isEditable}
            onDragEnd={movePoint}
          />
        )}
      </MapView>
    </View>
  );
}

const useStyles = defineStyles(({ radius }) => ({
  frame: { height: 200, borderRadius: radius.lg, overflow: 'hidden' },
  static: { pointerEvents: 'none' },
  map: { flex: 1 },
}));
