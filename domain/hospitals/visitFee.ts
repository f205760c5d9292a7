import {maskName} from '../account/personName';
import {formatDate} from '../dateFormats';
import {localizeText, type CatalogueText} from '../language';
import type {LocalDate} from '../time';

/** The patient is masked and the department left out, because receipts get shared and outlive accounts. */
export const describeVisitFee = (
  hospital: CatalogueText,
  patientName: string,
  date: LocalDate,
) => ({
  title: {
    en: `Visit fee, ${localizeText(hospital, 'en')}`,
    zh: `${hospital.zh}挂号费`,
  },
  detail: {
    en: `For ${maskName(patientName)} on ${formatDate(date, 'day', 'en')}`,
    zh: `就诊人 ${maskName(patientName)} · ${formatDate(date, 'day', 'zh')}`,
  },
});
