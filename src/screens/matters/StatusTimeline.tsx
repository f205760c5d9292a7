import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TimelineEntry} from '../../../domain/matters/applicationSchemas';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Inset from '../../components/Inset';
import {useDateFormat} from '../../language/useLanguage';
import type {Theme} from '../../styles/theme';
import {useStyles, useTheme} from '../../styles/ThemeProvider';
import {STATUS_TONES} from './appearance';

const MARKER_SIZE = 22;

/** Renders `timeline`, which is oldest first, with the newest entry on top. */
const StatusTimeline = ({timeline}: {timeline: TimelineEntry[]}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {colors, tints} = useTheme();
  const formatDate = useDateFormat();

  const renderEntry = (
    {status, at, comments}: TimelineEntry,
    index: number,
  ) => {
    const tone = STATUS_TONES[status];
    const isOldest = index === 0;
    const isNewest = index === timeline.length - 1;
    const isResubmission = status === 'submitted' && !isOldest;
    return (
      <View key={index} accessible style={styles.entry}>
        <View style={styles.markerColumn}>
          <View
            style={[styles.marker, isNewest && {backgroundColor: tints[tone]}]}>
            <View
              style={[styles.dot, isNewest && {backgroundColor: colors[tone]}]}
            />
          </View>
          {!isOldest && <View style={styles.connector} />}
        </View>
        <View style={[styles.text, !isOldest && styles.spaced]}>
          <AppText kind="strong">
            {t(
              isResubmission
                ? 'matters.application.resubmitted'
                : `matters.status.${status}`,
            )}
          </AppText>
          <AppText kind="caption">{formatDate(at, 'fullMoment')}</AppText>
          {comments ? (
            <Inset tone={isNewest ? tone : 'secondary'} style={styles.comments}>
              <AppText>{comments}</AppText>
            </Inset>
          ) : null}
        </View>
      </View>
    );
  };

  return <Card style={styles.card}>{timeline.map(renderEntry).reverse()}</Card>;
};

const createStyles = ({colors, gap, gutter, type}: Theme) =>
  StyleSheet.create({
    card: {gap: 0},
    entry: {flexDirection: 'row', gap},
    markerColumn: {
      alignItems: 'center',
      paddingTop: (type.strong.lineHeight - MARKER_SIZE) / 2,
    },
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderRadius: MARKER_SIZE,
      padding: 4,
    },
    dot: {flex: 1, borderRadius: MARKER_SIZE, backgroundColor: colors.brand},
    connector: {flex: 1, width: 2, backgroundColor: colors.line},
    text: {flex: 1, gap: 2},
    spaced: {paddingBottom: gutter},
    comments: {marginTop: 6},
  });

export default StatusTimeline;
