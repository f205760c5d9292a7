import {createTypography} from './typography';

export const BRAND_COLOR = '#0A9F9D';

const LIGHT = {
  /** For icons and charts only: it is too pale for text. */
  brand: BRAND_COLOR,
  action: '#07726F',
  onAction: '#FFFFFF',
  header: '#07726F',
  headerControl: '#055856',
  badge: '#FFD166',
  onBadge: '#2B2B2B',
  backdrop: '#000000',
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
  headerControl: '#146361',
  badge: '#F5C469',
  onBadge: '#2B2B2B',
  backdrop: '#000000',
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

/** The background colour for each tone's text. */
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

interface ThemeOptions {
  dark?: boolean;
  elder?: boolean;
  /** The in-app text size setting. */
  textScale?: number;
  /** The phone's text size setting. */
  systemFontScale?: number;
  screenWidth?: number;
}

/** A screen narrower than this many body-text ems uses the compact layout. */
const COMPACT_WIDTH_EMS = 14;

export const createTheme = ({
  dark = false,
  elder = false,
  textScale = 1,
  systemFontScale = 1,
  screenWidth = Infinity,
}: ThemeOptions) => {
  // Elder mode's sizes are minimums, so a small system font must not reduce them.
  const scale =
    textScale * (elder ? Math.max(systemFontScale, 1) : systemFontScale);
  const type = createTypography(elder, scale);
  const isCompact = screenWidth < type.body.fontSize * COMPACT_WIDTH_EMS;

  return {
    dark,
    elder,
    /** The in-app and system scales combined. */
    textScale: Math.min(scale, 2),
    /** The text is large for the screen, so decorative icons are omitted. */
    isCompact,
    colors: dark ? DARK : LIGHT,
    tints: dark ? DARK_TINTS : LIGHT_TINTS,
    /** Rendered sizes, which include `systemFontScale`, so that layouts can be derived from them. */
    type,
    gutter: isCompact ? 12 : 16,
    gap: 12,
    radius: {card: 10, control: 8},
    touch: elder ? 60 : 48,
    icon: type.body.fontSize >= 20 ? 30 : 24,
    shadow: '0 2px 4px rgba(16, 40, 52, 0.08)',
  };
};

export type Theme = ReturnType<typeof createTheme>;
