import { randomUUID } from 'node:crypto';

/**
 * Takes a user's address away. The Admin SDK cannot clear it, so it becomes an undeliverable one.
 * @param {import('firebase-admin/auth').Auth} auth
 * @param {string} uid
 */
export const removeAddress = (auth, uid) =>
  auth.updateUser(uid, { email: `${randomUUID()}@unverified.invalid`, emailVerified: false });

/**
 * Finds the user who owns an address, after the caller has proved that they receive its mail.
 * @param {import('firebase-admin/auth').Auth} auth
 * @param {string} email
 * @returns {Promise<import('firebase-admin/auth').UserRecord | null>} If null, `email` is free.
 */
export async function claimAddress(auth, email) {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user?.emailVerified) return user;
  // Anyone can put an unverified address on their own account. Signing the address's owner in to
  // that account would share the owner's data with them, so the account loses the address instead.
  if (user) await removeAddress(auth, user.uid);
  return null;
}

/**
 * Returns the user who owns an address, after the caller has proved that they receive its mail.
 * @param {import('firebase-admin/auth').Auth} auth
 * @param {string} email
 * @returns {Promise<import('firebase-admin/auth').UserRecord>}
 */
export async function getOrCreateUser(auth, email) {
  return (await claimAddress(auth, email)) ?? auth.createUser({ email, emailVerified: true });
}
