import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

function listTextPairs(colors: Colors) {
  const tones = Object.values(colors.tones);
  const surfaces = [colors.background, colors.card, colors.field, colors.tones.PRIMARY.tint];
  const textColors = [colors.text, colors.secondaryText, colors.primary, colors.danger];
  return [
    ...listPairs([...textColors, ...tones.map(({ text }) => text)], surfaces),
    ...tones.flatMap(({ text, tint }) => listPairs([text, colors.text], [tint])),
    [colors.onPrimary, colors.primary],
    [colors.onDanger, colors.danger],
  ];
}

function listGraphicPairs(colors: Colors) {
  const fills = Object.values(colors.tones).map(({ fill }) => fill);
  return [
    ...listPairs(fills, [colors.card]),
    ...listPairs([colors.controlBorder], [colors.card, colors.field]),
    ...listPairs(Object.values(colors.faults), [colors.map.land, colors.map.water]),
  ];
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it('gives text the WCAG AA contrast of 4.5', () => {
    expect(listTextPairs(colors).filter(([a, b]) => getContrastRatio(a, b) < 4.5)).toEqual([]);
  });

  it('gives bars, controls and fault traces the WCAG AA contrast of 3', () => {
    expect(listGraphicPairs(colors).filter(([a, b]) => getContrastRatio(a, b) < 3)).toEqual([]);
  });
});
