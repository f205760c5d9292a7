import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Dialog from '../../../components/Dialog';
import {ErrorBanner} from '../../../components/errorStates';
import {QueryFallback} from '../../../components/queryStates';
import {
  useAttachmentPreview,
  useDeleteAttachment,
} from '../../../network/attachments';

export interface PhotoProps {
  applicationId: string;
  attachmentId: string;
  title: string;
  isRemovable?: boolean;
}

/** Shows a photo at full size. Removal is offered only here, so it always follows a look at the photo. */
const PhotoDialog = ({
  applicationId,
  attachmentId,
  title,
  isRemovable,
  onClose,
}: PhotoProps & {onClose(): void}) => {
  const {t} = useTranslation();
  const preview = useAttachmentPreview(applicationId, attachmentId, 'full');
  const {mutate, error, isPending} = useDeleteAttachment(applicationId);
  const removePhoto = () => mutate(attachmentId);

  return (
    <Dialog title={title} onClose={onClose}>
      <View style={styles.frame}>
        {preview.data ? (
          <Image
            aria-label={title}
            source={preview.data}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <QueryFallback query={preview} />
        )}
      </View>
      <ErrorBanner error={error} onRetry={removePhoto} />
      <ButtonRow>
        {isRemovable && (
          <Button
            kind="danger"
            label={t('matters.photos.remove')}
            busy={isPending}
            onPress={removePhoto}
          />
        )}
        <Button label={t('common.close')} onPress={onClose} />
      </ButtonRow>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  frame: {minHeight: 340, justifyContent: 'center'},
});

export default PhotoDialog;
