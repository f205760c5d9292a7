import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {formatMoney} from '../../../domain/money';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import {ErrorBanner} from '../../components/errorStates';
import {getVisibleData} from '../../components/queryStates';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import {useApplication, useSubmitApplication} from '../../network/applications';
import {APPLICATION, type REVIEW_APPLICATION} from '../../routes/matters';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {CATEGORY_ICONS} from './appearance';
import ApplicantCard from './ApplicantCard';
import {AnswerList, MaterialList} from './ApplicationContent';
import ApplicationPage from './ApplicationPage';
import OfficeVisitBanner from './OfficeVisitBanner';

/** Shows the server's copy of the draft, which is exactly what Submit sends. */
const ReviewScreen = ({route}: ScreenProps<typeof REVIEW_APPLICATION>) => {
  const {id} = route.params;
  const {t} = useTranslation();
  const router = useRouter();
  const query = useApplication(id);
  const {mutate, error, isPending} = useSubmitApplication();
  const submitApplication = () => mutate({id});

  // Also covers a 409: the refetch then shows that another phone submitted it.
  const isSubmitted = Boolean(query.data?.submittedAt);
  useEffect(() => {
    if (isSubmitted) {
      router.finishAt(APPLICATION, {id});
    }
  }, [isSubmitted, router, id]);

  return (
    <Screen
      title={t('matters.review.title')}
      footer={
        getVisibleData(query) && (
          <>
            <ErrorBanner error={error} onRetry={submitApplication} />
            <ButtonRow>
              <Button
                kind="secondary"
                label={t('matters.review.edit')}
                onPress={router.back}
              />
              <Button
                label={t('matters.review.submit')}
                busy={isPending}
                onPress={submitApplication}
              />
            </ButtonRow>
          </>
        )
      }>
      <ApplicationPage query={query}>
        {application => (
          <>
            <Rows>
              <Row
                icon={CATEGORY_ICONS[application.category]}
                title={application.matterName}
                caption={application.department}
              />
            </Rows>
            <OfficeVisitBanner matter={application.matter} />
            {application.feeFen > 0 && (
              <Banner
                tone="info"
                text={t('matters.review.feeNotice', {
                  amount: formatMoney(application.feeFen),
                })}
              />
            )}
            <ApplicantCard />
            <AnswerList application={application} />
            <MaterialList application={application} />
            <AppText kind="caption">
              {t('matters.review.declaration', {
                department: application.department,
              })}
            </AppText>
          </>
        )}
      </ApplicationPage>
    </Screen>
  );
};

export default ReviewScreen;
