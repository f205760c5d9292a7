import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import SectionTitle from '../../components/SectionTitle';
import Touchable from '../../components/Touchable';
import {useRouter} from '../../routes/useRouter';
import type {Theme} from '../../styles/theme';
import {useStyles} from '../../styles/ThemeProvider';
import {FEATURES, type FeatureId} from './features';

const SHORTCUT_IDS: FeatureId[] = [
  'socialInsurance',
  'providentFund',
  'violations',
  'mobileTopUp',
];

const Shortcuts = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const router = useRouter();
  return (
    <>
      <SectionTitle title={t('home.shortcuts')} />
      <Card style={styles.grid}>
        {SHORTCUT_IDS.map(id => (
          <Touchable
            key={id}
            onPress={() => router.open(FEATURES[id].route)}
            style={styles.cell}>
            <Icon name={FEATURES[id].icon} color="action" scale={1.15} />
            <AppText
              kind="caption"
              color="text"
              align="center"
              style={styles.label}>
              {t(`home.features.${id}`)}
            </AppText>
          </Touchable>
        ))}
      </Card>
    </>
  );
};

const createStyles = ({textScale, type}: Theme) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 4},
    label: {maxWidth: type.caption.fontSize * 5},
    cell: {
      flexGrow: 1,
      flexBasis: textScale > 1 ? '50%' : '25%',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 4,
      paddingVertical: 12,
    },
  });

export default memo(Shortcuts);
