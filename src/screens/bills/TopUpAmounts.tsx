import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TOP_UP_AMOUNTS_FEN} from '../../../domain/bills/rules';
import {formatMoney} from '../../../domain/money';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';

export interface TopUpAmountsProps {
  selectedFen: number | undefined;
  onSelect(amountFen: number): void;
}

/** Equal-sized tiles, so that no amount looks like the default. */
const TopUpAmounts = ({selectedFen, onSelect}: TopUpAmountsProps) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const label = t('bills.topUpAmount');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {TOP_UP_AMOUNTS_FEN.map(amountFen => {
          const isSelected = amountFen === selectedFen;
          return (
            <Touchable
              key={amountFen}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(amountFen)}
              style={[styles.tile, isSelected && styles.selectedTile]}>
              {isSelected && <Icon name="check" color="onAction" />}
              <AppText kind="heading" color={isSelected ? 'onAction' : 'text'}>
                {formatMoney(amountFen)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const createStyles = ({colors, gap, radius, touch, type}: Theme) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    tile: {
      flexGrow: 1,
      flexBasis: '40%',
      minWidth: type.heading.fontSize * 6,
      minHeight: touch + gap,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      borderRadius: radius.control,
      backgroundColor: colors.inset,
    },
    selectedTile: {backgroundColor: colors.action},
  });

export default TopUpAmounts;
