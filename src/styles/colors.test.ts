import {scanResultColors, themes} from '.';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds
    .flatMap(foreground =>
      backgrounds.map(background => [foreground, background]),
    )
    .filter(pair => {
      const luminances = pair.map(color => getLuminance(color) + 0.05);
      return (
        Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST_RATIO
      );
    });
}

describe.each(Object.values(themes))('$scheme theme', ({colors, tones}) => {
  it('keeps every text color readable on every surface and tint', () => {
    const foregrounds = [
      colors.text,
      ...Object.values(tones).map(tone => tone.solid),
    ];
    const backgrounds = [
      colors.background,
      colors.barBackground,
      colors.surfaceRaised,
      ...Object.values(tones).map(tone => tone.fill),
    ];

    expect(listLowContrastPairs(foregrounds, backgrounds)).toEqual([]);
  });

  it('keeps the primary button readable', () => {
    expect(
      listLowContrastPairs([colors.onAccentFill], [colors.accentFill]),
    ).toEqual([]);
  });
});

it.each(Object.entries(scanResultColors))(
  'keeps the %s scan result readable',
  (_name, {foreground, background}) => {
    expect(listLowContrastPairs([foreground], [background])).toEqual([]);
  },
);
