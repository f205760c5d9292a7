import {useTranslation} from 'react-i18next';
import Page from '../../components/Page';
import {QueryFallback} from '../../components/queryStates';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {useConsents} from '../../network/privacy';
import {
  ACCESS_LOG,
  DATA_EXPORT,
  DELETE_ACCOUNT,
  PRIVACY_NOTICE,
} from '../../routes/privacy';
import {useRouter} from '../../routes/useRouter';
import ConsentRow from './ConsentRow';

const CONSENT_KINDS = ['face_check', 'health_data', 'child_data'] as const;

const LINKS = [
  {name: 'accessLog', route: ACCESS_LOG, icon: 'history'},
  {name: 'export', route: DATA_EXPORT, icon: 'tray-arrow-down'},
  {name: 'notice', route: PRIVACY_NOTICE, icon: 'text-box-outline'},
  {name: 'deletion', route: DELETE_ACCOUNT, icon: 'account-remove-outline'},
] as const;

const PrivacyScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const consentsQuery = useConsents();
  const consents = consentsQuery.data;
  return (
    <Screen title={t('privacy.title')}>
      <Page>
        <SectionTitle title={t('privacy.yourConsents')} />
        {consents ? (
          <Rows>
            {CONSENT_KINDS.map(kind => (
              <ConsentRow
                key={kind}
                kind={kind}
                consent={consents.find(consent => consent.kind === kind)}
              />
            ))}
          </Rows>
        ) : (
          <QueryFallback query={consentsQuery} />
        )}
        <SectionTitle title={t('privacy.yourData')} />
        <Rows>
          {LINKS.map(({name, route, icon}) => (
            <Row
              key={name}
              icon={icon}
              tone={name === 'deletion' ? 'bad' : 'action'}
              title={t(`privacy.${name}.title`)}
              caption={t(`privacy.${name}.caption`)}
              onPress={() => router.open(route)}
            />
          ))}
        </Rows>
      </Page>
    </Screen>
  );
};

export default PrivacyScreen;
