import Svg, { Circle, Polygon, Text } from 'react-native-svg';
import { fonts, useTheme } from '../../theme';
import { COUNTIES } from '../../utils/region/regionData';

const BOUNDS = { west: -76.08, east: -74.64, south: 40.7, north: 42.04 };
// A degree of longitude is this much shorter than a degree of latitude in the Poconos.
const LONGITUDE_SCALE = 0.75;

/** The four counties, with `county` highlighted and an optional `point` of `{ lat, lng }`. */
export function RegionOutline({ height, county, point, hasLabels }) {
  const { colors } = useTheme();
  const scale = height / (BOUNDS.north - BOUNDS.south);
  const projectX = (lng) => (lng - BOUNDS.west) * scale * LONGITUDE_SCALE;
  const projectY = (lat) => (BOUNDS.north - lat) * scale;

  return (
    <Svg width={projectX(BOUNDS.east)} height={height} aria-hidden>
      {COUNTIES.map(({ name, outline }) => (
        <Polygon
          key={name}
          points={outline.map(([lng, lat]) => `${projectX(lng)},${projectY(lat)}`).join(' ')}
          fill={name === county ? colors.brand : colors.border}
          stroke={colors.surface}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
      {hasLabels &&
        COUNTIES.map(({ name, lat, lng }) => (
          <Text
            key={name}
            x={projectX(lng)}
            y={projectY(lat) + 4}
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={10}
            fill={name === county ? colors.onBrand : colors.textSubtle}
          >
            {name}
          </Text>
        ))}
      {point && (
        <Circle
          cx={projectX(point.lng)}
          cy={projectY(point.lat)}
          r={5}
          fill={colors.star}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
}
