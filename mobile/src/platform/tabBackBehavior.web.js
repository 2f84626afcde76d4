// Each visited tab has a URL, so the browser's back button must retrace all of them.
export const TAB_BACK_BEHAVIOR = 'fullHistory';
