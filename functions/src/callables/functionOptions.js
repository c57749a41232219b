/** Region of every function. */
export const REGION = 'us-central1';

/** Deployment options shared by every function. */
export const FUNCTION_OPTIONS = Object.freeze({ region: REGION, maxInstances: 10 });
