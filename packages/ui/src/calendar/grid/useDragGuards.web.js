import { useEffect, useEffectEvent } from 'react';

const BLOCKED_EVENT_TYPES = ['touchmove', 'contextmenu', 'click'];

/**
 * Keeps the browser from scrolling, opening its menu or clicking as a result of a drag.
 * @param {{current: HTMLElement | null}} elementRef
 * @param {{current: {hasStarted: boolean, isActive: boolean} | null}} dragRef The latest press.
 * @param {() => void} onEscape Called when Escape is pressed during a drag.
 */
export function useDragGuards(elementRef, dragRef, onEscape) {
  const handleEscape = useEffectEvent(onEscape);

  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, passive: false, signal: controller.signal };
    const blockEvent = (event) => {
      // A click from the keyboard or a screen reader has no click count.
      if (!dragRef.current?.hasStarted || (event.type === 'click' && event.detail === 0)) return;
      if (event.cancelable) event.preventDefault();
      event.stopPropagation();
    };
    const handleKeyUp = (event) => {
      if (event.key !== 'Escape' || !dragRef.current?.isActive) return;
      event.stopPropagation();
      handleEscape();
    };
    for (const type of BLOCKED_EVENT_TYPES) {
      elementRef.current.addEventListener(type, blockEvent, options);
    }
    window.addEventListener('keyup', handleKeyUp, options);
    return () => controller.abort();
  }, [elementRef, dragRef]);
}
