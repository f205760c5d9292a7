import {useState} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {normalizeCode} from '../../domain/validation';
import type {Theme} from '../styles/theme';
import {useStyles, useTheme} from '../styles/ThemeProvider';
import Field, {type FieldProps} from './Field';

interface Props<Values extends FieldValues, Output>
  extends FieldProps, TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** A number of this length is judged as soon as it is complete. */
  completeAt?: number;
}

/**
 * What is typed is never rewritten or cut short, and no new error appears in mid-word: either
 * would break pinyin that is still being composed.
 */
const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  error: serverError,
  completeAt = Infinity,
  ...input
}: Props<Values, Output>) => {
  const styles = useStyles(createStyles);
  const {colors} = useTheme();
  const {field, fieldState, formState} = useController({control, name});
  const [focus, setFocus] = useState<{
    errorMessage?: string;
    submits: number;
  }>();

  const value = String(field.value ?? '');
  const errorMessage = fieldState.error?.message;
  const wasLeft =
    (fieldState.isTouched && value !== '') || formState.submitCount > 0;
  const isDue = focus
    ? focus.errorMessage === errorMessage ||
      focus.submits < formState.submitCount ||
      normalizeCode(value).length >= completeAt
    : wasLeft;
  const error = (isDue ? errorMessage : undefined) ?? serverError;

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        autoCorrect={false}
        {...input}
        ref={field.ref}
        aria-label={label}
        value={value}
        onChangeText={text => {
          setFocus({
            errorMessage: isDue ? errorMessage : undefined,
            submits: formState.submitCount,
          });
          field.onChange(text);
          input.onChangeText?.(text);
        }}
        onFocus={() =>
          setFocus({
            errorMessage: isDue ? errorMessage : undefined,
            submits: formState.submitCount,
          })
        }
        onBlur={() => {
          setFocus(undefined);
          field.onBlur();
        }}
        placeholderTextColor={colors.secondary}
        style={[
          styles.input,
          input.multiline && styles.tall,
          focus && styles.focused,
          error ? styles.wrong : undefined,
        ]}
      />
    </Field>
  );
};

const createStyles = ({colors, touch, radius, type, gap}: Theme) =>
  StyleSheet.create({
    input: {
      minHeight: touch,
      paddingHorizontal: gap,
      paddingVertical: 10,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.control,
      backgroundColor: colors.card,
      color: colors.text,
      fontSize: type.body.fontSize,
    },
    tall: {minHeight: touch * 2, textAlignVertical: 'top'},
    focused: {borderColor: colors.action, outlineColor: colors.action},
    wrong: {borderColor: colors.bad, outlineColor: colors.bad},
  });

export default TextField;
