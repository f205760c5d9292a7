import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../../components/AppText';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import ToggleRow from '../../components/ToggleRow';
import {useAppSelector} from '../../shared/redux/hooks';
import {preferencesChanged} from '../../shared/redux/preferences';
import {TEXT_SIZES} from '../../styles/typography';
import ElderModeSettings from './ElderModeSettings';

const DisplaySettingsScreen = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const selectedScale = useAppSelector(state => state.preferences.textScale);
  return (
    <Screen title={t('home.display.title')}>
      <Page>
        <Rows>
          <ElderModeSettings />
        </Rows>
        <SectionTitle title={t('home.features.textSize')} />
        <View role="radiogroup" aria-label={t('home.features.textSize')}>
          <Rows>
            {TEXT_SIZES.map(({name, textScale}) => (
              <ToggleRow
                key={name}
                role="radio"
                label={t(`home.display.sizes.${name}`)}
                checked={textScale === selectedScale}
                onChange={() => dispatch(preferencesChanged({textScale}))}
              />
            ))}
          </Rows>
        </View>
        <AppText kind="caption">{t('home.display.textSizeHelp')}</AppText>
        <Rows>
          <Row
            icon="theme-light-dark"
            title={t('home.display.darkTheme')}
            caption={t('home.display.darkThemeHelp')}
          />
        </Rows>
      </Page>
    </Screen>
  );
};

export default DisplaySettingsScreen;
