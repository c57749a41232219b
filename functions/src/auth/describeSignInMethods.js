const APPLE_RELAY_PATTERN = /@(?:privaterelay\.appleid\.com|private\.icloud\.com)$/;

/**
 * @typedef {object} SignInMethod
 * @property {'apple' | 'google' | 'email'} id
 * @property {boolean} isLinked
 * @property {string | null} address
 * @property {boolean} isRelay Whether `address` is one of Apple's Hide My Email addresses.
 * @property {boolean} canUnlink Whether the user could still sign in without it.
 */

/**
 * A relay address forwards mail only while Apple allows it, so it cannot be the last method.
 * @param {SignInMethod} method
 * @returns {boolean}
 */
export const isDependable = ({ id, isLinked, isRelay }) => isLinked && !(id === 'email' && isRelay);

/**
 * Lists the ways into an account. A code signs in to the account whose own address is verified, so
 * an account created with Apple or Google starts with the e-mail method.
 * @param {{email?: string, emailVerified: boolean,
 *   providerData: {providerId: string, email?: string}[]}} user
 * @returns {SignInMethod[]}
 */
export function describeSignInMethods({ email, emailVerified, providerData }) {
  const findProvider = (id) => providerData.find(({ providerId }) => providerId === `${id}.com`);
  const identities = {
    apple: findProvider('apple'),
    google: findProvider('google'),
    email: email && emailVerified ? { email } : undefined,
  };
  const methods = Object.entries(identities).map(([id, identity]) => ({
    id,
    isLinked: Boolean(identity),
    address: identity?.email ?? null,
    isRelay: APPLE_RELAY_PATTERN.test(identity?.email),
  }));
  const dependableMethods = methods.filter(isDependable);
  return methods.map((method) => ({
    ...method,
    canUnlink: method.isLinked && dependableMethods.some(({ id }) => id !== method.id),
  }));
}
