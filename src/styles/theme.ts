import type {TextStyle} from 'react-native';

export const BRAND_COLOR = '#0A9F9D';

const LIGHT = {
  /** For icons and charts only: it is too pale for text. */
  brand: BRAND_COLOR,
  action: '#07726F',
  onAction: '#FFFFFF',
  header: '#07726F',
  onHeader: '#FFFFFF',
  page: '#E9F0F4',
  card: '#FFFFFF',
  inset: '#E9F5F7',
  text: '#2B2B2B',
  secondary: '#6B6B6B',
  line: '#DCE4E9',
  outline: '#7D8A92',
  disabled: '#D5DDE2',
  good: '#1B6B3A',
  warning: '#8A5300',
  bad: '#B3261E',
  info: '#1D5FA8',
};

const DARK: typeof LIGHT = {
  brand: '#35C2BE',
  action: '#5BD3CF',
  onAction: '#062423',
  header: '#0B4746',
  onHeader: '#FFFFFF',
  page: '#10171B',
  card: '#1C262C',
  inset: '#1E3539',
  text: '#EDF2F4',
  secondary: '#AAB6BD',
  line: '#313F47',
  outline: '#84939B',
  disabled: '#2C373E',
  good: '#86DBA3',
  warning: '#F5C469',
  bad: '#FFAAA2',
  info: '#9CC6F7',
};

export type ColorName = keyof typeof LIGHT;

/** The ground that each tone's text sits on. */
const LIGHT_TINTS = {
  action: LIGHT.inset,
  secondary: LIGHT.page,
  good: '#E4F5EA',
  warning: '#FFF3DC',
  bad: '#FDECEA',
  info: '#E6F0FB',
} satisfies Partial<Record<ColorName, string>>;

const DARK_TINTS: typeof LIGHT_TINTS = {
  action: DARK.inset,
  secondary: DARK.disabled,
  good: '#1A3827',
  warning: '#3D2F12',
  bad: '#442220',
  info: '#1B3049',
};

export type Tone = keyof typeof LIGHT_TINTS;

export interface ThemeChoice {
  dark: boolean;
  elder: boolean;
  textScale: number;
}

export const makeTheme = ({dark, elder, textScale}: ThemeChoice) => {
  const font = (
    size: number,
    elderSize: number,
    fontWeight: TextStyle['fontWeight'],
  ) => {
    const fontSize = Math.round((elder ? elderSize : size) * textScale);
    return {fontSize, fontWeight, lineHeight: Math.ceil(fontSize * 1.35)};
  };

  return {
    dark,
    elder,
    textScale,
    colors: dark ? DARK : LIGHT,
    tints: dark ? DARK_TINTS : LIGHT_TINTS,
    type: {
      caption: font(14, 18, '400'),
      label: font(14, 18, '600'),
      body: font(16, 20, '400'),
      strong: font(16, 20, '600'),
      heading: font(18, 22, '600'),
      title: font(24, 28, '700'),
      figure: font(32, 36, '700'),
    },
    gutter: 16,
    gap: 12,
    radius: {card: 10, control: 8},
    touch: elder ? 60 : 48,
    icon: elder ? 30 : 24,
    shadow: '0 2px 4px rgba(16, 40, 52, 0.08)',
  };
};

export type Theme = ReturnType<typeof makeTheme>;
