export const PRESSABLE_KEY_PROPS = {};
