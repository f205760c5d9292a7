import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApplicationDetail} from '../../../domain/matters/applicationSchemas';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {ErrorBanner} from '../../components/errorStates';
import Inset from '../../components/Inset';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import StateCard from '../../components/StateCard';
import {
  useApplication,
  useSupplementApplication,
} from '../../network/applications';
import type {SUPPLEMENT} from '../../routes/matters';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {joinCaption} from '../../shared/utils/joinCaption';
import ApplicationPage from './ApplicationPage';
import MaterialEditor from './photos/MaterialEditor';
import {useMaterialPhotos} from './photos/useMaterialPhotos';

interface Props {
  application: ApplicationDetail;
  resubmission: {error: unknown; isPending: boolean};
  onResubmit(): void;
}

const SupplementForm = ({application, resubmission, onResubmit}: Props) => {
  const {t} = useTranslation();
  const {materials} = application;
  const requestedMaterials = materials.filter(({requested}) => requested);
  const photos = useMaterialPhotos(
    application,
    application.attachments,
    requestedMaterials,
  );
  const [hasAttempted, setHasAttempted] = useState(false);

  const getValidationError = () => {
    const invalidMaterial = materials.find(photos.getError);
    if (invalidMaterial) {
      return joinCaption(
        invalidMaterial.name,
        photos.getError(invalidMaterial),
      );
    }
    const hasNewPhoto = application.attachments.some(
      ({submitted}) => !submitted,
    );
    return hasNewPhoto ? undefined : t('matters.supplement.addAnyPhoto');
  };
  const validationError = getValidationError();

  const validateAndResubmit = () => {
    setHasAttempted(true);
    if (!validationError) {
      onResubmit();
    }
  };

  return (
    <Screen
      title={t('matters.supplement.title')}
      footer={
        <>
          {hasAttempted && validationError && (
            <Banner tone="bad" text={validationError} />
          )}
          <ErrorBanner
            error={resubmission.error}
            onRetry={validateAndResubmit}
          />
          <Button
            label={t('matters.supplement.resubmit')}
            busy={resubmission.isPending}
            onPress={validateAndResubmit}
          />
        </>
      }>
      <Page>
        <Inset accessible tone="warning">
          <AppText kind="label" color="warning">
            {t('matters.supplement.request')}
          </AppText>
          <AppText>
            {application.comments ?? t('matters.supplement.defaultRequest')}
          </AppText>
        </Inset>
        {materials.map(material => (
          <MaterialEditor
            key={material.id}
            material={material}
            photos={photos}
          />
        ))}
      </Page>
    </Screen>
  );
};

const SupplementScreen = ({route}: ScreenProps<typeof SUPPLEMENT>) => {
  const {id} = route.params;
  const {t} = useTranslation();
  const router = useRouter();
  const query = useApplication(id);
  const resubmission = useSupplementApplication();

  return query.data?.status === 'supplement_requested' ? (
    <SupplementForm
      application={query.data}
      resubmission={resubmission}
      onResubmit={() => resubmission.mutate({id}, {onSuccess: router.back})}
    />
  ) : (
    <Screen title={t('matters.supplement.title')}>
      <ApplicationPage query={query}>
        {() => (
          <StateCard
            icon="file-check-outline"
            title={t('matters.supplement.closed')}
            action={{
              label: t('matters.form.viewApplication'),
              onPress: router.back,
            }}
          />
        )}
      </ApplicationPage>
    </Screen>
  );
};

export default SupplementScreen;
