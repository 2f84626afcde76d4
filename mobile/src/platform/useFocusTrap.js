/** Only a browser has a tab order to confine, so this returns no ref. */
export const useFocusTrap = () => undefined;
