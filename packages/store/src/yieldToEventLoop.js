/** @type {() => Promise<void>} Resolves in a later task, so that input is handled meanwhile. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));
