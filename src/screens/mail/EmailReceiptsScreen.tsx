import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EmailSettings} from '../../../domain/mail/schemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import Inset from '../../components/Inset';
import QueryPage from '../../components/QueryPage';
import Screen from '../../components/Screen';
import StateCard from '../../components/StateCard';
import {useEmailSettings, useRemoveEmail} from '../../network/mail';
import {CONFIRM_EMAIL} from '../../routes/mail';
import {useRouter} from '../../routes/useRouter';

const STATUS_STYLES = {
  on: {icon: 'email-check-outline', color: 'good'},
  off: {icon: 'email-outline', color: 'brand'},
  unavailable: {icon: 'email-off-outline', color: 'warning'},
} as const;

const getStatus = ({available, address}: EmailSettings) => {
  if (!available) {
    return 'unavailable';
  }
  return address ? 'on' : 'off';
};

const StatusCard = ({settings}: {settings: EmailSettings}) => {
  const {t} = useTranslation();
  const status = getStatus(settings);
  return (
    <StateCard
      {...STATUS_STYLES[status]}
      title={t(`mail.status.${status}`)}
      text={t(`mail.statusHelp.${status}`)}>
      {settings.address && (
        <Inset>
          <AppText kind="strong" align="center">
            {settings.address}
          </AppText>
        </Inset>
      )}
    </StateCard>
  );
};

const EmailReceiptsScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const settingsQuery = useEmailSettings();
  const {mutateAsync: removeEmail} = useRemoveEmail();
  const [isConfirming, setConfirming] = useState(false);
  const isAvailable = Boolean(settingsQuery.data?.available);
  const hasAddress = Boolean(settingsQuery.data?.address);

  return (
    <Screen
      title={t('account.profile.email')}
      footer={
        (isAvailable || hasAddress) && (
          <ButtonRow>
            {isAvailable && (
              <Button
                kind={hasAddress ? 'secondary' : 'primary'}
                label={t(hasAddress ? 'mail.change' : 'mail.add')}
                onPress={() => router.open(CONFIRM_EMAIL)}
              />
            )}
            {hasAddress && (
              <Button
                kind="danger"
                label={t('common.remove')}
                onPress={() => setConfirming(true)}
              />
            )}
          </ButtonRow>
        )
      }>
      <QueryPage query={settingsQuery}>
        {settings => <StatusCard settings={settings} />}
      </QueryPage>
      {isConfirming && (
        <ConfirmDialog
          title={t('mail.removeQuestion')}
          text={t('mail.removeEffect')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removeEmail({})}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
};

export default EmailReceiptsScreen;
