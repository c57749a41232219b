import { useState } from 'react';

/**
 * Measures a view. A hidden tab reports no width, so the last size is kept for its return.
 * @returns {[{width: number, height: number} | null, Function]} The size and the `onLayout` prop.
 */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) setSize(layout);
  };
  return [size, handleLayout];
}
