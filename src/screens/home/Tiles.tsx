import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconBadge from '../../components/IconBadge';
import Touchable from '../../components/Touchable';
import {useRouter} from '../../routes/useRouter';
import type {Theme} from '../../styles/theme';
import {useStyles, useTheme} from '../../styles/ThemeProvider';
import {FEATURES} from './features';

const GRID_TILES = [
  {area: 'matters', isWide: true},
  {area: 'hospitals', isWide: true},
  {area: 'records', isWide: false},
  {area: 'bills', isWide: false},
  {area: 'buses', isWide: false},
] as const;

const LIST_AREAS = [
  'hospitals',
  'records',
  'bills',
  'buses',
  'matters',
] as const;

export const TileGrid = memo(() => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const router = useRouter();
  return (
    <View style={styles.grid}>
      {GRID_TILES.map(({area, isWide}) => {
        const {route, icon, tone} = FEATURES[area];
        return (
          <Touchable
            key={area}
            onPress={() => router.open(route)}
            style={isWide ? styles.wideCell : styles.narrowCell}>
            <Card style={styles.gridCard}>
              <IconBadge icon={icon} tone={tone} />
              <View style={styles.gridText}>
                <AppText kind="strong">{t(`home.tiles.${area}`)}</AppText>
                {isWide && (
                  <AppText kind="caption">
                    {t(`home.tileCaptions.${area}`)}
                  </AppText>
                )}
              </View>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
});

/** Elder mode's single column of tiles. */
export const TileList = memo(() => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {isCompact} = useTheme();
  const router = useRouter();
  return LIST_AREAS.map(area => {
    const {route, icon, tone} = FEATURES[area];
    return (
      <Touchable key={area} onPress={() => router.open(route)}>
        <Card style={styles.listCard}>
          <IconBadge icon={icon} tone={tone} />
          <View style={styles.listText}>
            <AppText kind="title">{t(`home.tiles.${area}`)}</AppText>
            <AppText kind="caption">{t(`home.tileCaptions.${area}`)}</AppText>
          </View>
          {!isCompact && <Icon name="chevron-right" scale={0.9} />}
        </Card>
      </Touchable>
    );
  });
});

const createStyles = ({gap, isCompact, type}: Theme) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap},
    wideCell: {
      flexGrow: 1,
      flexBasis: '40%',
      minWidth: type.strong.fontSize * 7,
    },
    narrowCell: {
      flexGrow: 1,
      flexBasis: '25%',
      minWidth: type.strong.fontSize * 5.4,
    },
    gridCard: {
      flexGrow: 1,
      flexDirection: isCompact ? 'row' : 'column',
      alignItems: isCompact ? 'center' : 'stretch',
      gap: 8,
      padding: 14,
      paddingRight: 6,
    },
    gridText: {flexShrink: 1},
    listCard: {flexDirection: 'row', alignItems: 'center', paddingVertical: 10},
    listText: {flex: 1},
  });
