import {memo} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import type {
  Answer,
  Answers,
  FormField,
} from '../../../../domain/matters/formSchema';
import TextField from '../../../components/TextField';

export interface AnswerProps {
  field: FormField;
  label: string;
  control: Control<Answers>;
  onChange(field: FormField, answer: Answer): void;
}

const getInputProps = ({
  type,
  min = -Infinity,
  decimals,
}: FormField): TextInputProps & {completeAt?: number} => {
  switch (type) {
    case 'long_text':
      return {multiline: true};
    case 'number':
      // The iOS number pads have no minus key.
      return min < 0
        ? {keyboardType: 'numbers-and-punctuation'}
        : {inputMode: decimals ? 'decimal' : 'numeric'};
    case 'date':
      return {inputMode: 'numeric'};
    case 'id_number':
      return {
        autoCapitalize: 'characters',
        autoComplete: 'off',
        completeAt: 18,
      };
    case 'mobile':
      return {inputMode: 'tel'};
    default:
      return {};
  }
};

const TextAnswer = ({field, label, control, onChange}: AnswerProps) => {
  const {t} = useTranslation();
  const defaultHint =
    field.type === 'date' ? t('matters.form.dateHint') : undefined;
  return (
    <TextField
      {...getInputProps(field)}
      control={control}
      name={field.key}
      label={label}
      hint={field.hint ?? defaultHint}
      onChangeText={text => onChange(field, text)}
    />
  );
};

export default memo(TextAnswer);
