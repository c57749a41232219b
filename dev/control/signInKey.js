/** The sign-in key of the development functions. It protects nothing. */
export const DEVELOPMENT_SIGN_IN_KEY = 'development-sign-in-key-not-a-secret';
