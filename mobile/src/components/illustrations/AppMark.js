import Svg, { Path, Rect } from 'react-native-svg';
import { markColors } from '../../theme';

/** A pine tree whose trunk is a key. */
export function AppMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={markColors.tile} />
      <Path d="M46 58h8v12h9v6h-9v4h9v6H46z" fill={markColors.key} />
      <Path
        d="M50 13l13 18h-6l12 15h-7l13 16H25l13-16h-7l12-15h-6zM50 39.5a6 6 0 1 0 0 12a6 6 0 0 0 0-12z"
        fill={markColors.tree}
        fillRule="evenodd"
      />
    </Svg>
  );
}
