import {useEffect} from 'react';
import {useRouter} from '../../routes/useRouter';
import {useHasConsent} from '../../shared/utils/useHasConsent';
import {HealthDataPrompt} from './ConsentGate';

/** The health data prompt on its own, for giving the consent from the Privacy screen. */
const HealthConsentScreen = () => {
  const router = useRouter();
  const hasConsent = useHasConsent('health_data');
  useEffect(() => {
    if (hasConsent) {
      router.back();
    }
  }, [hasConsent, router]);
  return <HealthDataPrompt />;
};

export default HealthConsentScreen;
