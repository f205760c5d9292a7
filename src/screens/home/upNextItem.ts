import type {IconName} from '../../components/Icon';
import type {Tone} from '../../styles/theme';

/** Sort order of Home's "Up next" list, most urgent first. */
const UP_NEXT_KINDS = [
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

/** The sort is stable, so items of one kind keep the order that their area gave them. */
export const sortByUrgency = (items: UpNextItem[]): UpNextItem[] =>
  [...items].sort(
    (a, b) => UP_NEXT_KINDS.indexOf(a.kind) - UP_NEXT_KINDS.indexOf(b.kind),
  );
