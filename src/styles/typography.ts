import type {TextStyle} from 'react-native';

/** The options of the in-app text size setting. */
export const TEXT_SIZES = [
  {name: 'standard', textScale: 1},
  {name: 'large', textScale: 1.2},
  {name: 'extraLarge', textScale: 1.4},
  {name: 'largest', textScale: 2},
] as const;

const LINE_HEIGHT_RATIO = 1.35;

interface FontSizes {
  standard: number;
  elder: number;
  max: number;
}

/** Body text scales to 200% of its standard size. Larger styles are capped sooner, so that they fit a 320-point screen. */
export const createTypography = (elder: boolean, scale: number) => {
  const createFont = (
    sizes: FontSizes,
    fontWeight: TextStyle['fontWeight'],
  ) => {
    const baseSize = elder ? sizes.elder : sizes.standard;
    const fontSize = Math.min(Math.round(baseSize * scale), sizes.max);
    const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_RATIO);
    return {fontSize, fontWeight, lineHeight};
  };

  return {
    caption: createFont({standard: 14, elder: 18, max: 28}, '400'),
    label: createFont({standard: 14, elder: 18, max: 28}, '600'),
    body: createFont({standard: 16, elder: 20, max: 32}, '400'),
    strong: createFont({standard: 16, elder: 20, max: 32}, '600'),
    heading: createFont({standard: 18, elder: 22, max: 34}, '600'),
    title: createFont({standard: 24, elder: 28, max: 36}, '700'),
    figure: createFont({standard: 32, elder: 36, max: 40}, '700'),
  };
};
