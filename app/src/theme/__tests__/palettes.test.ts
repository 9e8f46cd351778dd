import { PALETTES } from '../palettes';

// The formulas are those of WCAG 2.2.
function luminance(hex: string) {
  const [red, green, blue] = hex
    .match(/\w\w/g)!
    .map((pair) => parseInt(pair, 16) / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it.each(Object.entries(PALETTES))('keeps a contrast of 4.5 in the %s scheme', (_, palette) => {
  const { text, textMuted, accent, success, error, background, surface, inset } = palette;
  const pairs = [
    [palette.onAccent, accent],
    ...[background, surface, inset].flatMap((ground) =>
      [text, textMuted, accent, success, error].map((ink) => [ink, ground]),
    ),
    ...Object.values(palette.tones).flatMap(({ ink, tint }) => [
      [ink, tint],
      [text, tint],
    ]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});

it('gives a light field an edge with a contrast of 3', () => {
  const { fieldEdge, background, surface } = PALETTES.light;
  for (const ground of [background, surface])
    expect(contrast([fieldEdge, ground])).toBeGreaterThan(3);
});
