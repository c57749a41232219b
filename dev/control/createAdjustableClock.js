import { openStateFile } from './openStateFile.js';

/**
 * Creates the clock of the functions and the billing stand-in. Its offset is in a file because
 * the emulator runs each function in a process of its own.
 * @param {string} stateDirectory
 * @returns {{now: () => number, getOffset: () => number, setOffset: (offsetMs: number) => void}}
 */
export function createAdjustableClock(stateDirectory) {
  const stateFile = openStateFile(stateDirectory, 'clock');
  const getOffset = () => stateFile.read().offsetMs ?? 0;
  return {
    now: () => Date.now() + getOffset(),
    getOffset,
    setOffset: (offsetMs) => stateFile.write({ offsetMs }),
  };
}
