import type {LocalizedText} from '../../domain/language';

/** A page that an outside system would show in the app's web view. */
export interface FakePartnerPage {
  heading: LocalizedText;
  lines: LocalizedText[];
  choices: {label: LocalizedText; choose(): unknown}[];
}
