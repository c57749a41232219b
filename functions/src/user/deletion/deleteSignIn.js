import { getAddressId } from '../../auth/signInHashes.js';
import { SERVER_COLLECTIONS } from '../../database/references.js';
import { deleteQueryResults } from './userDocuments.js';

const { providerResults, signInCodes, signInLimits } = SERVER_COLLECTIONS;

/**
 * Deletes the sign-in state of a user's address and provider ids, and then the Auth user, which is
 * the only source of those.
 * @param {import('../../createFunctions.js').Dependencies} dependencies
 * @param {string} uid
 */
export async function deleteSignIn({ auth, firestore, getSignInKey }, uid) {
  const [user] = (await auth.getUsers([{ uid }])).users;
  if (!user) return;
  // With an unverified address, a deletion would reset the limits of someone else's codes.
  if (user.email && user.emailVerified) {
    const addressId = getAddressId(getSignInKey(), user.email);
    await firestore.collection(signInCodes).doc(addressId).delete();
    await firestore.collection(signInLimits).doc(addressId).delete();
  }
  for (const { uid: subject } of user.providerData) {
    await deleteQueryResults(
      firestore.collection(providerResults).where('payload.subject', '==', subject),
    );
  }
  await auth.deleteUser(uid);
}
