import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconBullet from '../../components/IconBullet';
import QueryPage from '../../components/QueryPage';
import Screen from '../../components/Screen';
import StateCard from '../../components/StateCard';
import {useDeleteAccount, useDeletionBlockers} from '../../network/privacy';
import {ACCOUNT_DELETED, DATA_EXPORT} from '../../routes/privacy';
import {useRouter} from '../../routes/useRouter';
import {residentDataCleared} from '../../shared/redux/session';
import ProfileLinks from '../account/ProfileLinks';

const DeletionBlockers = ({blockers}: {blockers: {reason: string}[]}) => {
  const {t} = useTranslation();
  return (
    <>
      <StateCard
        icon="timer-sand"
        color="warning"
        title={t('privacy.deletion.blocked')}
        text={t('privacy.deletion.blockedHelp')}>
        {blockers.map(({reason}) => (
          <Banner key={reason} tone="warning" text={reason} />
        ))}
      </StateCard>
      <ProfileLinks
        names={['applications', 'appointments', 'paymentHistory']}
      />
    </>
  );
};

const DeletionEffects = () => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <BadgeCard icon="account-remove-outline" color="bad">
      <AppText role="heading" kind="heading" align="center">
        {t('privacy.deletion.heading')}
      </AppText>
      <IconBullet icon="delete-outline" text={t('privacy.deletion.erased')} />
      <IconBullet icon="currency-cny" text={t('privacy.deletion.ledger')} />
      <IconBullet
        icon="office-building-outline"
        text={t('privacy.deletion.unaffected')}
      />
      <Button
        kind="secondary"
        label={t('privacy.deletion.exportFirst')}
        onPress={() => router.open(DATA_EXPORT)}
      />
    </BadgeCard>
  );
};

const DeleteAccountScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const dispatch = useDispatch();
  const blockersQuery = useDeletionBlockers();
  const {mutateAsync: deleteAccount} = useDeleteAccount();
  const [isConfirming, setConfirming] = useState(false);

  const confirmDeletion = async () => {
    await deleteAccount();
    router.finishAt(ACCOUNT_DELETED);
    dispatch(residentDataCleared());
  };

  return (
    <Screen
      title={t('privacy.deletion.title')}
      footer={
        <Button
          kind="danger"
          label={t('privacy.deletion.start')}
          disabled={blockersQuery.data?.length !== 0}
          onPress={() => setConfirming(true)}
        />
      }>
      <QueryPage query={blockersQuery}>
        {blockers =>
          blockers.length > 0 ? (
            <DeletionBlockers blockers={blockers} />
          ) : (
            <DeletionEffects />
          )
        }
      </QueryPage>
      {isConfirming && (
        <ConfirmDialog
          title={t('privacy.deletion.question')}
          text={t('privacy.deletion.confirmText')}
          keepLabel={t('privacy.deletion.keep')}
          confirmLabel={t('privacy.deletion.confirm')}
          onConfirm={confirmDeletion}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
};

export default DeleteAccountScreen;
