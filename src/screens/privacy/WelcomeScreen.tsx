import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Page from '../../components/Page';
import Rows from '../../components/Rows';
import {HOME} from '../../routes/home';
import {WELCOME} from '../../routes/privacy';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {noticeAnswered} from '../../shared/redux/privacy';
import type {Theme} from '../../styles/theme';
import {useStyles, useTheme} from '../../styles/ThemeProvider';
import LanguageChoice from '../account/LanguageChoice';
import ElderModeSettings from '../home/ElderModeSettings';
import NoticeSummary from './NoticeSummary';

/** The initial route until the user has answered the privacy notice. */
const WelcomeScreen = () => {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {dark, gap} = useTheme();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const dispatch = useDispatch();
  const noticeAnswer = useAppSelector(state => state.privacy.noticeAnswer);

  // The answer can also come from the full notice, which opens on top of this screen.
  useEffect(() => {
    if (noticeAnswer) {
      router.finishAt(HOME);
    }
  }, [noticeAnswer, router]);

  return (
    <SafeAreaView
      role="main"
      testID={WELCOME.name}
      edges={['top', 'left', 'right']}
      style={styles.screen}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <Page>
        <NoticeSummary
          title={t('privacy.welcome.title')}
          intro={t('privacy.welcome.intro')}
        />
        <Rows>
          <ElderModeSettings />
        </Rows>
        <LanguageChoice />
      </Page>
      <View style={[styles.footer, {paddingBottom: insets.bottom + gap}]}>
        <ButtonRow>
          <Button
            kind="secondary"
            label={t('privacy.welcome.browse')}
            onPress={() => dispatch(noticeAnswered('declined'))}
          />
          <Button
            label={t('privacy.agree')}
            onPress={() => dispatch(noticeAnswered('agreed'))}
          />
        </ButtonRow>
      </View>
    </SafeAreaView>
  );
};

const createStyles = ({colors, gutter, gap}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.page},
    footer: {
      paddingTop: gap,
      paddingHorizontal: gutter,
      backgroundColor: colors.card,
    },
  });

export default WelcomeScreen;
