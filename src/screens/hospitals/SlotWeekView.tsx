import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  period as periodSchema,
  type Slot,
  type SlotWeek,
} from '../../../domain/hospitals/schemas';
import type {LocalDate} from '../../../domain/time';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import StateCard from '../../components/StateCard';
import {joinCaption} from '../../shared/utils/joinCaption';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import DayStrip from './DayStrip';
import DoctorInitials from './DoctorInitials';
import NextReleaseBanner from './NextReleaseBanner';
import SlotFeeAndCount from './SlotFeeAndCount';
import {useVisitFormatter} from './useVisitFormatter';

interface PeriodProps {
  slots: Slot[];
  renderAction(slot: Slot): ReactNode;
}

const PeriodSlots = ({slots, renderAction}: PeriodProps) => {
  const {t} = useTranslation();
  const {formatHours} = useVisitFormatter();
  const [firstSlot] = slots;
  if (!firstSlot) {
    return null;
  }
  const defaultHours = formatHours(firstSlot);
  return (
    <>
      <SectionTitle
        title={t(`hospitals.period.${firstSlot.period}`)}
        note={defaultHours}
      />
      <Rows>
        {slots.map(slot => (
          <Row
            key={slot.id}
            leading={<DoctorInitials name={slot.doctor} />}
            title={slot.doctor}
            caption={joinCaption(
              slot.doctorTitle,
              formatHours(slot) !== defaultHours && formatHours(slot),
            )}
            trailing={renderAction(slot)}>
            <SlotFeeAndCount slot={slot} />
          </Row>
        ))}
      </Rows>
    </>
  );
};

interface Props extends PeriodProps {
  week: SlotWeek;
  /** Defaults to the first date with a free place. */
  initialDate?: LocalDate;
  /** The slots whose free places each date's total includes. Defaults to `slots`. */
  countedSlots?: Slot[];
  /** Rendered above the slots. */
  children?: ReactNode;
}

/** A department's dates, and the selected date's `slots` grouped by period. */
const SlotWeekView = ({
  week,
  slots,
  initialDate,
  countedSlots = slots,
  renderAction,
  children,
}: Props) => {
  const {t} = useTranslation();
  const formatter = useVisitFormatter();
  const styles = useStyles(createStyles);
  const defaultSlot = slots.find(slot => slot.remaining > 0) ?? slots[0];
  const [date, setDate] = useState(
    initialDate ?? defaultSlot?.date ?? week.firstDate,
  );
  const {name, grade} = week.hospital;
  const ageLimits = formatter.formatAgeLimits(week.department);
  const slotsOnDate = slots.filter(slot => slot.date === date);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.hospital}>
          <AppText kind="caption">{name}</AppText>
          <Chip
            centered
            label={t('hospitals.grade', {grade, context: grade})}
          />
          {ageLimits ? (
            <Chip centered tone="warning" label={ageLimits} />
          ) : null}
        </View>
        <DayStrip
          {...week}
          slots={slots}
          countedSlots={countedSlots}
          value={date}
          onChange={setDate}
        />
      </View>
      {children}
      {slotsOnDate.length === 0 && (
        <StateCard
          icon="calendar-remove-outline"
          title={t('hospitals.slots.noClinic')}
          text={t('hospitals.slots.noClinicHelp')}
        />
      )}
      {periodSchema.options.map(period => (
        <PeriodSlots
          key={period}
          slots={slotsOnDate.filter(slot => slot.period === period)}
          renderAction={renderAction}
        />
      ))}
      <NextReleaseBanner window={week} />
    </>
  );
};

const createStyles = ({colors, gutter, gap}: Theme) =>
  StyleSheet.create({
    header: {
      margin: -gutter,
      marginBottom: 0,
      paddingVertical: gap,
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
