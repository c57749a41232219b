const TRAILING_SEPARATOR = /(?:[,;:]|(?:^|\s)[-–—])$/;
const LEADING_SEPARATOR = /^[-–—,;:.!?](?:\s+|$)/;

// Joins the text on both sides of a part, without punctuation that only set the part off.
function joinSides(left, right) {
  if (left.endsWith('(') && right.startsWith(')')) {
    return joinSides(left.slice(0, -1).trimEnd(), right.slice(1).trimStart());
  }
  if (left === '') return right.replace(LEADING_SEPARATOR, '');
  const isClosed = /^(?:$|[,.;:!?)]+(?:\s|$))/.test(right);
  const head =
    isClosed || LEADING_SEPARATOR.test(right)
      ? left.replace(TRAILING_SEPARATOR, '').trimEnd()
      : left;
  return isClosed || head.endsWith('(') ? head + right : `${head} ${right}`;
}

/**
 * @param {string} text
 * @param {{index: number, text: string}[]} parts In text order.
 * @returns {string} The trimmed text without the parts.
 */
export function removeParts(text, parts) {
  return parts
    .reduceRight(
      (title, { index, text: { length } }) =>
        joinSides(title.slice(0, index).trimEnd(), title.slice(index + length).trim()),
      text,
    )
    .trim();
}
