export const SCREEN_PROPS = { title: 'New pitch', isModal: true };
