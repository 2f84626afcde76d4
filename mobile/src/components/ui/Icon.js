import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme';

/** A decorative Ionicon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
