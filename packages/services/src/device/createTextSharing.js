import { Share } from 'react-native';

/**
 * @typedef {object} TextSharing
 * @property {(content: {title: string, text: string}) => Promise<boolean>} shareText Opens the
 *   platform's share sheet. It resolves to false if none opened; a dismissed one counts as opened.
 */

/** @returns {TextSharing} */
export function createTextSharing() {
  return {
    shareText: ({ title, text }) =>
      Share.share({ title, message: text }, { subject: title }).then(
        () => true,
        () => false,
      ),
  };
}
