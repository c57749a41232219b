import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** @returns {number} The height of the home bar, or 0 while the keyboard covers it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isKeyboardOpen ? 0 : bottom;
}
