import { randomUUID } from 'node:crypto';

async function findUser(auth, email) {
  const { users } = await auth.getUsers([{ email }]);
  return users[0];
}

/**
 * Returns the user who owns an address, after the caller has proved that they receive its mail.
 * @param {import('firebase-admin/auth').Auth} auth
 * @param {string} email
 * @returns {Promise<import('firebase-admin/auth').UserRecord>}
 */
export async function getOrCreateUser(auth, email) {
  const user = await findUser(auth, email);
  if (user?.emailVerified) return user;
  // Anyone can put an unverified address on their own account. Signing the address's owner in to
  // that account would share the owner's data with them, so the account loses the address instead.
  if (user) await auth.updateUser(user.uid, { email: `${randomUUID()}@unverified.invalid` });
  return auth.createUser({ email, emailVerified: true });
}
