export const PRESSABLE_KEY_PROPS = {};
export const SCROLL_VIEW_KEY_PROPS = {};
