import Color from 'color';

const INHERITED_COLOUR_PATTERN = /^(?:inherit|unset|currentcolor|transparent)$/i;
// What remains of a `background` value without these is its colour or image.
const BACKGROUND_KEYWORDS =
  /(?<![^ )])(?:none|inherit|initial|unset|(?:no-)?repeat|scroll|top|left|center|\w+-box|0(?:%|px)?)(?![^ ])/gi;
const TOKENS_BY_MAX_HUE = [
  [20, 'error'],
  [70, 'warning'],
  [170, 'success'],
  [300, 'accent'],
  [360, 'error'],
];

function parseColour(value) {
  try {
    return Color(value.toLowerCase());
  } catch {
    return null;
  }
}

function findClosestToken(colour) {
  if (!colour) return 'text';
  if (colour.chroma() < 20) return colour.lightness() < 35 ? 'text' : 'textMuted';
  return TOKENS_BY_MAX_HUE.find(([maxHue]) => colour.hue() <= maxHue)[1];
}

/**
 * Lets the frame replace a text colour or a white background with a theme token, by defining the
 * CSS variable `--mail-<token>`.
 * @param {string} property In lower case.
 * @param {string} value
 * @returns {string | null} The value to write; null for a background that no token can replace.
 */
export function convertToThemeColour(property, value) {
  if (property === 'color' || property === '-webkit-text-fill-color') {
    if (INHERITED_COLOUR_PATTERN.test(value)) return value;
    return `var(--mail-${findClosestToken(parseColour(value))},${value})`;
  }
  if (!/^background(?:-color|-image)?$/.test(property)) return value;
  const paint = value.replace(BACKGROUND_KEYWORDS, '').trim();
  const colour = parseColour(paint || 'transparent');
  if (colour?.alpha() === 0) return value;
  return colour?.lightness() >= 99 ? `var(--mail-transparent,${value})` : null;
}
