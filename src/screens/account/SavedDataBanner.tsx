import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import type {Route} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectCanBypassSignIn} from '../../shared/redux/session';
import {useOnline} from '../../shared/utils/useOnline';

/** Offers the cached data while signing in is impossible. */
const SavedDataBanner = ({nextRoute}: {nextRoute: Route | undefined}) => {
  const {t} = useTranslation();
  const router = useRouter();
  const isOnline = useOnline();
  const canBypassSignIn = useAppSelector(state =>
    selectCanBypassSignIn(state, isOnline),
  );

  return (
    canBypassSignIn && (
      <Banner
        tone="info"
        icon="cellphone-check"
        text={t('account.signIn.outage')}
        action={{
          label: t('account.signIn.showSaved'),
          onPress: () =>
            nextRoute?.availableOffline
              ? router.replace(nextRoute)
              : router.back(),
        }}
      />
    )
  );
};

export default SavedDataBanner;
