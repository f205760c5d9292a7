import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReusableMaterial} from '../../../../domain/matters/applicationSchemas';
import type {Material} from '../../../../domain/matters/matterSchemas';
import {canRemoveAttachment} from '../../../../domain/matters/rules';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Icon from '../../../components/Icon';
import {useAnnouncement} from '../../../components/useAnnouncement';
import AddPhotoButtons from './AddPhotoButtons';
import AttachmentGrid from './AttachmentGrid';
import PendingPhotoRow from './PendingPhotoRow';
import ReuseButton from './ReuseButton';
import type {MaterialPhotos} from './useMaterialPhotos';

interface Props {
  material: Material & {requested?: boolean};
  photos: MaterialPhotos;
  showError?: boolean;
  reusable?: ReusableMaterial;
}

const MaterialEditor = ({material, photos, showError, reusable}: Props) => {
  const {t} = useTranslation();
  const isForMaterial = ({materialId}: {materialId: string}) =>
    materialId === material.id;
  const attachments = photos.attachments.filter(isForMaterial);
  const pendingPhotos = photos.pendingPhotos.filter(isForMaterial);
  const hasNewAttachment = attachments.some(({submitted}) => !submitted);
  const error = showError ? photos.getError(material) : undefined;
  useAnnouncement(error);

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText kind="strong">{material.name}</AppText>
          {material.hint ? (
            <AppText kind="caption">{material.hint}</AppText>
          ) : null}
        </View>
        {hasNewAttachment && <Icon name="check-circle" color="good" />}
      </View>
      {material.requested && !hasNewAttachment && (
        <Chip tone="warning" label={t('matters.application.addMore')} />
      )}
      <AttachmentGrid
        applicationId={photos.application.id}
        attachments={attachments}
        canRemove={attachment =>
          canRemoveAttachment(attachment, photos.attachments.length)
        }
      />
      {hasNewAttachment && (
        <AppText kind="caption">{t('matters.photos.tapHelp')}</AppText>
      )}
      {pendingPhotos.map(photo => (
        <PendingPhotoRow key={photo.id} photo={photo} />
      ))}
      {reusable && attachments.length + pendingPhotos.length === 0 && (
        <ReuseButton draft={photos.application} reusable={reusable} />
      )}
      <AddPhotoButtons material={material} photos={photos} />
      {error ? (
        <AppText role="alert" kind="caption" color="bad">
          {error}
        </AppText>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1, gap: 2},
});

export default MaterialEditor;
