import { useEffect } from 'react';
import { useAppLock } from '../context/AppLockContext.js';

/** While `isActive`, hides the app in the app switcher, whether or not the app lock is on. */
export function useScreenProtection(isActive) {
  const { protectScreen } = useAppLock();
  useEffect(() => (isActive ? protectScreen() : undefined), [isActive, protectScreen]);
}
