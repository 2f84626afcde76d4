import { hasNativeMap } from './LocationMap';

export const MAP_POINT_HINT = hasNativeMap
  ? 'Tap the map or drag the pin to your home. Co-hosts see it only after a reveal.'
  : 'Co-hosts see the pin only after a reveal.';
