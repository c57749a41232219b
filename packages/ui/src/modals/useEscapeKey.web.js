import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onEscape` when Escape is released while an element is displayed and no modal is open.
 * @param {{current: HTMLElement | null}} elementRef
 * @param {() => void} onEscape
 */
export function useEscapeKey(elementRef, onEscape) {
  const handleKeyUp = useEffectEvent((event) => {
    const isDisplayed = elementRef.current?.offsetParent;
    if (event.key !== 'Escape' || !isDisplayed || document.querySelector('[aria-modal]')) return;
    event.stopPropagation();
    onEscape();
  });

  useEffect(() => {
    // The capture phase runs before a modal closes itself on the same event.
    const listener = (event) => handleKeyUp(event);
    document.addEventListener('keyup', listener, true);
    return () => document.removeEventListener('keyup', listener, true);
  }, []);
}
