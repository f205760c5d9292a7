import type {ReactElement} from 'react';

/** One item of the Buses screen's list, which mixes cards, titles and rows. */
export interface ListItem {
  key: string;
  element: ReactElement;
  /** Continues the previous item's card, with no gap above. */
  isAttached?: boolean;
}
