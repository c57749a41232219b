import { ApiError } from '../ApiError.js';

export const getScopeUrl = (name) => `https://www.googleapis.com/auth/${name}`;

/** Creates middleware that needs the full `calendar` scope or one of `names`. */
export const requireScope =
  (...names) =>
  ({ scopes }, response, next) => {
    if (!['calendar', ...names].some((name) => scopes.includes(getScopeUrl(name)))) {
      throw new ApiError(403, 'insufficientPermissions', 'Insufficient Permission');
    }
    next();
  };
