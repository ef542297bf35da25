import { darkColors, lightColors } from '@/design-system/colors';

const TEXT_COLOR_NAMES = [
  'text',
  'textSecondary',
  'accent',
  'info',
  'warning',
  'danger',
  'schedule',
];
const WCAG_AA_RATIO = 4.5;

function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => Number.parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries({ dark: darkColors, light: lightColors }))('%s theme', (_, colors) => {
  it.each(TEXT_COLOR_NAMES)('keeps %s legible on all three backgrounds', (name) => {
    const ratios = [colors.background, colors.surface, colors.surfaceRaised].map((background) =>
      getContrastRatio(colors[name], background),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});
