import { memo } from 'react';
import { useLatestHandler } from './useLatestHandler.js';

/**
 * Like `memo`, but a new `onPress` does not render `Control` again. A press calls the latest one.
 * @param {Function} Control
 * @returns {Function}
 */
export function memoizeControl(Control) {
  const MemoizedControl = memo(Control);
  return function ControlWithLatestHandler({ onPress, ...props }) {
    const handlePress = useLatestHandler(() => onPress());
    return <MemoizedControl {...props} onPress={handlePress} />;
  };
}
