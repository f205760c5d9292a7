import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import AppText from '../../components/AppText';

export const formatCheckInCode = (code: string) =>
  `${code.slice(0, 4)} ${code.slice(4)}`;

/** Black on white with a quiet zone in every theme, because that is what scanners read. */
const CheckInCode = ({code}: {code: string}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t('hospitals.visit.qrCode')}>
        <QRCode
          value={code}
          size={208}
          quietZone={40}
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

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: 2},
  code: {letterSpacing: 2},
});

export default CheckInCode;
