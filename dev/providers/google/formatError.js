/** Formats an `ApiError` as Google's APIs do. */
export function formatError({ status, code, message }) {
  const domain = code === 'rateLimitExceeded' ? 'usageLimits' : 'global';
  return { error: { code: status, message, errors: [{ domain, reason: code, message }] } };
}
