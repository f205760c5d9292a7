import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {accessKind, type AccessKind} from '../../../domain/privacy/schemas';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import {useDateFormat} from '../../language/useLanguage';
import {useAccessLog} from '../../network/privacy';

const KIND_STYLES = {
  sign_in: {icon: 'login-variant', tone: 'action'},
  record_read: {icon: 'eye-outline', tone: 'info'},
  data_sent: {icon: 'send-outline', tone: 'warning'},
} as const;

const AccessLogScreen = () => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const [kindFilter, setKindFilter] = useState<AccessKind>();
  const accessLog = useAccessLog(kindFilter);

  return (
    <Screen title={t('privacy.accessLog.title')}>
      <QueryList
        query={accessLog}
        items={accessLog.data}
        header={
          <SegmentedControl
            label={t('privacy.accessLog.filter')}
            values={[undefined, ...accessKind.options]}
            selectedValue={kindFilter}
            getLabel={kind =>
              t(kind ? `privacy.accessLog.kinds.${kind}` : 'common.all')
            }
            onChange={setKindFilter}
          />
        }
        getSection={({at}) => ({title: formatDate(at, 'fullDate')})}
        empty={{
          icon: 'history',
          title: t('privacy.accessLog.empty'),
          text: t('privacy.accessLog.emptyHelp'),
        }}>
        {({kind, description, at}) => (
          <Row
            {...KIND_STYLES[kind]}
            title={description}
            caption={formatDate(at, 'time')}
          />
        )}
      </QueryList>
    </Screen>
  );
};

export default AccessLogScreen;
