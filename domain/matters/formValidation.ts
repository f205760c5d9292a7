import type {LocalizedText} from '../language';
import type {LocalDate} from '../time';
import {REQUIRED, stripInvisibleCharacters} from '../validation';
import {CHOICE_REQUIRED, parseAnswer} from './answerParsers';
import type {Answer, Answers, FieldRules} from './formSchema';

export const isBlankAnswer = (answer: Answer | undefined): boolean =>
  stripInvisibleCharacters(String(answer ?? '')).trim() === '';

export const isChoiceField = ({type}: FieldRules): boolean =>
  type === 'single_choice' || type === 'multiple_choice' || type === 'yes_no';

/** The fields that apply to `answers`. A field that depends on a hidden field is hidden too. */
export const getVisibleFields = <Field extends FieldRules>(
  fields: Field[],
  answers: Partial<Answers>,
): Field[] => {
  const visibleFields: Field[] = [];
  for (const field of fields) {
    const {showWhen} = field;
    const isVisible =
      !showWhen ||
      (visibleFields.some(({key}) => key === showWhen.key) &&
        showWhen.values.some(value =>
          [answers[showWhen.key]].flat().includes(value),
        ));
    if (isVisible) {
      visibleFields.push(field);
    }
  }
  return visibleFields;
};

/**
 * Validates a form, in the app on each change and on the server at submission. `values` holds the
 * normalized answers of the visible fields only. `keys` restricts validation to those fields.
 */
export const validateAnswers = (
  fields: FieldRules[],
  answers: Answers,
  today: LocalDate,
  keys?: string[],
) => {
  const values: Answers = {};
  const errors: Record<string, LocalizedText> = {};
  const selectedFields = getVisibleFields(fields, answers).filter(
    ({key}) => !keys || keys.includes(key),
  );
  for (const field of selectedFields) {
    const answer = answers[field.key] ?? null;
    if (isBlankAnswer(answer)) {
      if (field.required) {
        errors[field.key] = isChoiceField(field) ? CHOICE_REQUIRED : REQUIRED;
      }
      continue;
    }
    const result = parseAnswer(field, answer, today);
    if ('errorMessage' in result) {
      errors[field.key] = result.errorMessage;
    } else {
      values[field.key] = result.value;
    }
  }
  return {values, errors};
};
