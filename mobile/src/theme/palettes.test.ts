import {hex as getContrastRatio} from 'wcag-contrast';
import {darkTheme, lightTheme} from './palettes';

const MIN_CONTRAST_RATIO = 4.5;

describe.each([lightTheme, darkTheme])('$mode theme', ({colors, tones}) => {
  const textColors = [
    'text',
    'secondaryText',
    'accentText',
    'dangerText',
  ] as const;
  const surfaces = [
    'background',
    'surface',
    'mutedSurface',
    'sunkenSurface',
    'noteSurface',
  ] as const;

  test.each(
    textColors.flatMap(text =>
      surfaces.map(surface => [text, surface] as const),
    ),
  )('%s is readable on %s', (text, surface) => {
    expect(
      getContrastRatio(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(Object.entries(tones))(
    'the %s chip is readable',
    (_name, {text, background}) => {
      expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );

  test.each([
    'onHeader',
    'onHeaderSecondary',
    'onHeaderAccent',
    'onHeaderDanger',
  ] as const)('%s is readable on the header', text => {
    expect(
      getContrastRatio(colors[text], colors.headerGradient[1]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each([
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
  ] as const)('%s is readable on %s', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
