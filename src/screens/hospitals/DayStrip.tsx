import {useRef, type ComponentRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {Slot} from '../../../domain/hospitals/schemas';
import {addDays, type LocalDate} from '../../../domain/time';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {useDateFormat} from '../../language/useLanguage';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';

interface Props {
  firstDate: LocalDate;
  lastDate: LocalDate;
  slots: Slot[];
  value: LocalDate;
  onChange(date: LocalDate): void;
}

const daysFrom = (first: LocalDate, last: LocalDate): LocalDate[] =>
  first > last ? [] : [first, ...daysFrom(addDays(first, 1), last)];

const DayStrip = ({firstDate, lastDate, slots, value, onChange}: Props) => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const styles = useStyles(createStyles);
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);

  const availability = (date: LocalDate) => {
    const clinics = slots.filter(slot => slot.date === date);
    const count = clinics.reduce((sum, slot) => sum + slot.remaining, 0);
    if (count > 0) {
      return t('hospitals.slots.left', {count});
    }
    return t(
      clinics.length > 0 ? 'hospitals.slots.full' : 'hospitals.slots.closed',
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
      {daysFrom(firstDate, lastDate).map(date => {
        const chosen = date === value;
        const color = chosen ? 'onAction' : undefined;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={chosen}
            aria-label={`${format(date, 'day')}, ${availability(date)}`}
            onPress={() => onChange(date)}
            onLayout={({nativeEvent: {layout}}) =>
              chosen &&
              strip.current?.scrollTo({
                x: layout.x - layout.width * 2,
                animated: false,
              })
            }
            style={[styles.day, chosen && styles.chosen]}>
            <AppText kind="caption" color={color}>
              {date === firstDate ? t('common.today') : format(date, 'weekday')}
            </AppText>
            <AppText kind="heading" color={color}>
              {format(date, 'dayOfMonth')}
            </AppText>
            <AppText kind="caption" color={color}>
              {availability(date)}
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
    chosen: {backgroundColor: colors.action},
  });

export default DayStrip;
