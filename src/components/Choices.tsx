import {StyleSheet, View} from 'react-native';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One of a few short options: a filter, a relation, an amount. */
const Choices = <Value,>({label, options, value, onChange}: Props<Value>) => {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}>
            {isSelected && <Icon name="check" color="onAction" scale={0.75} />}
            <AppText
              color={isSelected ? 'onAction' : 'text'}
              align="center"
              style={styles.text}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({colors, touch, radius}: Theme) =>
  StyleSheet.create({
    group: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    option: {
      minHeight: touch,
      minWidth: touch,
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      paddingHorizontal: 10,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
    selected: {backgroundColor: colors.action, borderColor: colors.action},
    text: {flexShrink: 1},
  });

export default Choices;
