import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import {useRegion} from '../../network/home';
import {useWithdrawConsent} from '../../network/privacy';
import {HOME} from '../../routes/home';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {noticeAnswered} from '../../shared/redux/privacy';
import {residentDataCleared, selectUser} from '../../shared/redux/session';
import {useHasAgreedToPrivacyNotice} from '../../shared/utils/useHasAgreedToPrivacyNotice';

const SECTIONS = [
  'collection',
  'sensitiveData',
  'recipients',
  'permissions',
  'retention',
  'rights',
] as const;

const NoticeSection = ({title, text}: {title: string; text: string}) => (
  <Card>
    <AppText role="heading" kind="heading">
      {title}
    </AppText>
    {text.split('\n').map(paragraph => (
      <AppText key={paragraph}>{paragraph}</AppText>
    ))}
  </Card>
);

const PrivacyNoticeScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const dispatch = useDispatch();
  const region = useRegion().data;
  const user = useAppSelector(selectUser);
  const hasAgreed = useHasAgreedToPrivacyNotice();
  const {mutateAsync: withdrawConsent} = useWithdrawConsent();
  const [isConfirming, setConfirming] = useState(false);

  const agreeToNotice = () => {
    router.back();
    dispatch(noticeAnswered('agreed'));
  };

  const withdrawAgreement = async () => {
    if (user) {
      await withdrawConsent('privacy_notice');
    }
    router.finishAt(HOME);
    dispatch(noticeAnswered('declined'));
    dispatch(residentDataCleared());
  };

  return (
    <Screen
      title={t('privacy.notice.title')}
      footer={
        !hasAgreed && (
          <Button label={t('privacy.agree')} onPress={agreeToNotice} />
        )
      }>
      <Page>
        {SECTIONS.map(name => (
          <NoticeSection
            key={name}
            title={t(`privacy.notice.${name}.title`)}
            text={t(`privacy.notice.${name}.text`)}
          />
        ))}
        {region && (
          <NoticeSection
            title={t('privacy.notice.contact.title')}
            text={t('privacy.notice.contact.text', {
              operator: region.operator,
              hotline: region.serviceHotline,
              counter: region.serviceCounter,
            })}
          />
        )}
        {hasAgreed && (
          <Button
            kind="danger"
            label={t('privacy.notice.withdraw')}
            onPress={() => setConfirming(true)}
          />
        )}
      </Page>
      {isConfirming && (
        <ConfirmDialog
          title={t('privacy.notice.withdrawQuestion')}
          text={`${t('privacy.notice.withdrawEffect')}\n\n${t('account.wipeEffect')}`}
          confirmLabel={t('privacy.withdraw')}
          onConfirm={withdrawAgreement}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
};

export default PrivacyNoticeScreen;
