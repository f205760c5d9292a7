import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {identityClaim} from '../../../domain/account/schemas';
import {toRegionalDate} from '../../../domain/time';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {ErrorBanner} from '../../components/errorStates';
import Page from '../../components/Page';
import PartnerPage from '../../components/PartnerPage';
import Screen from '../../components/Screen';
import StateCard from '../../components/StateCard';
import TextField from '../../components/TextField';
import ToggleRow from '../../components/ToggleRow';
import {useDateFormat} from '../../language/useLanguage';
import {useIdentityStatus, useOpenCheck} from '../../network/account';
import {getClientError} from '../../network/apiError';
import type {VERIFY_IDENTITY} from '../../routes/account';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';
import {useNow} from '../../shared/utils/useNow';
import {useSchemaForm} from '../../shared/utils/useSchemaForm';
import CounterHelp from './CounterHelp';

const VerifyIdentityScreen = ({route}: ScreenProps<typeof VERIFY_IDENTITY>) => {
  const {t} = useTranslation();
  const format = useDateFormat();
  const router = useRouter();
  const form = useSchemaForm(identityClaim(toRegionalDate(useNow())), {
    fullName: '',
    idNumber: '',
  });
  const [consent, setConsent] = useState<'unasked' | 'missing' | 'given'>(
    'unasked',
  );
  const {
    mutate: openCheck,
    data: page,
    error,
    isPending,
    reset: closePage,
  } = useOpenCheck();
  const status = useIdentityStatus({watch: Boolean(page)});

  const title = t('account.verify.title');
  const next = route.params?.next;
  const identity = status.data;
  const unlockAt =
    getClientError(status.error)?.unlockAt ?? getClientError(error)?.unlockAt;
  const isChecking =
    identity?.status === 'pending' && !identity.movesAt && !unlockAt;

  usePreventRemove(Boolean(page) && isChecking, closePage);
  useEffect(() => {
    if (page && !isChecking) {
      closePage();
    }
  }, [page, isChecking, closePage]);

  const submit = form.handleSubmit(claim =>
    consent === 'given'
      ? openCheck(claim, {onError: () => status.refetch()})
      : setConsent('missing'),
  );

  if (page && isChecking) {
    return (
      <Screen title={title}>
        <PartnerPage
          url={page.url}
          title={t('account.verify.faceCheck')}
          onFinished={status.refetch}
        />
      </Screen>
    );
  }

  if (identity?.status === 'verified') {
    const goOn = () => (next ? router.replace(next) : router.back());
    return (
      <Screen
        title={title}
        footer={<Button label={t('common.continue')} onPress={goOn} />}>
        <Page>
          <StateCard
            icon="shield-check"
            color="good"
            title={t('account.standing.verified')}
            text={t('account.verify.done')}
          />
        </Page>
      </Screen>
    );
  }

  const waitUntil = unlockAt ?? identity?.movesAt;
  if (waitUntil) {
    const wait = unlockAt ? 'locked' : 'moving';
    return (
      <Screen title={title}>
        <Page>
          <StateCard
            icon="lock-clock"
            color="warning"
            title={t(`account.verify.${wait}`)}
            text={t(`account.verify.${wait}Help`, {
              time: format(waitUntil, 'dayAndTime'),
            })}
          />
          {unlockAt && <CounterHelp />}
        </Page>
      </Screen>
    );
  }

  const hasFailed = identity?.status === 'failed';
  return (
    <Screen
      title={title}
      footer={
        <>
          {consent === 'missing' && (
            <Banner tone="bad" text={t('account.verify.consentNeeded')} />
          )}
          <ErrorBanner error={error} onRetry={submit} />
          <Button
            label={t('account.verify.start')}
            busy={isPending}
            onPress={submit}
          />
        </>
      }>
      <Page>
        {hasFailed && (
          <Banner
            tone="bad"
            text={t('account.verify.failed', {reason: identity.reason})}
          />
        )}
        <BadgeCard icon="card-account-details-outline">
          <AppText color="secondary" align="center">
            {t('account.verify.intro')}
          </AppText>
          <TextField
            control={form.control}
            name="fullName"
            label={t('account.fullName')}
            autoComplete="name"
          />
          <TextField
            control={form.control}
            name="idNumber"
            label={t('account.idNumber')}
            autoCapitalize="characters"
            completeAt={18}
          />
          <ToggleRow
            role="checkbox"
            label={t('account.verify.consent')}
            caption={t('account.verify.consentDetail')}
            checked={consent === 'given'}
            onChange={given => setConsent(given ? 'given' : 'unasked')}
          />
        </BadgeCard>
        {hasFailed && <CounterHelp />}
      </Page>
    </Screen>
  );
};

export default VerifyIdentityScreen;
