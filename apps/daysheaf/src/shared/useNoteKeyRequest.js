import { useLockFlow } from './useLockFlow.js';

/**
 * `requestNoteKey` asks every time: by the system prompt if the device holds the key, and otherwise,
 * or after its failure, by the passcode. Without `keyId` it gives the key for locking, and sets one
 * up if there is none. Null means cancelled, or a failure that the user has been shown.
 * @returns {{
 *   requestNoteKey: (request: {keyId?: string, promptMessage: string}) =>
 *     Promise<{id: string, secret: Uint8Array} | null>,
 *   keyDialog: import('react').ReactNode,
 * }} Render `keyDialog` inside the open modal, since iOS shows no second one beside it.
 */
export function useNoteKeyRequest() {
  const { runFlow, stepView } = useLockFlow();
  return { requestNoteKey: (request) => runFlow('requestNoteKey', request), keyDialog: stepView };
}
