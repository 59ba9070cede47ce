import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_TOKENS = ['ink', 'fadedInk', 'accent', 'valid', 'noRep', 'attempt'];
const TOKEN_PAIRS = [
  ...['paper', 'sheet', 'tint'].flatMap((background) => TEXT_TOKENS.map((text) => [text, background])),
  ['onAccent', 'accent'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('every text colour of the %s palette meets WCAG AA on every background', (_name, palette) => {
  const failingPairs = TOKEN_PAIRS.filter(
    (tokens) => getContrastRatio(tokens.map((token) => palette[token])) < MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
