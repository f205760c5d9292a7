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
  /** The error is displayed while typing once the normalized value reaches this length. */
  completeAt?: number;
}

/**
 * The value is never rewritten or truncated, and no new error is displayed while typing: either
 * would interrupt pinyin composition.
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
    submitCount: number;
  }>();

  const value = String(field.value ?? '');
  const errorMessage = fieldState.error?.message;
  const isTouchedOrSubmitted =
    (fieldState.isTouched && value !== '') || formState.submitCount > 0;
  const isErrorVisible = focus
    ? focus.errorMessage === errorMessage ||
      focus.submitCount < formState.submitCount ||
      normalizeCode(value).length >= completeAt
    : isTouchedOrSubmitted;
  const error = (isErrorVisible ? errorMessage : undefined) ?? serverError;

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        autoCorrect={false}
        // The theme's font sizes already include the system font scale.
        allowFontScaling={false}
        cursorColor={colors.action}
        accessibilityHint={error ?? hint}
        {...input}
        ref={field.ref}
        aria-label={label}
        value={value}
        onChangeText={text => {
          setFocus({
            errorMessage: isErrorVisible ? errorMessage : undefined,
            submitCount: formState.submitCount,
          });
          field.onChange(text);
          input.onChangeText?.(text);
        }}
        onFocus={() =>
          setFocus({
            errorMessage: isErrorVisible ? errorMessage : undefined,
            submitCount: formState.submitCount,
          })
        }
        onBlur={() => {
          setFocus(undefined);
          field.onBlur();
        }}
        placeholderTextColor={colors.secondary}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          focus && styles.focused,
          error ? styles.invalid : undefined,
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
    multiline: {minHeight: touch * 2, textAlignVertical: 'top'},
    focused: {borderColor: colors.action},
    invalid: {borderColor: colors.bad},
  });

export default TextField;
