// Each visited tab has a URL, so the browser's back button must retrace all of them.
export const TAB_BACK_BEHAVIOR = 'fullHistory';

// React Navigation only covers an inactive tab, which leaves its controls in the focus order.
export const INACTIVE_TAB_STYLE = { visibility: 'hidden' };
