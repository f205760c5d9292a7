import {useTranslation} from 'react-i18next';
import {getClientError} from '../network/apiError';
import Banner from './Banner';
import StateCard from './StateCard';

interface Props {
  error: unknown;
  onRetry(): void;
  /** Says who is not answering, and what was or wasn't done. */
  text?: string;
}

/** Why a change did not happen, beside the input that it keeps. It shows nothing without an error. */
export const ErrorBanner = ({error, onRetry}: Props) => {
  const {t} = useTranslation();
  const clientError = getClientError(error);
  if (!error) {
    return null;
  }
  if (
    clientError?.code === 'sign_in_required' ||
    clientError?.code === 'verification_required'
  ) {
    return <Banner tone="info" text={t('common.notSentYet')} />;
  }
  return clientError ? (
    <Banner tone="bad" text={clientError.reason} />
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
export const ErrorCard = ({error, onRetry, text}: Props) => {
  const {t} = useTranslation();
  const clientError = getClientError(error);
  return (
    <StateCard
      icon={clientError ? 'alert-circle-outline' : 'cloud-alert-outline'}
      color="warning"
      title={clientError?.reason ?? t('common.unavailable')}
      text={clientError ? undefined : (text ?? t('common.unavailableHelp'))}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
};
