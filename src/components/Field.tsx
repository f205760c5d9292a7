import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import {useAnnouncement} from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control's label above it, and its error or hint below. */
const Field = ({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) => {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText kind="caption">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" kind="caption" color="bad">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText kind="caption">{hint}</AppText> : null}
    </View>
  );
};

const styles = StyleSheet.create({field: {gap: 6}});

export default Field;
