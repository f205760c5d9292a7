import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import Touchable from '../../components/Touchable';
import {BILLS} from '../../routes/bills';
import {BUSES} from '../../routes/buses';
import {HOSPITALS} from '../../routes/hospitals';
import {SERVICE_CATALOGUE} from '../../routes/matters';
import {RECORDS} from '../../routes/records';
import {useRouter} from '../../routes/useRouter';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';

const TILES = [
  {
    area: 'matters',
    to: SERVICE_CATALOGUE,
    icon: 'storefront-outline',
    tone: 'action',
    wide: true,
  },
  {
    area: 'hospitals',
    to: HOSPITALS,
    icon: 'hospital-building',
    tone: 'bad',
    wide: true,
  },
  {
    area: 'records',
    to: RECORDS,
    icon: 'folder-account-outline',
    tone: 'info',
    wide: false,
  },
  {
    area: 'bills',
    to: BILLS,
    icon: 'water-outline',
    tone: 'warning',
    wide: false,
  },
  {area: 'buses', to: BUSES, icon: 'bus', tone: 'good', wide: false},
] as const;

const Tiles = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const router = useRouter();
  return (
    <View style={styles.grid}>
      {TILES.map(tile => (
        <Touchable
          key={tile.area}
          onPress={() => router.open(tile.to)}
          style={tile.wide ? styles.wide : styles.narrow}>
          <Card style={styles.card}>
            <IconBadge icon={tile.icon} tone={tile.tone} />
            <View>
              <AppText kind="strong">{t(`home.tiles.${tile.area}`)}</AppText>
              {tile.wide && (
                <AppText kind="caption">
                  {t(`home.tileCaptions.${tile.area}`)}
                </AppText>
              )}
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = ({gap, type}: Theme) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap},
    wide: {flexGrow: 1, flexBasis: '40%', minWidth: type.strong.fontSize * 7},
    narrow: {
      flexGrow: 1,
      flexBasis: '25%',
      minWidth: type.strong.fontSize * 6.5,
    },
    card: {flexGrow: 1, gap: 8, padding: 14, paddingRight: 8},
  });

export default Tiles;
