import { describe, expect, test } from 'vitest';

import { darkTheme, lightTheme } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const TEXT_COLOR_NAMES = ['text', 'muted', 'primary', 'info', 'success', 'warning', 'danger'];

/** Parses "#RRGGBB" or "rgba(…)" into red, green, blue and alpha. */
function parseColor(color: string): number[] {
  if (!color.startsWith('#')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
}

/** WCAG relative luminance of `layers`, composited from bottom to top. */
function getLuminance(layers: string[]): number {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((below, above) =>
      below.map((value, index) => value + (above[index] - value) * above[3]),
    )
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, ...backgrounds: string[]): number {
  const luminances = [getLuminance(backgrounds), getLuminance([...backgrounds, foreground])];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, tones, gradients, medals, avatarTints }) => {
  test.each(TEXT_COLOR_NAMES)('%s text is legible on every surface', (colorName) => {
    for (const surface of [colors.page, colors.card, colors.field, tones.info.background]) {
      expect(getContrast(colors[colorName], surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  });

  test.each([...Object.values(tones), ...medals, ...avatarTints])(
    '$foreground is legible on $background',
    ({ foreground, background }) => {
      expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(Object.entries(gradients))(
    'muted text is legible on the %s gradient',
    (_, [lightestStop]) => {
      expect(getContrast(colors.onHeroMuted, lightestStop)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(Object.entries(gradients))(
    'a pill is legible on the %s gradient',
    (_, [lightestStop]) => {
      expect(getContrast(colors.onHero, lightestStop, colors.heroOverlay)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(['page', 'card'])('an input’s outline is visible on the %s', (surfaceName) => {
    expect(getContrast(colors.outline, colors[surfaceName])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
