import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {billType} from '../../../domain/bills/schemas';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import Touchable from '../../components/Touchable';
import {BILL} from '../../routes/bills';
import {useRouter} from '../../routes/useRouter';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import {BILL_ICONS} from './billIcons';

const BillTypeTiles = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const router = useRouter();
  return (
    <View style={styles.grid}>
      {billType.options.map(type => (
        <Touchable
          key={type}
          onPress={() => router.open(BILL, {type})}
          style={styles.tile}>
          <Card style={styles.card}>
            <IconBadge {...BILL_ICONS[type]} />
            <AppText kind="strong" style={styles.label}>
              {t(`bills.type.${type}`)}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = ({gap, isCompact, type}: Theme) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap},
    tile: {flexGrow: 1, flexBasis: '40%', minWidth: type.strong.fontSize * 7},
    card: {
      flexGrow: 1,
      gap: 8,
      ...(isCompact && {
        flexDirection: 'row',
        alignItems: 'center',
      }),
    },
    label: {flexShrink: 1},
  });

export default BillTypeTiles;
