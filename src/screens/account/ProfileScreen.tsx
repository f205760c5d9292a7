import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {useSignOut} from '../../network/account';
import {useEmailSettings} from '../../network/mail';
import {HOME} from '../../routes/home';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectUser} from '../../shared/redux/session';
import ElderModeSettings from '../home/ElderModeSettings';
import NotificationSettings from '../notifications/NotificationSettings';
import AccountCard from './AccountCard';
import LanguageChoice from './LanguageChoice';
import MoveWarning from './MoveWarning';
import ProfileLinks from './ProfileLinks';

const ProfileScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const user = useAppSelector(selectUser);
  const signOut = useSignOut();
  const [isConfirmingSignOut, setConfirmingSignOut] = useState(false);
  const emailSettings = useEmailSettings({background: true}).data;
  const hasEmailSettings =
    user && (emailSettings?.available || emailSettings?.address);

  return (
    <Screen title={t('account.profile.title')}>
      <Page>
        <AccountCard />
        <MoveWarning />
        {user && (
          <>
            <ProfileLinks
              names={[
                'applications',
                'appointments',
                'paymentHistory',
                'notifications',
              ]}
            />
            <ProfileLinks names={['patients', 'billAccounts', 'vehicles']} />
          </>
        )}
        <SectionTitle title={t('account.profile.settings')} />
        <ProfileLinks
          names={hasEmailSettings ? ['display', 'email'] : ['display']}>
          <ElderModeSettings />
          {user && <NotificationSettings />}
        </ProfileLinks>
        <ProfileLinks names={user ? ['privacy', 'about'] : ['about']} />
        <SectionTitle title={t('account.profile.language')} />
        <LanguageChoice />
        {user && (
          <Button
            kind="danger"
            label={t('account.profile.signOut')}
            onPress={() => setConfirmingSignOut(true)}
          />
        )}
      </Page>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={t('account.profile.signOutQuestion')}
          text={t('account.wipeEffect')}
          keepLabel={t('account.profile.stay')}
          confirmLabel={t('account.profile.signOut')}
          onConfirm={() => {
            signOut();
            router.finishAt(HOME);
          }}
          onClose={() => setConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
};

export default ProfileScreen;
