// The user dismissed the sheet, or an earlier one is still open.
const OPENED_ERROR_NAMES = ['AbortError', 'InvalidStateError'];

/** @returns {import('./createTextSharing.js').TextSharing} An adapter for the Web Share API. */
export function createTextSharing() {
  return {
    async shareText(content) {
      if (!navigator.share) return false;
      return navigator.share(content).then(
        () => true,
        ({ name }) => OPENED_ERROR_NAMES.includes(name),
      );
    },
  };
}
