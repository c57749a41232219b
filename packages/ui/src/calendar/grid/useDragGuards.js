/** On phones, an active gesture already suspends scrolling and presses. */
export function useDragGuards() {}
