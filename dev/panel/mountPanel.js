/** A phone shows no panel: the one in a browser sets the states for every device. */
export function mountPanel() {}
