import { getNumberSymbols, normaliseCharacters } from '@daysheaf/core/numbers';
import { useFormatter } from '@daysheaf/ui';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useIsScreenVisible } from '../../shared/useIsScreenVisible.js';

const KEY_ALIASES = {
  ',': '.',
  '٫': '.',
  x: '*',
  X: '*',
  '×': '*',
  '÷': '/',
  ':': '/',
  Enter: '=',
  Backspace: 'backspace',
  Escape: 'clear',
  Delete: 'clear',
  Clear: 'clear',
  F9: 'sign',
};
const REPEATABLE_KEY_PATTERN = /^(\d|backspace)$/;

const isForOtherElement = ({ target }) =>
  Boolean(document.querySelector('[aria-modal]') ?? target.closest?.('input, textarea'));

function getCalculatorKey(event, locale) {
  const isShortcut = (event.ctrlKey || event.metaKey) && !event.getModifierState('AltGraph');
  if (isShortcut) {
    const isCopy = event.key === 'c' && !event.altKey && document.getSelection().isCollapsed;
    return isCopy ? 'copy' : null;
  }
  // A numpad's decimal key sends "." or "," by keyboard layout, whatever the locale.
  const isGroupingMark = event.key === getNumberSymbols(locale).group;
  if (isGroupingMark && event.code !== 'NumpadDecimal') return ',';
  const key = KEY_ALIASES[event.key] ?? normaliseCharacters(event.key ?? '', locale);
  return event.key in KEY_ALIASES || /^[\d.+\-*/()%=]$/.test(key) ? key : null;
}

/**
 * Sends typed keys and pasted text to the calculator while its screen is visible and no dialog is
 * open, and moves the focus to the display. Enter is Equals, unless it activates a control that was
 * focused with the keyboard.
 * @param {{displayRef: {current: HTMLElement}, isPaused: boolean, onKey: (key: string) => void,
 *   onPaste: (text: string) => void}} options
 */
export function useHardwareKeyboard({ displayRef, isPaused, onKey, onPaste }) {
  const locale = useFormatter();
  const isActive = useIsScreenVisible() && !isPaused;

  const takeEvent = useEffectEvent((event) => {
    event.preventDefault();
    event.stopPropagation();
    displayRef.current.focus({ preventScroll: true });
  });

  const handleKeyDown = useEffectEvent((event, isControlFocused) => {
    const key = getCalculatorKey(event, locale);
    if (!key || isForOtherElement(event) || (event.key === 'Enter' && isControlFocused)) return;
    takeEvent(event);
    if (!event.repeat || REPEATABLE_KEY_PATTERN.test(key)) onKey(key);
  });

  const handlePaste = useEffectEvent((event) => {
    if (isForOtherElement(event)) return;
    takeEvent(event);
    onPaste(event.clipboardData.getData('text/plain'));
  });

  useLayoutEffect(() => {
    if (!isActive) return undefined;
    // Any key press makes the focused element match `:focus-visible`, so it is read at focus time.
    const getKeyboardTarget = (element) =>
      element !== displayRef.current && element?.matches(':focus-visible') ? element : null;
    let keyboardTarget = getKeyboardTarget(document.activeElement);
    const listeners = Object.entries({
      focusin: ({ target }) => {
        keyboardTarget = getKeyboardTarget(target);
      },
      pointerdown: () => {
        keyboardTarget = null;
      },
      keydown: (event) => handleKeyDown(event, event.target === keyboardTarget),
      paste: (event) => handlePaste(event),
    });
    listeners.forEach(([type, listener]) => document.addEventListener(type, listener, true));
    return () =>
      listeners.forEach(([type, listener]) => document.removeEventListener(type, listener, true));
  }, [isActive, displayRef]);
}
