import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createIdentityClaimSchema} from '../../../domain/account/schemas';
import {toRegionalDate} from '../../../domain/time';
import Button from '../../components/Button';
import Page from '../../components/Page';
import PartnerPage from '../../components/PartnerPage';
import Screen from '../../components/Screen';
import StateCard from '../../components/StateCard';
import {useDateFormat} from '../../language/useLanguage';
import {useIdentityStatus, useOpenCheck} from '../../network/account';
import type {VERIFY_IDENTITY} from '../../routes/account';
import {HOME} from '../../routes/home';
import type {Route, ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {useNow} from '../../shared/utils/useNow';
import {useSchemaForm} from '../../shared/utils/useSchemaForm';
import CounterHelp from './CounterHelp';
import IdentityForm from './IdentityForm';

interface FaceCheckProps {
  url: string;
  onFinished(): void;
  onClose(): void;
}

const FaceCheck = ({url, onFinished, onClose}: FaceCheckProps) => {
  const {t} = useTranslation();
  // Going back returns to the form instead of leaving the screen.
  usePreventRemove(useIsFocused(), onClose);
  return (
    <Screen title={t('account.verify.title')}>
      <PartnerPage
        url={url}
        title={t('account.verify.faceCheck')}
        onFinished={onFinished}
      />
    </Screen>
  );
};

const VerifiedResult = ({nextRoute}: {nextRoute: Route | undefined}) => {
  const {t} = useTranslation();
  const router = useRouter();
  return (
    <Screen
      title={t('account.verify.title')}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() =>
            nextRoute ? router.replace(nextRoute) : router.back()
          }
        />
      }>
      <Page>
        <StateCard
          icon="shield-check"
          color="good"
          title={t('account.status.verified')}
          text={t('account.verify.done')}
        />
      </Page>
    </Screen>
  );
};

interface WaitingPeriodProps {
  kind: 'locked' | 'moving';
  endsAt: string;
}

const WaitingPeriod = ({kind, endsAt}: WaitingPeriodProps) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const router = useRouter();
  return (
    <Screen
      title={t('account.verify.title')}
      footer={
        <Button
          kind="secondary"
          label={t('common.backHome')}
          onPress={() => router.finishAt(HOME)}
        />
      }>
      <Page>
        <StateCard
          icon={kind === 'locked' ? 'lock-clock' : 'cellphone-arrow-down'}
          color="warning"
          title={t(`account.verify.${kind}`)}
          text={t(`account.verify.${kind}Help`, {
            time: formatDate(endsAt, 'dayAndTime'),
          })}
        />
        {kind === 'locked' && <CounterHelp />}
      </Page>
    </Screen>
  );
};

const VerifyIdentityScreen = ({route}: ScreenProps<typeof VERIFY_IDENTITY>) => {
  const form = useSchemaForm(
    createIdentityClaimSchema(toRegionalDate(useNow())),
    {
      fullName: '',
      idNumber: '',
    },
  );
  const [hasConsent, setHasConsent] = useState(false);
  const {
    mutate: openCheck,
    data: checkPage,
    reset: closeCheckPage,
    error,
    isPending,
  } = useOpenCheck();
  const {data: identity, refetch: refetchStatus} = useIdentityStatus();
  const isCheckOpen = identity?.status === 'pending' && !identity.movesAt;

  useEffect(() => {
    if (checkPage && !isCheckOpen) {
      closeCheckPage();
    }
  }, [checkPage, isCheckOpen, closeCheckPage]);

  if (checkPage && isCheckOpen) {
    return (
      <FaceCheck
        url={checkPage.url}
        onFinished={refetchStatus}
        onClose={closeCheckPage}
      />
    );
  }
  if (identity?.status === 'verified') {
    return <VerifiedResult nextRoute={route.params?.next} />;
  }
  if (identity?.unlockAt) {
    return <WaitingPeriod kind="locked" endsAt={identity.unlockAt} />;
  }
  if (identity?.movesAt) {
    return <WaitingPeriod kind="moving" endsAt={identity.movesAt} />;
  }
  return (
    <IdentityForm
      form={form}
      hasConsent={hasConsent}
      failureReason={identity?.reason}
      error={error}
      isPending={isPending}
      onConsentChange={setHasConsent}
      onSubmit={openCheck}
    />
  );
};

export default VerifyIdentityScreen;
