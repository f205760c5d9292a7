import {Fragment, memo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Answers, FormField} from '../../../../domain/matters/formSchema';
import {
  getVisibleFields,
  isChoiceField,
} from '../../../../domain/matters/formValidation';
import Card from '../../../components/Card';
import SectionTitle from '../../../components/SectionTitle';
import ChoiceAnswer from './ChoiceAnswer';
import TextAnswer, {type AnswerProps} from './TextAnswer';

interface Props extends Pick<AnswerProps, 'control' | 'onChange'> {
  fields: FormField[];
  registerAnchor(key: string, view: View | null): void;
}

const groupIntoSections = (fields: FormField[], visibleKeys: string[]) => {
  const sections: {key: string; title?: string; fields: FormField[]}[] = [];
  for (const field of fields) {
    if (field.section || sections.length === 0) {
      sections.push({key: field.key, title: field.section, fields: []});
    }
    if (visibleKeys.includes(field.key)) {
      sections.at(-1)?.fields.push(field);
    }
  }
  return sections.filter(section => section.fields.length > 0);
};

/** Re-renders only when the set of visible fields changes. A key press re-renders one field. */
const FormSections = ({fields, control, onChange, registerAnchor}: Props) => {
  const {t} = useTranslation();
  const visibleKeys = useWatch({
    control,
    compute: (answers: Answers) =>
      getVisibleFields(fields, answers).map(({key}) => key),
  });

  const renderField = (field: FormField) => {
    const AnswerInput = isChoiceField(field) ? ChoiceAnswer : TextAnswer;
    const label = field.required
      ? field.label
      : t('matters.form.optional', {label: field.label});
    return (
      <View
        key={field.key}
        ref={view => registerAnchor(field.key, view)}
        collapsable={false}>
        <AnswerInput
          field={field}
          label={label}
          control={control}
          onChange={onChange}
        />
      </View>
    );
  };

  return groupIntoSections(fields, visibleKeys).map(section => (
    <Fragment key={section.key}>
      <SectionTitle title={section.title ?? t('matters.form.details')} />
      <Card style={styles.card}>{section.fields.map(renderField)}</Card>
    </Fragment>
  ));
};

const styles = StyleSheet.create({card: {gap: 18}});

export default memo(FormSections);
