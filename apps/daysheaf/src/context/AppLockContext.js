import { createContext, useContext } from 'react';

export const AppLockContext = createContext(null);

/**
 * @returns {{isSupported: boolean | undefined, isEnabled: boolean, lockApp: () => void}}
 *   `isSupported` is undefined until the device has answered.
 */
export const useAppLock = () => useContext(AppLockContext);
