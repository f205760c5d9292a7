import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Attachment} from '../../../../domain/matters/applicationSchemas';
import Touchable from '../../../components/Touchable';
import {useAttachmentPreview} from '../../../network/attachments';
import PhotoDialog, {type PhotoProps} from './PhotoDialog';
import Thumbnail from './Thumbnail';

const AttachmentTile = (photo: PhotoProps) => {
  const {data} = useAttachmentPreview(
    photo.applicationId,
    photo.attachmentId,
    'thumbnail',
  );
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Touchable aria-label={photo.title} onPress={() => setIsOpen(true)}>
        <Thumbnail uri={data?.uri} />
      </Touchable>
      {isOpen && <PhotoDialog {...photo} onClose={() => setIsOpen(false)} />}
    </View>
  );
};

interface Props {
  applicationId: string;
  attachments: Attachment[];
  canRemove?(attachment: Attachment): boolean;
}

const AttachmentGrid = ({applicationId, attachments, canRemove}: Props) => {
  const {t} = useTranslation();
  return (
    attachments.length > 0 && (
      <View style={styles.grid}>
        {attachments.map((attachment, index) => (
          <AttachmentTile
            key={attachment.id}
            applicationId={applicationId}
            attachmentId={attachment.id}
            title={t('matters.photos.numbered', {
              material: attachment.materialName,
              number: index + 1,
            })}
            isRemovable={canRemove?.(attachment)}
          />
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 8},
});

export default AttachmentGrid;
