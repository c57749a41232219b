// Engines keep a substring as a view of its source, which would outlive the source's removal.
const copyString = (text) => [...text].join('');

function joinTokens(tokens) {
  let offset = 0;
  const ends = new Uint32Array(tokens.map(({ length }) => (offset += length + 1)));
  return { text: tokens.join(' '), ends };
}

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
  /** The tokens as one text, which is faster to scan. Null after they have changed. */
  #joinedTokens = null;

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
      this.#joinedTokens = null;
    }
  }

  /**
   * @param {string} word
   * @returns {(ids: Uint32Array) => boolean} Whether a text contains `word`. It is valid until the
   *   next `addText`.
   */
  createMatcher(word) {
    const { text, ends } = (this.#joinedTokens ??= joinTokens(this.#tokens));
    const flags = new Uint8Array(ends.length);
    let id = 0;
    for (let offset = text.indexOf(word); offset >= 0; offset = text.indexOf(word, ends[id])) {
      while (ends[id] <= offset) id += 1;
      flags[id] = 1;
    }
    return (ids) => {
      for (let index = 0; index < ids.length; index += 1) if (flags[ids[index]] === 1) return true;
      return false;
    };
  }

  #addToken(token) {
    const id = this.#freeIds.pop() ?? this.#tokens.length;
    this.#tokens[id] = copyString(token);
    this.#textCounts[id] = 0;
    this.#joinedTokens = null;
    this.#idsByToken.set(this.#tokens[id], id);
    return id;
  }
}
