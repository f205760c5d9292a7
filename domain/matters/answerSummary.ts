import {maskIdNumber} from '../account/idNumber';
import {formatDate} from '../dateFormats';
import type {Language} from '../language';
import {localDate, toRegionalDate} from '../time';
import type {ApplicationDetail} from './applicationSchemas';
import type {Answer, FormField} from './formSchema';
import {
  getVisibleFields,
  isBlankAnswer,
  validateAnswers,
} from './formValidation';

const YES_NO_OPTIONS = [
  {value: true, label: {en: 'Yes', zh: '是'}},
  {value: false, label: {en: 'No', zh: '否'}},
];

export const getFieldOptions = (
  {type, options = []}: FormField,
  language: Language,
): {value: string | boolean; label: string}[] =>
  type === 'yes_no'
    ? YES_NO_OPTIONS.map(({value, label}) => ({value, label: label[language]}))
    : options;

const formatAnswer = (field: FormField, answer: Answer, language: Language) => {
  const selectedLabels = getFieldOptions(field, language)
    .filter(({value}) => [answer].flat().includes(value))
    .map(({label}) => label);
  if (selectedLabels.length > 0) {
    return selectedLabels.join({en: ', ', zh: '、'}[language]);
  }
  const text = String(answer);
  if (field.type === 'date' && localDate.safeParse(text).success) {
    return formatDate(text, 'fullDate', language);
  }
  return field.type === 'id_number' ? maskIdNumber(text) : text;
};

/** The answered, visible fields as display text, with ID number fields masked. */
export const summarizeAnswers = (
  {matter, formData, updatedAt}: ApplicationDetail,
  language: Language,
) => {
  const {fields} = matter.formSchema;
  const today = toRegionalDate(new Date(updatedAt));
  const answers = {
    ...formData,
    ...validateAnswers(fields, formData, today).values,
  };
  return getVisibleFields(fields, answers)
    .filter(({key}) => !isBlankAnswer(answers[key]))
    .map(field => ({
      key: field.key,
      label: field.label,
      value: formatAnswer(field, answers[field.key] ?? null, language),
    }));
};
