import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {SECOND} from '../../domain/time';
import {treatAddress} from '../../domain/webAddresses';
import {useRegion} from '../network/home';
import {useDevices} from '../shared/services/devices';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';
import Banner from './Banner';
import {ErrorCard} from './errorStates';
import Loading from './Loading';
import Page from './Page';

interface Props {
  url: string;
  title: string;
  /** Only a cue to ask the server: what a page says is never taken as the result. */
  onFinished(): void;
}

/** The web view for the face check and the payment sheet. It loads only allowed origins and gets no token. */
const PartnerPage = ({url, title, onFinished}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {WebView} = useDevices();
  const region = useRegion();
  const [state, setState] = useState<
    'loading' | 'shown' | 'failed' | 'no_wallet'
  >('loading');
  const origins = region.data?.webOrigins ?? [];
  const isAllowed = treatAddress(url, origins) === 'load';

  useEffect(() => {
    if (state === 'loading') {
      const timer = setTimeout(() => setState('failed'), 15 * SECOND);
      return () => clearTimeout(timer);
    }
  }, [state]);

  const shouldLoadUrl = (address: string) => {
    const treatment = treatAddress(address, origins);
    if (treatment === 'hand_to_wallet') {
      Linking.openURL(address).catch(() => setState('no_wallet'));
    }
    return treatment === 'load';
  };

  if (state === 'failed' || (!isAllowed && !region.isFetching)) {
    const retry = () => {
      setState('loading');
      void region.refetch();
    };
    return (
      <Page>
        <ErrorCard error={region.error} onRetry={retry} />
      </Page>
    );
  }
  return (
    <View style={styles.frame}>
      {state === 'no_wallet' && (
        <Banner edgeToEdge tone="warning" text={t('common.noWallet')} />
      )}
      {isAllowed && (
        <WebView
          url={url}
          title={title}
          shouldLoadUrl={shouldLoadUrl}
          onLoaded={() => setState(was => (was === 'failed' ? was : 'shown'))}
          onFailed={() => setState('failed')}
          onMessage={message => message === 'finished' && onFinished()}
        />
      )}
      {state === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Loading />
        </View>
      )}
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {flex: 1},
    overlay: {justifyContent: 'center', backgroundColor: colors.page},
  });

export default PartnerPage;
