import {StyleSheet, View} from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onChange(value: NoInfer<Value>): void;
}

/** A list filter that is compact enough to keep four or five short options on one line. */
const SegmentedControl = <Value extends string | undefined>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: Props<Value>) => {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              kind={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'onAction' : 'text'}>
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({colors, radius, touch, shadow}: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 4,
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: shadow,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: touch,
      minHeight: touch,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 8,
      borderRadius: radius.control,
    },
    selected: {backgroundColor: colors.action},
  });

export default SegmentedControl;
