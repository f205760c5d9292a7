import type {Answer, FieldRules} from './formSchema';

export const REDACTED_ID_NUMBER = '*'.repeat(18);

const DIGIT_SEQUENCE = /[\d０-９](?:[ -]?[\d０-９]){13,}[xXｘＸ×]?/g;

/** A district code and a birth date, which start every ID number. */
const ID_NUMBER_PREFIX =
  /[1-9]\d{5}(18|19|20)\d\d(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])/;

/** `answer` as the phone may store it: without ID numbers, including any typed into free text. */
export const redactAnswer = (field: FieldRules, answer: Answer): Answer => {
  if (field.type === 'id_number') {
    return '';
  }
  if (typeof answer !== 'string') {
    return answer;
  }
  return answer.replace(DIGIT_SEQUENCE, digits =>
    ID_NUMBER_PREFIX.test(digits.normalize('NFKC').replace(/[ -]/g, ''))
      ? REDACTED_ID_NUMBER
      : digits,
  );
};
