import {useTranslation} from 'react-i18next';
import type {MedicalSpend} from '../../../domain/records/schemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Inset from '../../components/Inset';
import LabeledValue from '../../components/LabeledValue';
import {QueryFallback} from '../../components/queryStates';
import {usePhoneCall} from '../../components/usePhoneCall';
import {useDateFormat} from '../../language/useLanguage';
import {useRegion} from '../../network/home';
import {useAmounts} from './useAmounts';

interface Props {
  spend: MedicalSpend;
  onClose(): void;
}

const DisputeDialog = ({spend, onClose}: Props) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {formatAmount} = useAmounts();
  const region = useRegion();
  const hotline = region.data?.insurerHotline;
  const {startCall, failureBanner} = usePhoneCall(hotline ?? '');

  return (
    <Dialog title={t('records.spend.disputeTitle')} onClose={onClose}>
      <AppText>{t('records.spend.disputeHelp')}</AppText>
      {hotline ? (
        <Inset accessible>
          <AppText kind="caption" align="center">
            {t('records.spend.hotline')}
          </AppText>
          <AppText selectable kind="title" align="center">
            {hotline}
          </AppText>
        </Inset>
      ) : (
        <QueryFallback query={region} />
      )}
      <LabeledValue
        label={t('records.spend.date')}
        value={formatDate(spend.date, 'fullMoment')}
      />
      <LabeledValue label={t('records.spend.place')} value={spend.place} />
      <LabeledValue
        label={t('records.spend.amount')}
        value={formatAmount(spend.amountFen)}
      />
      {failureBanner}
      {hotline !== undefined && (
        <Button
          icon="phone-outline"
          label={t('common.call', {phoneNumber: hotline})}
          onPress={startCall}
        />
      )}
      <Button kind="secondary" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
};

export default DisputeDialog;
