/** A refusal that a stand-in sends in the error format of its service. */
export class ApiError extends Error {
  constructor(status, code, message, headers) {
    super(message);
    Object.assign(this, { status, code, headers });
  }
}

/**
 * Creates an Express error handler for `ApiError` and for the errors of Express's body parsers.
 * @param {(error: ApiError) => object | string} formatError Returns the body: JSON or HTML.
 */
export const createErrorHandler = (formatError) => (error, request, response, next) => {
  if (!error.status) return next(error);
  response
    .status(error.status)
    .set(error.headers ?? {})
    .send(formatError(error));
};

/** Throws an `ApiError` with status 400 unless `isValid`. */
export function assertRequest(isValid, code, message) {
  if (!isValid) throw new ApiError(400, code, message);
}
