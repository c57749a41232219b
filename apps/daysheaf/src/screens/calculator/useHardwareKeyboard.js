/** React Native reports hardware keys only to a focused text field, so phones use the keypad. */
export function useHardwareKeyboard() {}
