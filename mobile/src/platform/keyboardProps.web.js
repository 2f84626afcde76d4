const SPACE_KEY_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

// react-native-web presses only a button on Space.
function pressOnSpaceKey(event) {
  if (event.key === ' ' && SPACE_KEY_ROLES.includes(event.currentTarget.getAttribute('role'))) {
    event.preventDefault();
    if (!event.repeat) {
      event.currentTarget.click();
    }
  }
}

export const PRESSABLE_KEY_PROPS = { onKeyDown: pressOnSpaceKey };

// A keyboard can scroll content that has no controls only if the scroll view takes the focus.
export const SCROLL_VIEW_KEY_PROPS = { tabIndex: 0 };
