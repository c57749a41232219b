import { getHeadPath } from '@daysheaf/core';
import { onAuthStateChanged } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';

/**
 * Listens to a user's sync head whenever that user has the session.
 * @param {import('./initializeFirebase.js').Firebase} firebase
 * @param {object} options
 * @param {string} options.uid
 * @param {(head: import('./createRecordBackend.js').Head) => void} options.onHead
 * @param {(error: Error) => void} options.onError The listener has ended. A lost connection is
 *   no error: the SDK reconnects.
 * @returns {() => void} Stops listening.
 */
export function listenToHead({ auth, realtimeFirestore }, { uid, onHead, onError }) {
  let stopSnapshots;
  const stopAuthListener = onAuthStateChanged(auth, (user) => {
    stopSnapshots?.();
    stopSnapshots = undefined;
    if (user?.uid !== uid) return;
    stopSnapshots = onSnapshot(
      doc(realtimeFirestore, getHeadPath(uid)),
      (snapshot) => snapshot.exists() && onHead(snapshot.data()),
      onError,
    );
  });
  return () => {
    stopAuthListener();
    stopSnapshots?.();
  };
}
