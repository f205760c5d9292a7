import {useRef, type ComponentRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {listDates} from '../../../domain/hospitals/rules';
import type {Slot} from '../../../domain/hospitals/schemas';
import type {LocalDate} from '../../../domain/time';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {useDateFormat} from '../../language/useLanguage';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';

interface Props {
  firstDate: LocalDate;
  lastDate: LocalDate;
  slots: Slot[];
  countedSlots: Slot[];
  value: LocalDate;
  onChange(date: LocalDate): void;
}

const DayStrip = ({
  firstDate,
  lastDate,
  slots,
  countedSlots,
  value,
  onChange,
}: Props) => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const styles = useStyles(createStyles);
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);

  const describeAvailability = (date: LocalDate) => {
    const count = countedSlots
      .filter(slot => slot.date === date)
      .reduce((sum, slot) => sum + slot.remaining, 0);
    if (count > 0) {
      return t('hospitals.slots.left', {count});
    }
    return t(
      slots.some(slot => slot.date === date)
        ? 'hospitals.slots.full'
        : 'hospitals.slots.closed',
    );
  };

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('hospitals.slots.day')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}>
      {listDates(firstDate, lastDate).map(date => {
        const isSelected = date === value;
        const color = isSelected ? 'onAction' : undefined;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${format(date, 'day')}, ${describeAvailability(date)}`}
            onPress={() => onChange(date)}
            onLayout={({nativeEvent: {layout}}) =>
              isSelected &&
              strip.current?.scrollTo({
                x: layout.x - layout.width * 2,
                animated: false,
              })
            }
            style={[styles.day, isSelected && styles.selected]}>
            <AppText kind="caption" color={color}>
              {date === firstDate ? t('common.today') : format(date, 'weekday')}
            </AppText>
            <AppText kind="heading" color={color}>
              {format(date, 'dayOfMonth')}
            </AppText>
            <AppText kind="caption" color={color}>
              {describeAvailability(date)}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const createStyles = ({colors, gutter, radius}: Theme) =>
  StyleSheet.create({
    strip: {gap: 6, paddingHorizontal: gutter},
    day: {
      minWidth: 60,
      alignItems: 'center',
      padding: 7,
      borderRadius: radius.control,
      backgroundColor: colors.inset,
    },
    selected: {backgroundColor: colors.action},
  });

export default DayStrip;
