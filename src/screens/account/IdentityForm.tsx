import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {IdentityClaim} from '../../../domain/account/schemas';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {ErrorBanner} from '../../components/errorStates';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import ToggleRow from '../../components/ToggleRow';
import {useDiscardConfirmation} from '../../components/useDiscardConfirmation';
import CounterHelp from './CounterHelp';

const ID_NUMBER_LENGTH = 18;

interface Props {
  /** Owned by the parent, so that the input survives a failed face check. */
  form: UseFormReturn<IdentityClaim, unknown, IdentityClaim>;
  hasConsent: boolean;
  failureReason: string | undefined;
  error: unknown;
  isPending: boolean;
  onConsentChange(hasConsent: boolean): void;
  onSubmit(claim: IdentityClaim): void;
}

const IdentityForm = ({
  form,
  hasConsent,
  failureReason,
  error,
  isPending,
  onConsentChange,
  onSubmit,
}: Props) => {
  const {t} = useTranslation();
  const {discardDialog} = useDiscardConfirmation(form.formState.isDirty);
  const [wasSubmitted, setSubmitted] = useState(false);

  const submitForm = form.handleSubmit(claim => {
    setSubmitted(true);
    if (hasConsent) {
      onSubmit(claim);
    }
  });

  return (
    <Screen
      title={t('account.verify.title')}
      footer={
        <>
          {wasSubmitted && !hasConsent && (
            <Banner tone="bad" text={t('account.verify.consentNeeded')} />
          )}
          <ErrorBanner error={error} onRetry={submitForm} />
          <Button
            label={t('account.verify.start')}
            busy={isPending}
            onPress={submitForm}
          />
        </>
      }>
      <Page>
        {failureReason && (
          <Banner
            tone="bad"
            text={t('account.verify.failed', {reason: failureReason})}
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
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('idNumber')}
          />
          <TextField
            control={form.control}
            name="idNumber"
            label={t('account.idNumber')}
            autoCapitalize="characters"
            completeAt={ID_NUMBER_LENGTH}
          />
          <ToggleRow
            role="checkbox"
            label={t('account.verify.consent')}
            caption={t('account.verify.consentDetail')}
            checked={hasConsent}
            onChange={onConsentChange}
          />
        </BadgeCard>
        <CounterHelp />
      </Page>
      {discardDialog}
    </Screen>
  );
};

export default IdentityForm;
