/** Phones have no Escape key; the navigator handles the Android back button. */
export function useEscapeKey() {}
