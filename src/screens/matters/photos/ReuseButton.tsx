import {useTranslation} from 'react-i18next';
import type {ReusableMaterial} from '../../../../domain/matters/applicationSchemas';
import Button from '../../../components/Button';
import {ErrorBanner} from '../../../components/errorStates';
import {useDateFormat} from '../../../language/useLanguage';
import type {DraftReference} from '../../../network/applicationCache';
import {useReuseMaterial} from '../../../network/attachments';

const ReuseButton = ({
  draft,
  reusable,
}: {
  draft: DraftReference;
  reusable: ReusableMaterial;
}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {mutate, error, isPending} = useReuseMaterial(draft);
  const reuseMaterial = () => mutate(reusable);
  return (
    <>
      <Button
        kind="secondary"
        icon="history"
        label={t('matters.photos.reuse', {
          count: reusable.photoCount,
          matter: reusable.matterName,
          date: formatDate(reusable.submittedAt, 'fullDate'),
        })}
        busy={isPending}
        onPress={reuseMaterial}
      />
      <ErrorBanner error={error} onRetry={reuseMaterial} />
    </>
  );
};

export default ReuseButton;
