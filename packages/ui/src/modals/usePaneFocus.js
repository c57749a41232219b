/** Phones have no focus order to keep. */
export function usePaneFocus() {}
