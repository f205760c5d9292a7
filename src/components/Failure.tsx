import {useTranslation} from 'react-i18next';
import {refusalOf} from '../network/apiError';
import Banner from './Banner';
import StateCard from './StateCard';

interface Props {
  error: unknown;
  onRetry(): void;
  /** Says who is not answering, and what was or wasn't done. */
  text?: string;
}

/** Why a change did not happen, beside the input that it keeps. It shows nothing without an error. */
export const FailureBanner = ({error, onRetry}: Props) => {
  const {t} = useTranslation();
  const refusal = refusalOf(error);
  if (!error) {
    return null;
  }
  if (refusal?.code === 'sign_in_required' || refusal?.code === 'verification_required') {
    return <Banner tone="info" text={t('common.notSentYet')} />;
  }
  return refusal ? (
    <Banner tone="bad" text={refusal.reason} />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      text={t('common.unavailable')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
};

/** Why there is nothing to show. */
export const FailureCard = ({error, onRetry, text}: Props) => {
  const {t} = useTranslation();
  const refusal = refusalOf(error);
  return (
    <StateCard
      icon={refusal ? 'alert-circle-outline' : 'cloud-alert-outline'}
      color="warning"
      title={refusal?.reason ?? t('common.unavailable')}
      text={refusal ? undefined : (text ?? t('common.unavailableHelp'))}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
};
