import {useTranslation} from 'react-i18next';
import {maskMobile} from '../../../domain/account/mobile';
import {maskName} from '../../../domain/account/personName';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import LabeledValue from '../../components/LabeledValue';
import SectionTitle from '../../components/SectionTitle';
import {useAppSelector} from '../../shared/redux/hooks';
import {useMaskedIdFormat} from '../../shared/utils/useMaskedIdFormat';

/** Display only: the server adds the unmasked values at submission. */
const ApplicantCard = () => {
  const {t} = useTranslation();
  const formatMaskedId = useMaskedIdFormat();
  const user = useAppSelector(state => state.resident.user);
  return (
    user && (
      <>
        <SectionTitle title={t('matters.applicant.title')} />
        <Card>
          <LabeledValue
            label={t('matters.applicant.name')}
            value={maskName(user.realName ?? '')}
          />
          <LabeledValue
            label={t('matters.applicant.idNumber')}
            value={formatMaskedId(user.idNumberMasked)}
          />
          <LabeledValue
            label={t('matters.applicant.phone')}
            value={maskMobile(user.phone)}
          />
          <AppText kind="caption" color="good">
            {t('matters.applicant.help')}
          </AppText>
        </Card>
      </>
    )
  );
};

export default ApplicantCard;
