import { PALETTES } from './theme.js';

const TEXT_TOKENS = ['text', 'textMuted', 'accent', 'success', 'warning', 'error'];

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colours) {
  const luminances = colours.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(PALETTES))('%s text has a contrast of 4.5:1', (_, palette) => {
  const backgroundTokens = Object.keys(palette).filter((token) =>
    /^(background|surface|card|chrome)$|Fill$/.test(token),
  );
  const pairs = TEXT_TOKENS.flatMap((text) => backgroundTokens.map((fill) => [text, fill]));
  const failingPairs = [...pairs, ['textOnAccent', 'accent']].filter(
    ([text, fill]) => getContrastRatio(palette[text], palette[fill]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
