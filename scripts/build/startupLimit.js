/** The limit on the gzipped JavaScript that a browser requests before Today is usable. */
export const MAX_STARTUP_SCRIPT_KB = 650;
