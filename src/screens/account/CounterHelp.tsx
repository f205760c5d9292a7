import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import {useRegion} from '../../network/home';

/** For those who cannot use a face check. */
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
          hotline: region.serviceHotline,
        })}
      />
    </Rows>
  ) : null;
};

export default CounterHelp;
