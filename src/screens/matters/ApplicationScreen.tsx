import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ApplicationDetail} from '../../../domain/matters/applicationSchemas';
import {isFinal, isUnsuccessful} from '../../../domain/matters/timeline';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Inset from '../../components/Inset';
import {getVisibleData} from '../../components/queryStates';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useDateFormat} from '../../language/useLanguage';
import {useApplication} from '../../network/applications';
import type {APPLICATION} from '../../routes/matters';
import type {ScreenProps} from '../../routes/route';
import {joinCaption} from '../../shared/utils/joinCaption';
import {STATUS_TONES} from './appearance';
import {AnswerList, MaterialList} from './ApplicationContent';
import ApplicationPage from './ApplicationPage';
import FeeRow from './FeeRow';
import OfficeVisitBanner from './OfficeVisitBanner';
import StatusTimeline from './StatusTimeline';
import {useApplicationActions} from './useApplicationActions';

const SummaryCard = ({application}: {application: ApplicationDetail}) => {
  const {status, referenceNo, dueDate, result} = application;
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const isWithOffice = status === 'submitted' || status === 'accepted';
  const statusLabel = t(`matters.status.${status}`);
  useAnnouncement(statusLabel);
  return (
    <Card>
      <Chip tone={STATUS_TONES[status]} label={statusLabel} />
      <View>
        <AppText kind="heading">{application.matterName}</AppText>
        <AppText selectable kind="caption">
          {joinCaption(
            application.department,
            referenceNo &&
              t('matters.application.referenceNo', {number: referenceNo}),
          )}
        </AppText>
      </View>
      {isWithOffice && (
        <Inset accessible>
          {dueDate ? (
            <>
              <AppText kind="caption" align="center">
                {t('matters.application.dueDate')}
              </AppText>
              <AppText kind="title" align="center">
                {formatDate(dueDate, 'fullDate')}
              </AppText>
            </>
          ) : (
            <AppText>{t('matters.application.awaitingAcceptance')}</AppText>
          )}
        </Inset>
      )}
      {result && (
        <>
          <Inset tone="good">
            <AppText kind="strong" color="good">
              {result.title}
            </AppText>
          </Inset>
          <View accessible>
            <AppText kind="caption">
              {t('matters.application.collection')}
            </AppText>
            <AppText selectable>{result.collection}</AppText>
          </View>
        </>
      )}
      {!isFinal(status) && <OfficeVisitBanner matter={application.matter} />}
      {isUnsuccessful(status) && (
        <Inset>
          <AppText>{t('matters.application.applyAgainHelp')}</AppText>
        </Inset>
      )}
    </Card>
  );
};

const ApplicationScreen = ({route}: ScreenProps<typeof APPLICATION>) => {
  const {t} = useTranslation();
  const query = useApplication(route.params.id);
  const {footer, dialog} = useApplicationActions(getVisibleData(query));
  return (
    <Screen title={t('matters.application.title')} footer={footer}>
      <ApplicationPage query={query}>
        {application => (
          <>
            <SummaryCard application={application} />
            <FeeRow application={application} />
            <SectionTitle title={t('matters.application.progress')} />
            <StatusTimeline timeline={application.timeline} />
            <MaterialList application={application} />
            <AnswerList application={application} />
          </>
        )}
      </ApplicationPage>
      {dialog}
    </Screen>
  );
};

export default ApplicationScreen;
