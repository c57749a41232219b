const OTHER_DEVICES_TEXT = 'Your other devices will ask you to sign in again.';

export const METHOD_NAMES = { apple: 'Apple', google: 'Google', email: 'Email' };

/** The state of a `SignInMethod`, as the description of its row. */
export function describeMethod({ id, isLinked, address, isRelay }) {
  if (!isLinked) return 'Not linked';
  if (!isRelay) return address ?? 'Linked';
  return id === 'email'
    ? `${address}, a hidden address from Apple. Change it to your usual one.`
    : 'Linked, with your address hidden';
}

/** What linking another address does, given the e-mail method. */
export function describeAddressChange({ isLinked, address }) {
  const effect = isLinked ? ` After that, ${address} no longer signs in to this account.` : '';
  return `We’ll send a code to check that the address is yours.${effect} ${OTHER_DEVICES_TEXT}`;
}

/** What unlinking `method` does, given all `methods` of the account. */
export function describeUnlinking({ id, address }, methods) {
  if (id === 'email') {
    return `Your data stays. A code sent to ${address} will then start a new, empty account. ${OTHER_DEVICES_TEXT}`;
  }
  // Firebase links a provider to the account that has the same verified address.
  const isAccountAddress =
    address && address === methods.find((other) => other.id === 'email').address;
  const effect = isAccountAddress
    ? 'can link it again, because it has this account’s email address'
    : 'will then start a new, empty account';
  return `Your data stays. Signing in with ${METHOD_NAMES[id]} ${effect}.`;
}
