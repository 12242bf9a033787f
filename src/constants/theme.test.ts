import { JOB_COLORS } from './dataColors';
import { THEMES } from './theme';

const MIN_CONTRAST = 4.5;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const { colors } = THEMES[scheme];

  test.each([
    ['textSecondary', 'background'],
    ['textSecondary', 'headerBackground'],
    ['textSecondary', 'primaryContainer'],
    ['textSecondary', 'segmentTrack'],
    ['text', 'segmentThumb'],
    ['primary', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'error'],
    ['success', 'successContainer'],
    ['warning', 'warningContainer'],
    ['error', 'surface'],
    ['inversePrimary', 'inverseSurface'],
  ])('%s is readable on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST
    );
  });

  test.each(JOB_COLORS)('the job color $name is readable on its container', (jobColor) => {
    const { solid, container } = jobColor[scheme];
    expect(calculateContrast(solid, container)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
