import { LIMITS } from '@daysheaf/config';

// A longer line cannot be valid, so the patterns need not run on it.
const MAX_LINE_LENGTH = 3 * (LIMITS.shoppingItemTextLength + LIMITS.shoppingQuantityLength);

const createAlternation = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;

const UNIT = createAlternation(`
  mg g gr grams? kgs? kilos? kilograms? ml cl dl l litres? liters? oz ounces? lbs? pounds?
  fl\\.?\\s?oz pt pints? qt quarts? gal gallons? cups? tsp teaspoons? tbsp tablespoons? metres?
  meters? yards? pcs? pieces? dozen doz pk packs? packets? packages? bags? bottles? box boxes
  bunch bunches cans? cartons? cloves? heads? jars? loaf loaves pairs? pots? punnets? rolls? slices?
  sticks? tins? tubs? tubes?
`);
// Words that make a leading number part of a name or a size, as in "5 spice" and "9 volt battery".
const NAME_WORD = createAlternation(`
  up spice grain seed bean layer cheese season musketeers alive alarm island hour minute day month
  year in inch ft mm cm m ply volt v watt w amp percent per pin ring star way person
`);
const FRACTION = '(?:[¼-¾⅐-⅞]|[1-9]\\d?[/⁄][1-9]\\d?)';
const DECIMAL = '(?:(?:[1-9]\\d{0,3}|0)[.,]\\d{1,3}|\\.\\d{1,3})';
const createAmount = (integer) => {
  const number = `(?:(?:${integer} ?)?${FRACTION}|${DECIMAL}|${integer})`;
  return `${number}(?:[-–]${number})?`;
};
// Without a unit, four digits are a year or a brand. No amount has a leading zero, as "00 flour" has.
const COUNT = createAmount('[1-9]\\d{0,2}');
const MEASURE = `(?:[1-9]\\d? ?[x×] ?)?${createAmount('[1-9]\\d{0,4}')} ?${UNIT}\\.?`;
// Only before a name: after one, "Omega 3 - 50 g" would have a range.
const RANGE_START = `(?:${COUNT} (?:to|or|and|[-–]) )?`;
const RECIPE_MEASURE = `${COUNT} \\(${MEASURE}\\) ${UNIT}|${MEASURE}(?:[ /]${MEASURE}| \\(${MEASURE}\\))?`;
const NAME = '(\\S.*?)';

const createPattern = (source) => new RegExp(`^${source}$`, 'i');
const QUANTITY_PATTERN = createPattern(`(?:${RANGE_START}(?:${RECIPE_MEASURE}|${COUNT}))`);
// Each pattern captures the quantity and the name. A number alone after a name is never a quantity,
// since "eggs 12" has the form of "Omega 3".
const LEADING_PATTERNS = [
  `(${RANGE_START}(?:${RECIPE_MEASURE})) (?:of )?${NAME}`,
  `(${COUNT}) ?(?:x |× ?)(?!\\d+(?: |$))${NAME}`,
  `(${RANGE_START}${COUNT}) (?!(?:${NAME_WORD}|${UNIT}|x)(?:[ .-]|$)|[\\d%&+×/-])${NAME}`,
].map(createPattern);
const TRAILING_PATTERNS = [
  `${NAME}(?: -|[,:])? (${MEASURE})`,
  `${NAME}(?: -|:) (${COUNT})`,
  `${NAME} \\((${MEASURE}|${COUNT})\\)`,
  `(.*[^\\d ]|.*\\d(?= [x×]\\d)) (?:[x×] ?(${COUNT})|(${COUNT}) ?[x×])`,
].map(createPattern);

/** @type {(text: string) => boolean} Whether `text` is only a count or a measure. */
export const isQuantity = (text) => QUANTITY_PATTERN.test(text);

/**
 * Separates a quantity from an item's name. The quantity keeps the notation in which it was typed.
 * @param {string} line Trimmed, with single spaces.
 * @returns {{text: string, qty: string | null}}
 */
export function parseItem(line) {
  if (line.length > MAX_LINE_LENGTH || isQuantity(line)) return { text: line, qty: null };
  for (const pattern of LEADING_PATTERNS) {
    const match = pattern.exec(line);
    if (match) return { text: match[2], qty: match[1] };
  }
  for (const pattern of TRAILING_PATTERNS) {
    const match = pattern.exec(line);
    if (match) return { text: match[1], qty: match[2] ?? match[3] };
  }
  return { text: line, qty: null };
}
