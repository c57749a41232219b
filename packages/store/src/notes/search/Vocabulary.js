const RECENT_MATCH_COUNT = 8;

// Engines keep a substring as a view of its source, which would outlive the source's removal.
const copyString = (text) => [...text].join('');

/**
 * The distinct tokens of many texts, each kept only while a text has it. A query word has no
 * whitespace, so it occurs in a text exactly if it occurs in one of the text's tokens.
 */
export class Vocabulary {
  #idsByToken = new Map();
  #tokens = [];
  #textCounts = [];
  // These find a text's repeated tokens, for which a `Set` is much slower.
  #lastTextNumbers = [];
  #textNumber = 0;
  #freeIds = [];
  /** `{word, flags}` of the latest searches, newest first. `flags` has a 1 for each matching id. */
  #recentMatches = [];

  /**
   * @param {string[]} tokens Of one text, with any repetitions.
   * @returns {Uint32Array} Their distinct ids.
   */
  addText(tokens) {
    const idsByToken = this.#idsByToken;
    const textCounts = this.#textCounts;
    const lastTextNumbers = this.#lastTextNumbers;
    const textNumber = (this.#textNumber += 1);
    const ids = [];
    for (const token of tokens) {
      const id = idsByToken.get(token) ?? this.#addToken(token);
      if (lastTextNumbers[id] === textNumber) continue;
      lastTextNumbers[id] = textNumber;
      textCounts[id] += 1;
      ids.push(id);
    }
    return new Uint32Array(ids);
  }

  /** @param {Uint32Array} ids A result of `addText`. */
  removeText(ids) {
    for (const id of ids) {
      this.#textCounts[id] -= 1;
      if (this.#textCounts[id] > 0) continue;
      this.#idsByToken.delete(this.#tokens[id]);
      this.#tokens[id] = '';
      this.#freeIds.push(id);
      // A recent word can be a part of the removed text.
      this.#recentMatches.length = 0;
    }
  }

  /**
   * @param {string} word
   * @returns {(ids: Uint32Array) => boolean} Whether a text contains `word`. It is valid until the
   *   next `addText`.
   */
  createMatcher(word) {
    // Only a token with "inv" can have "invoice", so a growing word scans its previous matches.
    const candidates = this.#recentMatches.find((match) => word.includes(match.word))?.flags;
    const flags = new Uint8Array(this.#tokens.length);
    this.#tokens.forEach((token, id) => {
      if (candidates?.[id] !== 0 && token.includes(word)) flags[id] = 1;
    });
    this.#recentMatches = [{ word, flags }, ...this.#recentMatches].slice(0, RECENT_MATCH_COUNT);
    return (ids) => {
      for (let index = 0; index < ids.length; index += 1) if (flags[ids[index]] === 1) return true;
      return false;
    };
  }

  #addToken(token) {
    const id = this.#freeIds.pop() ?? this.#tokens.length;
    this.#tokens[id] = copyString(token);
    this.#textCounts[id] = 0;
    this.#recentMatches.length = 0;
    this.#idsByToken.set(this.#tokens[id], id);
    return id;
  }
}
