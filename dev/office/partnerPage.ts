import type {Wording} from '../../domain/language';

/** A page that an outside system would show in the app's web view. */
export interface StandInPage {
  heading: Wording;
  lines: Wording[];
  choices: {label: Wording; choose(): unknown}[];
}
