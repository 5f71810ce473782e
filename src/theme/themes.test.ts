import { darkTheme, lightTheme } from './themes';

const MIN_CONTRAST = 4.5;
const TONES = ['accent', 'success', 'warning', 'danger', 'neutral', 'violet'] as const;

function readChannel(color: string, channelIndex: number) {
  const offset = 1 + channelIndex * 2;
  return parseInt(color.padEnd(9, 'F').slice(offset, offset + 2), 16) / 255;
}

/** WCAG relative luminance of `layers`, composited from the bottom up. */
function computeLuminance(layers: string[]) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channelIndex) => {
    const value = layers.reduce((below, layer) => {
      const alpha = readChannel(layer, 3);
      return readChannel(layer, channelIndex) * alpha + below * (1 - alpha);
    }, 0);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrast(textColor: string, backgroundLayers: string[]) {
  const luminances = [computeLuminance([textColor]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('measures the contrast that WCAG gives for grey on white', () => {
  expect(computeContrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tints }) => {
  describe.each(['page', 'card'] as const)('on a %s', surface => {
    test.each(['text', 'secondaryText', 'activeTab', ...TONES] as const)('%s is legible', name => {
      expect(computeContrast(colors[name], [colors[surface]])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test.each(['text', 'secondaryText'] as const)('%s is legible on the recessed fill', name => {
      const contrast = computeContrast(colors[name], [colors[surface], colors.fill]);
      expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test.each(TONES)('%s is legible on its tint', tone => {
      const contrast = computeContrast(colors[tone], [colors[surface], tints[tone]]);
      expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  test.each(TONES)('secondaryText is legible on a %s banner', tone => {
    const contrast = computeContrast(colors.secondaryText, [colors.page, tints[tone]]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(['primary', 'destructive', 'gradientStart', 'gradientMiddle', 'gradientEnd'] as const)(
    'onPrimary is legible on %s',
    name => {
      expect(computeContrast(colors.onPrimary, [colors[name]])).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    },
  );
});
