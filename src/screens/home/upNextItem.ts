import type {IconName} from '../../components/Icon';
import type {Tone} from '../../styles/theme';

/** Sort order of Home's "Up next" list, most urgent first. */
export const UP_NEXT_KINDS = [
  'unpaid_hold',
  'waitlist_offer',
  'supplement',
  'visit',
  'unpaid_fee',
  'draft',
  'bus',
] as const;

/** One entry that an area contributes to "Up next". All text is localized. */
export interface UpNextItem {
  id: string;
  kind: (typeof UP_NEXT_KINDS)[number];
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  /** Button label in elder mode, such as "Show check-in code". */
  actionLabel: string;
  onPress(): void;
}
