import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import AppText from '../../components/AppText';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';

const SYMBOL_MODULES = 21;
const QUIET_ZONE_MODULES = 4;
/** A fractional module size leaves anti-aliased seams between the rows. */
const MODULE_SIZE = 7;
const IMAGE_SIZE = (SYMBOL_MODULES + 2 * QUIET_ZONE_MODULES) * MODULE_SIZE;

export const formatCheckInCode = (code: string) =>
  `${code.slice(0, 4)} ${code.slice(4)}`;

/** Black on white with a quiet zone in every theme, because that is what scanners read. */
const CheckInCode = ({code}: {code: string}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t('hospitals.visit.qrCode')}>
        <QRCode
          value={code}
          size={IMAGE_SIZE}
          // The library measures `quietZone` on the scale at which the symbol alone is `size` wide.
          quietZone={(IMAGE_SIZE * QUIET_ZONE_MODULES) / SYMBOL_MODULES}
          color="black"
          backgroundColor="white"
        />
      </View>
      <AppText selectable kind="heading" align="center" style={styles.code}>
        {formatCheckInCode(code)}
      </AppText>
      <AppText kind="caption" align="center">
        {t('hospitals.visit.showCode')}
      </AppText>
    </View>
  );
};

const createStyles = ({colors, gap}: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      gap: 2,
      paddingBottom: gap,
      borderBottomWidth: 1,
      borderBottomColor: colors.line,
    },
    code: {letterSpacing: 2},
  });

export default CheckInCode;
