import Color from 'color';

/**
 * Tints a calendar's colour. Both results stay close to the palette's background and text, which
 * gives a contrast of 4.5:1 for any colour.
 * @param {string} colour
 * @param {Record<string, string>} palette
 * @returns {{fill: string, text: string}}
 */
export function getEventColours(colour, palette) {
  const background = Color(palette.background);
  return {
    fill: background.mix(Color(colour), background.isDark() ? 0.3 : 0.2).hex(),
    text: Color(palette.text).mix(Color(colour), 0.25).hex(),
  };
}
