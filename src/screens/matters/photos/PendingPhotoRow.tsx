import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import ConfirmDialog from '../../../components/ConfirmDialog';
import {ErrorBanner} from '../../../components/errorStates';
import IconButton from '../../../components/IconButton';
import {
  usePendingPhotoPreview,
  usePhotoUpload,
} from '../../../network/attachments';
import {photoRemoved, type PendingPhoto} from '../../../shared/redux/drafts';
import {useAppStore} from '../../../shared/redux/hooks';
import {useOnline} from '../../../shared/utils/useOnline';
import type {Theme} from '../../../styles/theme';
import {useStyles} from '../../../styles/ThemeProvider';
import Thumbnail from './Thumbnail';

const UploadProgress = ({progress}: {progress: number}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const percent = Math.round(progress * 100);
  const label = t('matters.photos.uploading', {percent});
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.status}>
      <AppText kind="caption">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${percent}%`}]} />
      </View>
    </View>
  );
};

const PendingPhotoRow = ({photo}: {photo: PendingPhoto}) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const store = useAppStore();
  const isOnline = useOnline();
  const preview = usePendingPhotoPreview(photo.id);
  const {progress, error, retry} = usePhotoUpload(photo);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <Thumbnail uri={preview.data?.uri} />
        {isOnline && !error ? (
          <UploadProgress progress={progress} />
        ) : (
          <AppText kind="caption" color="warning" style={styles.status}>
            {t('matters.photos.notUploaded')}
          </AppText>
        )}
        <IconButton
          icon="close"
          color="secondary"
          label={t('matters.photos.remove')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isOnline ? (
        <ErrorBanner error={error} onRetry={retry} />
      ) : (
        <AppText kind="caption">
          {t('matters.photos.waitingForConnection')}
        </AppText>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('matters.photos.removeQuestion')}
          text={t('matters.photos.removeEffect')}
          confirmLabel={t('common.remove')}
          onConfirm={() => {
            store.dispatch(photoRemoved(photo.id));
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

const createStyles = ({colors, gap}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap},
    status: {flex: 1, gap: 6},
    track: {
      height: 6,
      borderRadius: 3,
      overflow: 'hidden',
      backgroundColor: colors.line,
    },
    bar: {height: '100%', backgroundColor: colors.brand},
  });

export default PendingPhotoRow;
