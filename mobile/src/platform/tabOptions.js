export const TAB_BACK_BEHAVIOR = 'firstRoute';
export const INACTIVE_TAB_STYLE = null;
