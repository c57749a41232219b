/**
 * Tells whether a purchase or a grant gives access at `nowMs`.
 * @param {{status: string, expiresAt: number}} term
 * @param {number} nowMs
 * @returns {boolean}
 */
export function isTermCurrent({ status, expiresAt }, nowMs) {
  return status !== 'expired' && nowMs < expiresAt;
}

/**
 * Derives the entitlement's fields from a purchase and an operator's grant: a current one is
 * preferred to an expired one, and then the one that ends later.
 * @param {{purchase?: object, grant?: object}} subscription
 * @param {number} nowMs
 * @returns {{plan: string, status: string, expiresAt: number, isGranted: boolean} | null} Null if
 *   there is neither.
 */
export function resolveEntitlement({ purchase, grant }, nowMs) {
  const terms = [purchase, grant].filter(Boolean).sort((a, b) => b.expiresAt - a.expiresAt);
  if (terms.length === 0) return null;
  const currentTerm = terms.find((term) => isTermCurrent(term, nowMs));
  const term = currentTerm ?? terms[0];
  return {
    plan: term.plan,
    status: currentTerm?.status ?? 'expired',
    expiresAt: term.expiresAt,
    // A purchase past its `expiresAt` may have renewed, so only the store's status ends it.
    isGranted: term === grant && (!purchase || purchase.status === 'expired'),
  };
}
