import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Violation} from '../../../domain/records/schemas';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import {useDateFormat} from '../../language/useLanguage';
import {joinCaption} from '../../shared/utils/joinCaption';
import {useAmounts} from './useAmounts';

const ViolationRow = ({violation}: {violation: Violation}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {formatAmount} = useAmounts();
  const {offence, date, place, fineFen, points, handled} = violation;
  return (
    <Row title={offence} caption={formatDate(date, 'fullMoment')}>
      <AppText kind="caption">{place}</AppText>
      <View style={styles.penalty}>
        <AppText style={styles.penaltyText}>
          {joinCaption(
            t('records.violations.fine', {amount: formatAmount(fineFen)}),
            t('records.violations.points', {count: points}),
          )}
        </AppText>
        {handled ? (
          <Chip tone="good" label={t('records.violations.handled')} />
        ) : (
          <Chip tone="bad" label={t('records.violations.unhandled')} />
        )}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  penalty: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
  },
  penaltyText: {flexGrow: 1, flexShrink: 1},
});

export default ViolationRow;
