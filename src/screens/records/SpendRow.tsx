import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MedicalSpend} from '../../../domain/records/schemas';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import {useDateFormat} from '../../language/useLanguage';
import {MEDICAL_SPEND} from '../../routes/records';
import {useRouter} from '../../routes/useRouter';
import {joinCaption} from '../../shared/utils/joinCaption';
import {useAmounts} from './useAmounts';

const SpendRow = ({spend}: {spend: MedicalSpend}) => {
  const {t} = useTranslation();
  const router = useRouter();
  const formatDate = useDateFormat();
  const {formatAmount} = useAmounts();
  return (
    <Row
      title={spend.place}
      caption={joinCaption(
        formatDate(spend.date, 'day'),
        t(`records.medical.category.${spend.category}`),
      )}
      trailing={
        <AppText
          kind="strong"
          color={spend.refunded ? 'secondary' : 'text'}
          style={spend.refunded && styles.refunded}>
          {formatAmount(spend.amountFen)}
        </AppText>
      }
      onPress={() => router.open(MEDICAL_SPEND, {id: spend.id})}>
      {spend.refunded && (
        <Chip tone="info" label={t('records.medical.refunded')} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  refunded: {textDecorationLine: 'line-through'},
});

export default memo(SpendRow);
