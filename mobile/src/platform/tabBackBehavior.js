export const TAB_BACK_BEHAVIOR = 'firstRoute';
