import { memo, useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Like `memo`, but a new `onPress` does not render `Control` again. A press calls the latest one.
 * @param {Function} Control
 * @returns {Function}
 */
export function memoizeControl(Control) {
  const MemoizedControl = memo(Control);
  return function ControlWithLatestHandler({ onPress, ...props }) {
    const handlerRef = useRef(onPress);
    useLayoutEffect(() => {
      handlerRef.current = onPress;
    });
    const handlePress = useCallback(() => handlerRef.current(), []);
    return <MemoizedControl {...props} onPress={handlePress} />;
  };
}
