// Arguments of `ApiError`.
export const ACCESS_DENIED = [
  403,
  'ErrorAccessDenied',
  'Access is denied. Check credentials and try again.',
];
export const NOT_FOUND = [
  404,
  'ErrorItemNotFound',
  'The specified object was not found in the store.',
];
export const THROTTLED = [
  429,
  'ApplicationThrottled',
  'Too many requests.',
  { 'Retry-After': '1' },
];
