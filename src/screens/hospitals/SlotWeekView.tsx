import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  period as periods,
  type Slot,
  type SlotWeek,
} from '../../../domain/hospitals/schemas';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import StateCard from '../../components/StateCard';
import {useDateFormat} from '../../language/useLanguage';
import {addDays} from '../../../domain/time';
import {joinCaption} from '../../shared/utils/joinCaption';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import DayStrip from './DayStrip';
import DoctorInitials from './DoctorInitials';
import {useVisitWords} from './useVisitWords';

const NEARLY_FULL = 3;

interface Props {
  week: SlotWeek;
  slots: Slot[];
  renderAction(slot: Slot): ReactNode;
}

/** A department's days, and the chosen day's clinics by period. It starts on the first day with a free place. */
const SlotWeekView = ({week, slots, renderAction}: Props) => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const words = useVisitWords();
  const styles = useStyles(createStyles);
  const [date, setDate] = useState(
    () =>
      (slots.find(slot => slot.remaining > 0) ?? slots[0])?.date ??
      week.firstDate,
  );
  const {name, grade} = week.hospital;
  const thatDay = slots.filter(slot => slot.date === date);

  return (
    <>
      <View style={styles.top}>
        <View style={styles.hospital}>
          <AppText kind="caption">{name}</AppText>
          <Chip
            centered
            label={t('hospitals.grade', {grade, context: grade})}
          />
        </View>
        <DayStrip {...week} slots={slots} value={date} onChange={setDate} />
      </View>
      {thatDay.length === 0 && (
        <StateCard
          icon="calendar-remove-outline"
          title={t('hospitals.slots.noClinic')}
          text={t('hospitals.slots.noClinicHelp')}
        />
      )}
      {periods.options.map(period => {
        const clinics = thatDay.filter(slot => slot.period === period);
        const usualHours = clinics[0] && words.hours(clinics[0]);
        return usualHours ? (
          <Fragment key={period}>
            <SectionTitle
              title={t(`hospitals.period.${period}`)}
              note={usualHours}
            />
            <Rows>
              {clinics.map(slot => (
                <Row
                  key={slot.id}
                  leading={<DoctorInitials name={slot.doctor} />}
                  title={slot.doctor}
                  caption={joinCaption(
                    slot.doctorTitle,
                    words.fee(slot.feeFen),
                    words.hours(slot) !== usualHours && words.hours(slot),
                  )}
                  trailing={renderAction(slot)}>
                  <AppText
                    kind="caption"
                    color={
                      slot.remaining > NEARLY_FULL ? 'secondary' : 'warning'
                    }>
                    {slot.remaining > 0
                      ? t('hospitals.slots.left', {count: slot.remaining})
                      : t('hospitals.slots.full')}
                  </AppText>
                </Row>
              ))}
            </Rows>
          </Fragment>
        ) : null;
      })}
      <Banner
        tone="info"
        icon="clock-outline"
        text={t('hospitals.slots.nextRelease', {
          day: format(addDays(week.lastDate, 1), 'day'),
          time: format(week.nextReleaseAt, 'dayAndTime'),
        })}
      />
    </>
  );
};

const createStyles = ({colors, gutter, gap}: Theme) =>
  StyleSheet.create({
    top: {
      margin: -gutter,
      marginBottom: 0,
      paddingBottom: gap,
      gap,
      backgroundColor: colors.card,
    },
    hospital: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: gutter,
    },
  });

export default SlotWeekView;
