import { tones, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Stack';

export const buildTileShape = (size) => ({ width: size, height: size, borderRadius: size * 0.28 });

/** An icon on a tinted rounded square. */
export function IconTile({ icon, tone = 'brand', size = 52 }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={[buildTileShape(size), { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.44)} color={foreground} />
    </Column>
  );
}
