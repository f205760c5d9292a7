import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import type {Theme} from '../styles/theme';
import {useStyles} from '../styles/ThemeProvider';
import Page from './Page';
import StateCard from './StateCard';

const CrashFallback = ({resetErrorBoundary}: FallbackProps) => {
  const {t} = useTranslation();
  return (
    <SafeAreaView role="main" style={useStyles(createStyles).screen}>
      <Page>
        <StateCard
          icon="alert-circle-outline"
          color="bad"
          title={t('common.crashed')}
          text={t('common.crashedHelp')}
          action={{label: t('common.backHome'), onPress: resetErrorBoundary}}
        />
      </Page>
    </SafeAreaView>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({screen: {flex: 1, backgroundColor: colors.page}});

export default CrashFallback;
