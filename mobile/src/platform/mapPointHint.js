export const MAP_POINT_HINT =
  'Tap the map or drag the pin to your home. Co-hosts see it only after a reveal.';
