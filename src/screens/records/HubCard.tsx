import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon, {type IconName} from '../../components/Icon';
import IconBadge from '../../components/IconBadge';
import {getVisibleData} from '../../components/queryStates';
import Touchable from '../../components/Touchable';
import {getClientError} from '../../network/apiError';
import type {OnDemandQuery} from '../../network/useOnDemandQuery';
import {joinCaption} from '../../shared/utils/joinCaption';
import {useOnline} from '../../shared/utils/useOnline';
import type {Theme, Tone} from '../../styles/theme';
import {useStyles, useTheme} from '../../styles/ThemeProvider';
import {useRecordText} from './useRecordText';

interface Props<Data> {
  title: string;
  icon: IconName;
  tone: Tone;
  query: OnDemandQuery<Data>;
  /** Replaces the record while the user may not read it. */
  lockedText?: string;
  getHeadline(data: Data): {figure?: string; label: string};
  onPress(): void;
}

/** Has its own loading, offline and error states, so that one holder's outage affects only its card. */
const HubCard = <Data extends {asOf: string}>({
  title,
  icon,
  tone,
  query,
  lockedText,
  getHeadline,
  onPress,
}: Props<Data>) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {formatAsOf} = useRecordText();
  const isOnline = useOnline();
  const {isCompact} = useTheme();

  const data = lockedText ? undefined : getVisibleData(query);
  const headline = data && getHeadline(data);
  const hasFailed =
    !lockedText && isOnline && Boolean(query.error) && !query.isFetching;

  const getPlaceholder = () => {
    if (hasFailed) {
      return getClientError(query.error)?.reason ?? t('common.unavailable');
    }
    return isOnline || query.isRestoring
      ? t('common.loading')
      : t('records.hub.notSaved');
  };

  return (
    <Card>
      <Touchable
        onPress={onPress}
        style={[styles.row, !lockedText && !hasFailed && styles.loadedHeight]}>
        {!isCompact && <IconBadge icon={icon} tone={tone} />}
        <View style={styles.text}>
          <AppText kind="strong">{title}</AppText>
          <AppText kind="caption">
            {lockedText ?? headline?.label ?? getPlaceholder()}
          </AppText>
          {headline?.figure ? (
            <AppText kind={isCompact ? 'heading' : 'title'}>
              {headline.figure}
            </AppText>
          ) : null}
          {data && (
            <AppText kind="caption" color={hasFailed ? 'warning' : undefined}>
              {joinCaption(
                formatAsOf(data.asOf),
                hasFailed && t('records.hub.notRefreshed'),
              )}
            </AppText>
          )}
        </View>
        {!isCompact && (
          <Icon
            name={lockedText ? 'lock-outline' : 'chevron-right'}
            scale={0.9}
          />
        )}
      </Touchable>
      {hasFailed && (
        <Button
          kind="secondary"
          label={t('common.retry')}
          accessibilityLabel={joinCaption(t('common.retry'), title)}
          onPress={query.refetch}
        />
      )}
    </Card>
  );
};

const createStyles = ({gap, type}: Theme) =>
  StyleSheet.create({
    // Reserved while loading, so that the cards do not shift as responses arrive.
    loadedHeight: {
      minHeight:
        type.strong.lineHeight +
        type.title.lineHeight +
        2 * type.caption.lineHeight,
    },
    row: {flexDirection: 'row', alignItems: 'center', gap},
    text: {flex: 1},
  });

export default HubCard;
