import { useEffectEvent, useLayoutEffect } from 'react';

/**
 * Calls `onEscape` when Escape is released while an element is displayed and no modal covers it.
 * @param {{current: HTMLElement | null}} elementRef
 * @param {() => void} onEscape
 */
export function useEscapeKey(elementRef, onEscape) {
  const handleKeyUp = useEffectEvent((event) => {
    const element = elementRef.current;
    if (event.key !== 'Escape' || !element?.offsetParent) return;
    const topmostModal = [...document.querySelectorAll('[aria-modal]')].at(-1);
    if (topmostModal && !topmostModal.contains(element)) return;
    // Closing this layer would make the next listener's element the topmost one.
    event.stopImmediatePropagation();
    onEscape();
  });

  // A passive effect runs after the first paint and misses the key presses before it. The capture
  // phase precedes the listener of react-native-web's Modal, which is added by such an effect.
  useLayoutEffect(() => {
    const listener = (event) => handleKeyUp(event);
    document.addEventListener('keyup', listener, true);
    return () => document.removeEventListener('keyup', listener, true);
  }, []);
}
