import {useTranslation} from 'react-i18next';
import {getCancelDeadline} from '../../../domain/hospitals/rules';
import type {LocalDate} from '../../../domain/time';
import Banner from '../../components/Banner';
import LabeledValue from '../../components/LabeledValue';
import {useDateFormat} from '../../language/useLanguage';
import {useNow} from '../../shared/utils/useNow';

/** Shown before a place is taken: the cancellation deadline, or a warning that it has passed. */
const CancellationTerms = ({visitDate}: {visitDate: LocalDate}) => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const deadline = getCancelDeadline(visitDate);
  return useNow() < deadline ? (
    <LabeledValue
      label={t('hospitals.visit.cancelUntil')}
      value={format(deadline, 'dayAndTime')}
    />
  ) : (
    <Banner tone="warning" text={t('hospitals.confirm.cannotCancel')} />
  );
};

export default CancellationTerms;
