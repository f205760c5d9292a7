import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Button from '../../components/Button';
import {ErrorBanner} from '../../components/errorStates';
import IconBullet from '../../components/IconBullet';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import {useGiveConsent} from '../../network/privacy';
import type {RouteConsent} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {noticeAnswered} from '../../shared/redux/privacy';
import {useHasConsent} from '../../shared/utils/useHasConsent';
import NoticeSummary from './NoticeSummary';

interface PromptProps {
  title: string;
  error?: unknown;
  isPending?: boolean;
  onAgree(): void;
}

const ConsentPrompt = ({
  title,
  error,
  isPending,
  onAgree,
  children,
}: PropsWithChildren<PromptProps>) => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={error} onRetry={onAgree} />
          <Button
            label={t('privacy.agreeAndContinue')}
            busy={isPending}
            onPress={onAgree}
          />
          <Button
            kind="plain"
            label={t('privacy.notNow')}
            onPress={router.back}
          />
        </>
      }>
      <Page>{children}</Page>
    </Screen>
  );
};

const NoticePrompt = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <ConsentPrompt
      title={t('privacy.title')}
      onAgree={() => dispatch(noticeAnswered('agreed'))}>
      <NoticeSummary
        title={t('privacy.beforeSignIn.title')}
        intro={t('privacy.beforeSignIn.intro')}
      />
    </ConsentPrompt>
  );
};

export const HealthDataPrompt = () => {
  const {t} = useTranslation();
  const {mutate: giveConsent, error, isPending} = useGiveConsent();
  return (
    <ConsentPrompt
      title={t('privacy.consents.health_data.title')}
      error={error}
      isPending={isPending}
      onAgree={() => giveConsent('health_data')}>
      <BadgeCard icon="heart-pulse">
        <AppText role="heading" kind="heading" align="center">
          {t('privacy.health.question')}
        </AppText>
        <IconBullet
          icon="hospital-building"
          text={t('privacy.health.booking')}
        />
        <IconBullet icon="medical-bag" text={t('privacy.health.insurance')} />
        <IconBullet icon="undo-variant" text={t('privacy.health.withdrawal')} />
      </BadgeCard>
    </ConsentPrompt>
  );
};

const PROMPTS = {privacy_notice: NoticePrompt, health_data: HealthDataPrompt};

/** Renders a prompt until the user has given the consent, so `children` send no request before. */
const ConsentGate = ({
  kind,
  children,
}: PropsWithChildren<{kind: RouteConsent}>) => {
  const Prompt = PROMPTS[kind];
  return useHasConsent(kind) ? children : <Prompt />;
};

export default ConsentGate;
