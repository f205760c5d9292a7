import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatLineName} from '../../../domain/buses/lineName';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {useLanguage} from '../../language/useLanguage';
import {joinCaption} from '../../shared/utils/joinCaption';
import type {Theme} from '../../styles/theme';
import {useStyles, useTheme} from '../../styles/ThemeProvider';
import LineBadge from './LineBadge';
import LiveText from './LiveText';
import {useBusText} from './useBusText';
import type {DisplayLine} from './useStopLines';

/** One line of a stop card, with its next bus. */
const ArrivalRow = ({line, onPress}: {line: DisplayLine; onPress(): void}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const styles = useStyles(createStyles);
  const {elder} = useTheme();
  const text = useBusText();
  const [next, following] = line.arrivals;

  const getStatusText = () => {
    if (!next) {
      return text.formatNoArrivals(line);
    }
    if (line.isOutdated) {
      return t('buses.arrival.outdated');
    }
    return joinCaption(
      next.live ? text.formatStopsAway(next) : t('buses.arrival.timetable'),
      following &&
        !elder &&
        t('buses.arrival.then', {time: text.formatArrivalTime(following)}),
    );
  };
  const title = t('buses.arrival.to', {headsign: line.headsign});
  const caption = joinCaption(
    line.dropOffOnly && t('buses.arrival.dropOffOnly'),
    getStatusText(),
  );
  const accessibilityLabel = joinCaption(
    formatLineName(line.line, language),
    title,
    next?.live && t('buses.arrival.live'),
    next && text.formatArrivalTime(next),
    caption,
  );

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.row}>
      <LineBadge line={line.line} />
      <View style={styles.content}>
        <View style={styles.description}>
          <AppText kind="strong">{title}</AppText>
          <AppText kind="caption">{caption}</AppText>
        </View>
        {next &&
          (next.live ? (
            <LiveText kind="heading" text={text.formatMinutes(next)} />
          ) : (
            <AppText
              kind="heading"
              color={line.isOutdated ? 'secondary' : 'text'}>
              {text.formatClockTime(next)}
            </AppText>
          ))}
      </View>
    </Touchable>
  );
};

const createStyles = ({touch, gap, type, isCompact}: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: touch,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: gap,
      rowGap: 4,
      paddingVertical: 10,
    },
    content: {
      flexGrow: 1,
      flexShrink: 1,
      // With large text, the description wraps below the badge.
      flexBasis: isCompact ? '100%' : 0,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 8,
    },
    description: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: type.strong.fontSize * 6,
      gap: 2,
    },
  });

export default ArrivalRow;
