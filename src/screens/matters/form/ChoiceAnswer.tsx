import {memo} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getFieldOptions} from '../../../../domain/matters/answerSummary';
import type {Answer} from '../../../../domain/matters/formSchema';
import Choices from '../../../components/Choices';
import Field from '../../../components/Field';
import ToggleRow from '../../../components/ToggleRow';
import {useLanguage} from '../../../language/useLanguage';
import type {AnswerProps} from './TextAnswer';

const ChoiceAnswer = ({field, label, control, onChange}: AnswerProps) => {
  const {t} = useTranslation();
  const options = getFieldOptions(field, useLanguage());
  const {field: input, fieldState} = useController({control, name: field.key});
  const error = fieldState.error?.message;

  const setAnswer = (answer: Answer) => {
    input.onChange(answer);
    onChange(field, answer);
  };

  if (field.type !== 'multiple_choice') {
    return (
      <Field label={label} hint={field.hint} error={error}>
        <Choices<Answer>
          label={label}
          options={options}
          value={input.value}
          onChange={setAnswer}
        />
      </Field>
    );
  }

  const selectedValues = Array.isArray(input.value) ? input.value : [];
  return (
    <Field
      label={t('matters.form.multiple', {label})}
      hint={field.hint}
      error={error}>
      <View role="group" aria-label={label}>
        {field.options?.map(option => (
          <ToggleRow
            key={option.value}
            role="checkbox"
            label={option.label}
            checked={selectedValues.includes(option.value)}
            onChange={isChecked =>
              setAnswer(
                isChecked
                  ? [...selectedValues, option.value]
                  : selectedValues.filter(value => value !== option.value),
              )
            }
          />
        ))}
      </View>
    </Field>
  );
};

export default memo(ChoiceAnswer);
