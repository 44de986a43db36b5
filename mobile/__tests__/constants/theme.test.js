import { COLORS } from '../../constants/theme';

const MIN_AA_CONTRAST = 4.5;
const MIN_AA_CONTROL_CONTRAST = 3;

const TONES = [
  'primary',
  'warning',
  'danger',
  'neutral',
  'orange',
  'pink',
  'violet',
  'teal',
  'blue',
];
const TEXT_TOKENS = ['text', 'textSecondary', 'textTertiary', 'primaryText', 'dangerText'];
const SURFACE_TOKENS = ['background', 'surface', 'fill', 'selected'];

const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ...TONES.map((tone) => [`${tone}Text`, `${tone}Tint`]),
  ...TONES.map((tone) => ['textSecondary', `${tone}Tint`]),
  ['text', 'surfaceRaised'],
  ['textSecondary', 'track'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onCover', 'cover'],
  ['onCoverSecondary', 'cover'],
  ['onInverse', 'inverse'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
const computeLuminance = (hexColor) => {
  const [red, green, blue] = hexColor
    .match(/\w{2}/g)
    .map((hexByte) => parseInt(hexByte, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...hexColors) => {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

it('defines the same tokens in both themes', () => {
  expect(Object.keys(COLORS.dark)).toEqual(Object.keys(COLORS.light));
});

describe.each(Object.entries(COLORS))('%s theme', (_, colors) => {
  it.each(TOKEN_PAIRS)('gives %s on %s AA contrast', (foreground, background) => {
    const contrast = computeContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_AA_CONTRAST);
  });

  it.each(['background', 'surface'])(
    "gives a control's outline on %s AA contrast",
    (background) => {
      const contrast = computeContrast(colors.outline, colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_AA_CONTROL_CONTRAST);
    },
  );
});
