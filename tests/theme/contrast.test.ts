/** axe cannot measure text on a gradient, so every pair of the palettes is computed here. */
import { darkPalette, lightPalette, type Palette } from '@/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

type Rgb = number[];
/** `backgrounds` are layers, from the opaque one upward. */
type ColorPair = { text: string; backgrounds: string[] };

function parseColor(color: string): number[] {
  return color.startsWith('#')
    ? color.match(/\w\w/g)!.map((digits) => parseInt(digits, 16))
    : color.match(/[\d.]+/g)!.map(Number);
}

function blendLayers(layers: string[]): Rgb {
  return layers.map(parseColor).reduce((below, layer) => {
    const alpha = layer[3] ?? 1;
    return below.map((channel, index) => channel * (1 - alpha) + layer[index]! * alpha);
  });
}

/** The relative luminance of WCAG 2. */
function computeLuminance(color: Rgb): number {
  const [red, green, blue] = color.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast({ text, backgrounds }: ColorPair): number {
  const luminances = [parseColor(text), blendLayers(backgrounds)].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function buildColorPairs(
  texts: string[],
  surfaces: readonly string[],
  ...overlays: string[]
): ColorPair[] {
  return texts.flatMap((text) =>
    surfaces.map((surface) => ({ text, backgrounds: [surface, ...overlays] })),
  );
}

function listTextPairs(palette: Palette): ColorPair[] {
  const { text, textSecondary, primary, danger, onBrand, onBrandSecondary } = palette;
  const { page, card, input, pressed, track, thumb, dangerInput } = palette;
  const tones = Object.values(palette.tones);
  const brandSurfaces = [...palette.headerGradient, ...palette.sidebarGradient];
  return [
    ...buildColorPairs(
      [text, textSecondary, primary, danger],
      [page, card, input, pressed, dangerInput],
    ),
    ...buildColorPairs([textSecondary], [track]),
    ...buildColorPairs([primary], [thumb, ...tones.map(({ fill }) => fill)]),
    ...tones.flatMap((tone) => buildColorPairs([tone.text], [tone.fill, page, card, pressed])),
    ...buildColorPairs([onBrand], [...palette.buttonGradient, ...palette.dangerGradient]),
    ...buildColorPairs([onBrand, onBrandSecondary], brandSurfaces),
    ...buildColorPairs([onBrand, onBrandSecondary], brandSurfaces, palette.onBrandFaint),
    ...buildColorPairs([onBrand], brandSurfaces, palette.onBrandFill),
  ];
}

test('black on white has a contrast of 21', () => {
  expect(computeContrast({ text: '#000000', backgrounds: ['#FFFFFF'] })).toBeCloseTo(21);
});

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('all text of the %s theme meets WCAG AA', (_, palette) => {
  const measuredPairs = listTextPairs(palette).map((pair) => ({
    ...pair,
    contrast: computeContrast(pair),
  }));
  expect(measuredPairs.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
});
