import {darkTheme, lightTheme, type Theme} from './palette';

/** Relative luminance and contrast ratio, as WCAG 2.2 defines them. */
function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5].map(at => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one: string, other: string) {
  const [low, high] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

const cross = (inks: string[], grounds: string[]) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));

const below = (ratio: number, pairs: string[][]) =>
  pairs.filter(([ink, ground]) => !(contrast(ink, ground) >= ratio));

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each<[string, Theme]>([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, {colors, tones}) => {
  const grounds = [colors.background, colors.card, colors.sunken];

  test.each(Object.entries(tones))('keeps text at 4.5 in %s', (__, tone) => {
    const pairs = [
      ...cross([tone.ink, colors.text, colors.muted], [...grounds, tone.tint]),
      [colors.onSolid, tone.solid],
    ];
    expect(below(4.5, pairs)).toEqual([]);
  });

  test('keeps the edges of controls at 3', () => {
    const pairs = cross(
      [colors.outline, colors.primary, tones.primary.solid],
      [colors.background, colors.card],
    );
    expect(below(3, pairs)).toEqual([]);
  });
});
