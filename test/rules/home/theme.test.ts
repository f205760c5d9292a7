import fc from 'fast-check';
import {createTheme} from '../../../src/styles/theme';
import {TEXT_SIZES} from '../../../src/styles/typography';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
const getLuminance = color => {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = colorPair => {
  const luminances = colorPair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

const scaleOptions = fc.record({
  textScale: fc.constantFrom(...TEXT_SIZES.map(({textScale}) => textScale)),
  systemFontScale: fc.double({min: 0.8, max: 3.6, noNaN: true}),
});

const assertForAllScales = assertion =>
  fc.assert(fc.property(scaleOptions, assertion), {seed: 1});

describe.each([
  ['light', false],
  ['dark', true],
])('%s theme', (_, dark) => {
  const {colors, tints} = createTheme({dark});

  test('text has a contrast ratio of at least 4.5 on its backgrounds', () => {
    const textColors = ['text', ...Object.keys(tints)].map(
      name => colors[name],
    );
    const backgrounds = [colors.page, colors.card, colors.inset];
    const colorPairs = [
      ...textColors.flatMap(color =>
        backgrounds.map(background => [color, background]),
      ),
      ...Object.entries(tints).flatMap(([tone, tint]) =>
        [colors[tone], colors.text, colors.secondary].map(color => [
          color,
          tint,
        ]),
      ),
      [colors.onAction, colors.action],
      [colors.onHeader, colors.header],
      [colors.onHeader, colors.headerControl],
      [colors.onBadge, colors.badge],
    ];

    expect(colorPairs.filter(pair => getContrastRatio(pair) < 4.5)).toEqual([]);
  });

  test('control outlines have a contrast ratio of at least 3 on a card', () => {
    expect(
      getContrastRatio([colors.outline, colors.card]),
    ).toBeGreaterThanOrEqual(3);
  });
});

describe('elder mode', () => {
  test('no text is smaller than 18 at any scale', () => {
    assertForAllScales(options => {
      for (const font of Object.values(
        createTheme({...options, elder: true}).type,
      )) {
        expect(font.fontSize).toBeGreaterThanOrEqual(18);
      }
    });
  });

  test('line height is at least 1.3 at any scale', () => {
    assertForAllScales(options => {
      for (const font of Object.values(
        createTheme({...options, elder: true}).type,
      )) {
        expect(font.lineHeight / font.fontSize).toBeGreaterThanOrEqual(1.3);
      }
    });
  });

  test('touch targets are 60 points', () => {
    expect(createTheme({elder: true}).touch).toBe(60);
  });
});

test('body text doubles at a system font scale of 200%', () => {
  expect(createTheme({systemFontScale: 2}).type.body.fontSize).toBe(32);
});

test('the in-app and system scales together stop at 200%', () => {
  expect(
    createTheme({textScale: 2, systemFontScale: 3}).type.body.fontSize,
  ).toBe(32);
});

test('caption, body, heading, title and figure sizes increase at any scale', () => {
  assertForAllScales(options => {
    const {caption, body, heading, title, figure} = createTheme(options).type;
    const sizes = [caption, body, heading, title, figure].map(
      ({fontSize}) => fontSize,
    );

    expect(sizes).toEqual([...new Set(sizes)].sort((a, b) => a - b));
  });
});
