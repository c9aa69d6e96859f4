import { compoundPalettes, palettes, sitePalettes, tones, type ColorName } from '@/ui/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const readChannel = (offset: number) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function getContrast(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const textColors: ColorName[] = ['text', 'textMuted', 'accent', 'success', 'warning', 'danger'];
const backgrounds: ColorName[] = [
  'background',
  'surface',
  'sand',
  ...Object.values(tones).map((tone) => tone.background),
];
const textPairs: [ColorName, ColorName][] = [
  ...textColors.flatMap((text) =>
    backgrounds.map((background): [ColorName, ColorName] => [text, background]),
  ),
  ['text', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['onInverse', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

test('black on white has a contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['light', 'dark'] as const)('%s palette', (colorScheme) => {
  const colors = palettes[colorScheme];

  test.each(textPairs)('%s on %s meets the text contrast', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('borderStrong on surface meets the control contrast', () => {
    expect(getContrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });

  test.each(Object.entries(compoundPalettes[colorScheme]))(
    'compound color %s meets the text contrast',
    (_name, { strong, soft }) => {
      for (const background of [soft, colors.surface, colors.background]) {
        expect(getContrast(strong, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }
    },
  );
});

describe.each(['light', 'dark'] as const)('%s site palette', (colorScheme) => {
  const { markers, body, suggestion } = sitePalettes[colorScheme];

  test.each(Object.entries(markers))('%s marker meets the text contrast', (_name, marker) => {
    expect(getContrast(marker.text, marker.fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([suggestion, ...Object.values(markers).map(({ stroke }) => stroke)])(
    'outline %s meets the control contrast on the body',
    (stroke) => {
      expect(getContrast(stroke, body)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );

  test('luminance increases from the dark band to the light band', () => {
    expect(getLuminance(markers.dark.fill)).toBeLessThan(getLuminance(markers.medium.fill));
    expect(getLuminance(markers.medium.fill)).toBeLessThan(getLuminance(markers.light.fill));
  });
});
