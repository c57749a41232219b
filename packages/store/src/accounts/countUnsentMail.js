import { parseCachedValue } from '../calendar/provider/eventCache.js';
import { MAIL_DRAFT_PREFIX } from '../persistence/storageFormat.js';
import { getAccountStorage } from '../runtime.js';

/**
 * Counts the drafts and the Outbox's messages on the device, without loading mail's code.
 * @returns {Function} A thunk that resolves to the count.
 */
export function countUnsentMail() {
  return async (dispatch, getState, { runtime }) => {
    const { scope } = getAccountStorage(runtime);
    const values = await scope.getMany(await scope.getKeys(MAIL_DRAFT_PREFIX));
    return values.map(parseCachedValue).filter((draft) => draft && !draft.expiresAt).length;
  };
}
