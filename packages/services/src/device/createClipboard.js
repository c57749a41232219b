import { setStringAsync } from 'expo-clipboard';

/** @returns {{copyText: (text: string) => Promise<boolean>}} `copyText` tells whether it succeeded. */
export function createClipboard() {
  return { copyText: (text) => setStringAsync(text) };
}
