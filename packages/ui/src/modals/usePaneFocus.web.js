import { useEffect, useState } from 'react';

/**
 * Moves the focus into a pane, which follows the whole list in the focus order, and returns it when
 * the pane closes.
 * @param {{current: HTMLElement | null}} paneRef
 * @param {boolean} isEnabled
 */
export function usePaneFocus(paneRef, isEnabled) {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    const pane = paneRef.current;
    if (!isEnabled || !pane) return undefined;
    if ([opener, document.body].includes(document.activeElement)) pane.focus();
    return () => {
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    };
  }, [paneRef, isEnabled, opener]);
}
