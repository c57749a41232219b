import { useIsWideLayout } from '@daysheaf/ui';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useOpenMessage } from './useOpenMessage.js';

// The list and the open message are sibling routes, which share no React context.
const listedMessagesByStackKey = new Map();

/** @type {(messages: object[]) => void} Tells the open message which ones are listed beside it. */
export function usePublishListedMessages(messages) {
  const navigation = useNavigation();
  useEffect(() => {
    const { key } = navigation.getState();
    listedMessagesByStackKey.set(key, messages);
    return () => listedMessagesByStackKey.delete(key);
  }, [navigation, messages]);
}

/**
 * @returns {(messages: object[], mode: 'close' | 'advance') => void} Closes the open message if it
 *   is one of `messages`. With `advance`, a wide window opens its neighbour in the list instead.
 */
export function useCloseChangedMessage() {
  const navigation = useNavigation();
  const openMessage = useOpenMessage();
  const isWide = useIsWideLayout();
  return useCallback(
    (messages, mode) => {
      const { key, routes } = navigation.getState();
      const { id, reference } = routes[1]?.params ?? {};
      const isOpen = (message) => message.reference === reference && message.accountId === id;
      if (!messages.some(isOpen)) return;

      const listedMessages = listedMessagesByStackKey.get(key) ?? [];
      const index = listedMessages.findIndex(isOpen);
      const neighbour = index >= 0 && (listedMessages[index + 1] ?? listedMessages[index - 1]);
      if (mode === 'advance' && isWide && messages.length === 1 && neighbour)
        openMessage(neighbour);
      else navigation.popToTop();
    },
    [navigation, openMessage, isWide],
  );
}
