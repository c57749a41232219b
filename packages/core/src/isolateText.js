const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * Prepares a user's text for use inside an English phrase, whose word order right-to-left characters
 * would otherwise change. The leading mark keeps the phrase left to right if `text` starts it.
 * @param {string} text
 * @returns {string} `text` itself if it has no such character, else a bidirectional isolate.
 */
export const isolateText = (text) =>
  RIGHT_TO_LEFT_PATTERN.test(text) ? `\u200e\u2068${text}\u2069` : text;
