/** Region of every function. */
export const REGION = 'us-central1';

/** Deployment options shared by every function. */
export const FUNCTION_OPTIONS = Object.freeze({ region: REGION, maxInstances: 10 });

/**
 * Returns one function's deployment options.
 * @param {{secrets: Record<string, object>}} dependencies
 * @param {{secretNames?: string[], options?: object}} definition
 * @returns {object}
 */
export function getFunctionOptions({ secrets }, { secretNames = [], options }) {
  return {
    ...FUNCTION_OPTIONS,
    ...options,
    secrets: secretNames.flatMap((name) => secrets[name] ?? []),
  };
}
