import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import type {Material} from '../../../../domain/matters/matterSchemas';
import {MAX_ATTACHMENTS} from '../../../../domain/matters/rules';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import {photosAdded} from '../../../shared/redux/drafts';
import {useAppStore} from '../../../shared/redux/hooks';
import {useDevices} from '../../../shared/services/devices';
import type {PhotoSource} from '../../../shared/services/photoPicker';
import type {MaterialPhotos} from './useMaterialPhotos';

const SOURCES = [
  {source: 'camera', icon: 'camera-outline'},
  {source: 'library', icon: 'image-multiple-outline'},
] as const;

const AddPhotoButtons = ({
  material,
  photos: {application, remainingCount},
}: {
  material: Material;
  photos: MaterialPhotos;
}) => {
  const {t} = useTranslation();
  const store = useAppStore();
  const {photoPicker} = useDevices();
  const pickPhotos = useMutation({
    mutationFn: (source: PhotoSource) =>
      photoPicker.pickPhotos(source, remainingCount),
    onSuccess: ({photoIds}) => {
      const pendingPhotos = photoIds.map(id => ({
        id,
        applicationId: application.id,
        matterId: application.matterId,
        materialId: material.id,
        materialName: material.name,
      }));
      store.dispatch(photosAdded(pendingPhotos));
    },
  });
  const failure = pickPhotos.error ? 'unavailable' : pickPhotos.data?.failure;

  if (remainingCount <= 0) {
    return (
      <Banner
        tone="info"
        text={t('matters.photos.limitReached', {max: MAX_ATTACHMENTS})}
      />
    );
  }
  return (
    <>
      <ButtonRow>
        {SOURCES.map(({source, icon}) => (
          <Button
            key={source}
            kind="secondary"
            icon={icon}
            label={t(`matters.photos.${source}`)}
            accessibilityLabel={t(`matters.photos.${source}For`, {
              material: material.name,
            })}
            busy={pickPhotos.isPending && pickPhotos.variables === source}
            onPress={() => pickPhotos.mutate(source)}
          />
        ))}
      </ButtonRow>
      {failure && (
        <Banner
          tone="warning"
          text={t(`matters.photos.failure.${failure}`)}
          action={
            failure === 'camera_denied'
              ? {
                  label: t('matters.photos.openSettings'),
                  onPress: () => Linking.openSettings(),
                }
              : undefined
          }
        />
      )}
    </>
  );
};

export default AddPhotoButtons;
