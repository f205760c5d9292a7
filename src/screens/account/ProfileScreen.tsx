import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {maskMobile} from '../../../domain/account/mobile';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Choices from '../../components/Choices';
import ConfirmDialog from '../../components/ConfirmDialog';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import {useLanguage} from '../../language/useLanguage';
import {useSignOut} from '../../network/account';
import {SIGN_IN, VERIFY_IDENTITY} from '../../routes/account';
import {HOME} from '../../routes/home';
import {MY_APPOINTMENTS, PATIENTS} from '../../routes/hospitals';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {preferencesChanged} from '../../shared/redux/preferences';
import {selectUser} from '../../shared/redux/session';
import {joinCaption} from '../../shared/utils/joinCaption';
import MoveWarning from './MoveWarning';
import {STANDING_LOOKS} from './standing';

const LINKS = [
  {name: 'appointments', to: MY_APPOINTMENTS, icon: 'calendar-check-outline'},
  {name: 'patients', to: PATIENTS, icon: 'account-heart-outline'},
] as const;

// Each language names itself, so that it can be found from the other.
const LANGUAGES = [
  {value: 'zh', label: '简体中文'},
  {value: 'en', label: 'English'},
] as const;

const ProfileScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const dispatch = useDispatch();
  const user = useAppSelector(selectUser);
  const signOut = useSignOut();
  const [signingOut, setSigningOut] = useState(false);
  const standing = user?.verification ?? 'guest';
  const looks = STANDING_LOOKS[standing];

  return (
    <Screen title={t('account.profile.title')}>
      <Page>
        <Rows>
          {user ? (
            <Row
              {...looks}
              title={user.realName ?? maskMobile(user.phone)}
              caption={
                user.realName &&
                joinCaption(maskMobile(user.phone), user.idNumberMasked)
              }
              onPress={
                standing === 'verified'
                  ? undefined
                  : () => router.open(VERIFY_IDENTITY)
              }>
              <Chip
                tone={looks.tone}
                label={t(`account.standing.${standing}`)}
              />
            </Row>
          ) : (
            <Row
              {...looks}
              title={t('account.standing.guest')}
              caption={t('account.nextStep.guest')}
              onPress={() => router.open(SIGN_IN)}
            />
          )}
        </Rows>
        <MoveWarning />
        {user && (
          <Rows>
            {LINKS.map(({name, to, icon}) => (
              <Row
                key={name}
                icon={icon}
                title={t(`account.profile.${name}`)}
                onPress={() => router.open(to)}
              />
            ))}
          </Rows>
        )}
        <SectionTitle title={t('account.profile.language')} />
        <Choices
          label={t('account.profile.language')}
          options={LANGUAGES}
          value={useLanguage()}
          onChange={language => dispatch(preferencesChanged({language}))}
        />
        {user && (
          <Button
            kind="danger"
            label={t('account.profile.signOut')}
            onPress={() => setSigningOut(true)}
          />
        )}
      </Page>
      {signingOut && (
        <ConfirmDialog
          title={t('account.profile.signOutQuestion')}
          text={t('account.wipeEffect')}
          keepLabel={t('account.profile.stay')}
          confirmLabel={t('account.profile.signOut')}
          onConfirm={() => {
            signOut();
            router.finishAt(HOME);
          }}
          onClose={() => setSigningOut(false)}
        />
      )}
    </Screen>
  );
};

export default ProfileScreen;
