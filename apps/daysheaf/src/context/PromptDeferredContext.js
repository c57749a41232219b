import { createContext } from 'react';

/** While its value is true, the lock does not open the system prompt, which covers every view. */
export const PromptDeferredContext = createContext(false);
