import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import Banner from './Banner';

/** `startCall` opens the dialler. The caller renders `failureBanner`, since a tablet may have none. */
export const usePhoneCall = (phoneNumber: string) => {
  const {t} = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  return {
    startCall: () =>
      Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`).catch(() =>
        setHasFailed(true),
      ),
    failureBanner: hasFailed && (
      <Banner tone="warning" text={t('common.cannotCall', {phoneNumber})} />
    ),
  };
};
