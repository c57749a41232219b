import { getStringAsync, setStringAsync } from 'expo-clipboard';

/**
 * @returns {{copyText: (text: string) => Promise<boolean>, readText: () => Promise<string>}}
 *   `copyText` tells whether it succeeded. If the user refuses `readText`, it rejects in a browser
 *   and resolves to an empty text on iOS.
 */
export function createClipboard() {
  return { copyText: (text) => setStringAsync(text), readText: () => getStringAsync() };
}
