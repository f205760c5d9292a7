import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SECOND, getSecondsUntil} from '../../domain/time';
import Button from './Button';
import {ErrorBanner} from './errorStates';

interface Props {
  sending: {
    data?: {resendAfterSeconds: number};
    error: unknown;
    isPending: boolean;
  };
  onPress(): void;
}

/** Asks for a one-time code, then counts down to when another may be sent. */
const SendCodeButton = ({
  sending: {data: sent, error, isPending},
  onPress,
}: Props) => {
  const {t} = useTranslation();
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    const until = new Date(
      Date.now() + (sent?.resendAfterSeconds ?? 0) * SECOND,
    );
    const count = () => setSeconds(getSecondsUntil(until, new Date()));
    const timer = setInterval(count, SECOND);
    count();
    return () => clearInterval(timer);
  }, [sent]);

  return (
    <>
      <Button
        kind="secondary"
        label={
          seconds > 0 ? t('common.resendIn', {seconds}) : t('common.sendCode')
        }
        disabled={seconds > 0}
        busy={isPending}
        onPress={onPress}
      />
      <ErrorBanner error={error} onRetry={onPress} />
    </>
  );
};

export default SendCodeButton;
