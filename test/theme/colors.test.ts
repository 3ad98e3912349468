import { darkColors, lightColors } from '../../src/theme/colors';

const SURFACES = [
  'backgroundTop',
  'background',
  'backgroundBottom',
  'backgroundGlow',
  'card',
  'surface',
  'field',
  'fieldFocused',
  'neutralTint',
  'accentTint',
  'successTint',
  'warningTint',
  'dangerTint',
];
const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'];
const FILLS = [
  'accentFill',
  'accentGradientStart',
  'accentGradientEnd',
  'successFill',
  'dangerFill',
];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ...FILLS.map(fill => ['onFill', fill]),
  ['text', 'highlight'],
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);
}

/** The WCAG relative luminance of `hexColor` composited over `backdrop`. */
function getLuminance(hexColor, backdrop) {
  const channels = parseChannels(hexColor);
  const alpha = channels[3] ?? 1;
  const [red, green, blue] = parseChannels(backdrop)
    .map((backdropChannel, index) => alpha * channels[index] + (1 - alpha) * backdropChannel)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors, colorNames) {
  const luminances = colorNames.map(name => getLuminance(colors[name], colors.backgroundGlow));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  it('has a contrast of at least 4.5 in every text pair', () => {
    expect(TEXT_PAIRS.filter(pair => getContrastRatio(colors, pair) < 4.5)).toEqual([]);
  });

  it('has a contrast of at least 3 between a check box outline and a card', () => {
    expect(getContrastRatio(colors, ['controlBorder', 'card'])).toBeGreaterThanOrEqual(3);
  });
});
