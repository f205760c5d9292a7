import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Chip from '../../components/Chip';
import HotlineRow from '../../components/HotlineRow';
import {QueryFallback} from '../../components/queryStates';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {useRegion} from '../../network/home';
import {PRIVACY_NOTICE} from '../../routes/privacy';
import {useRouter} from '../../routes/useRouter';
import {APP_VERSION} from '../../version';

const AboutScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const regionQuery = useRegion();
  const region = regionQuery.data;
  return (
    <Screen title={t('account.profile.about')}>
      <Page>
        <BadgeCard icon="home-heart">
          <AppText kind="title" align="center">
            {t('common.appName')}
          </AppText>
          {region && (
            <AppText color="secondary" align="center">
              {t('privacy.about.tagline', {region: region.name})}
            </AppText>
          )}
          <Chip
            centered
            label={t('privacy.about.version', {version: APP_VERSION})}
          />
        </BadgeCard>
        <Rows>
          {region && (
            <Row
              icon="office-building-outline"
              title={t('privacy.about.operator')}
              caption={region.operator}
            />
          )}
          {region && (
            <Row
              icon="certificate-outline"
              title={t('privacy.about.filingNumber')}
              caption={region.filingNumber}
            />
          )}
          <Row
            icon="text-box-outline"
            title={t('privacy.notice.title')}
            onPress={() => router.open(PRIVACY_NOTICE)}
          />
        </Rows>
        <SectionTitle title={t('privacy.about.hotlines')} />
        {region ? (
          <Rows>
            <HotlineRow
              title={t('privacy.about.serviceHotline')}
              phoneNumber={region.serviceHotline}
            />
            <HotlineRow
              title={t('privacy.about.insurerHotline')}
              phoneNumber={region.insurerHotline}
            />
          </Rows>
        ) : (
          <QueryFallback query={regionQuery} />
        )}
      </Page>
    </Screen>
  );
};

export default AboutScreen;
