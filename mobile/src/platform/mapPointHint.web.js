export const MAP_POINT_HINT =
  'You can move the pin in the Pinekey app. Co-hosts see it only after a reveal.';
