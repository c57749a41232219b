/** @type {(url: unknown) => boolean} Whether a link in a message or note may be opened. */
export const isSafeUrl = (url) => /^(https?:\/\/|mailto:|tel:)\S/i.test(url);
