import { createContext, useContext } from 'react';

export const AppLockContext = createContext(null);

/**
 * @returns {{isLocked: boolean, isEnabled: boolean, isSupported: boolean | undefined,
 *   lockApp: () => void, protectScreen: () => () => void, loadFlows: () => Promise<object>}}
 *   `isSupported` tells whether the device has a screen lock, once it has answered. The last two are
 *   for `useScreenProtection` and `useLockFlow`.
 */
export const useAppLock = () => useContext(AppLockContext);
