import {useTranslation} from 'react-i18next';
import HotlineRow from '../../components/HotlineRow';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import {useRegion} from '../../network/home';

/** Directs users who cannot complete a face check to the service counter. */
const CounterHelp = () => {
  const {t} = useTranslation();
  const region = useRegion().data;
  return region ? (
    <Rows>
      <Row
        icon="account-tie-outline"
        title={t('account.verify.counter')}
        caption={t('account.verify.counterHelp', {
          counter: region.serviceCounter,
        })}
      />
      <HotlineRow
        title={t('privacy.about.serviceHotline')}
        phoneNumber={region.serviceHotline}
      />
    </Rows>
  ) : null;
};

export default CounterHelp;
