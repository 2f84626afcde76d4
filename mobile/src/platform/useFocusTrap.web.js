import { useEffect, useState } from 'react';

// Scrolling to an element of a sheet that is still sliding in would shift the whole app.
const moveFocus = (element) => element.focus({ preventScroll: true });

function wrapTabOrder(event) {
  if (event.key !== 'Tab') {
    return;
  }
  const container = event.currentTarget;
  const tabStops = [...container.querySelectorAll('*')].filter(
    (element) => element.tabIndex >= 0 && !element.disabled,
  );
  if (event.shiftKey) {
    tabStops.reverse();
  }
  if (event.target === container || event.target === tabStops.at(-1)) {
    event.preventDefault();
    tabStops[0].focus();
  }
}

/**
 * Returns a ref for a container that holds the keyboard focus while `isActive`. Afterwards, the
 * focus returns to the element that had it.
 */
export function useFocusTrap(isActive) {
  const [container, setContainer] = useState(null);

  useEffect(() => {
    const { activeElement } = document;
    return isActive ? () => moveFocus(activeElement) : undefined;
  }, [isActive]);

  useEffect(() => {
    if (!isActive || !container) {
      return undefined;
    }
    container.tabIndex = -1;
    container.style.outline = 'none';
    if (!container.contains(document.activeElement)) {
      moveFocus(container);
    }
    // Capturing, because a focused TextInput stops key events from bubbling.
    container.addEventListener('keydown', wrapTabOrder, { capture: true });
    return () => container.removeEventListener('keydown', wrapTabOrder, { capture: true });
  }, [container, isActive]);

  return setContainer;
}
