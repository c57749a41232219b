import { AppState } from 'react-native';

/**
 * @typedef {object} AppLifecycle
 * @property {(onChange: (state: 'active' | 'background') => void) => () => void} subscribe
 *   Reports each move to the foreground or background. On the web this is the tab's visibility.
 */

/**
 * Creates the adapter for `AppState`.
 * @returns {AppLifecycle}
 */
export function createAppLifecycle() {
  return {
    subscribe(onChange) {
      let lastState = AppState.currentState === 'background' ? 'background' : 'active';
      // iOS passes through `inactive` for a system prompt, which is no move to the background.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === lastState || (state !== 'active' && state !== 'background')) return;
        lastState = state;
        onChange(state);
      });
      return () => subscription.remove();
    },
  };
}
