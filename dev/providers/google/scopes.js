import { ApiError } from '../ApiError.js';

export const getScopeUrl = (name) => `https://www.googleapis.com/auth/${name}`;

export const INSUFFICIENT_PERMISSIONS = [403, 'insufficientPermissions', 'Insufficient Permission'];

/** Creates middleware that needs the full `calendar` scope or one of `names`. */
export const requireScope =
  (...names) =>
  ({ scopes }, response, next) => {
    if (!['calendar', ...names].some((name) => scopes.includes(getScopeUrl(name)))) {
      throw new ApiError(...INSUFFICIENT_PERMISSIONS);
    }
    next();
  };
