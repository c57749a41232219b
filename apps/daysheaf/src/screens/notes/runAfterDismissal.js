import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 350;

/**
 * Wraps a choice of a sheet, since iOS cannot present another modal while it dismisses the sheet.
 * @param {() => void} action
 * @returns {() => void}
 */
export const runAfterDismissal = (action) => () =>
  Platform.OS === 'ios' ? setTimeout(action, IOS_DISMISSAL_MS) : action();
