import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
  type ParamListBase,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {accountScreens} from '../screens/account';
import {homeScreens} from '../screens/home';
import {hospitalScreens} from '../screens/hospitals';
import {useDevices} from '../shared/services/devices';
import {useTheme} from '../styles/ThemeProvider';
import {HOME} from './home';
import {matterScreens} from '../screens/matters';
import {recordScreens} from '../screens/records';
import {billScreens} from '../screens/bills';
import {busScreens} from '../screens/buses';
import {notificationScreens} from '../screens/notifications';
import {privacyScreens} from '../screens/privacy';
import {mailScreens} from '../screens/mail';
import {paymentScreens} from '../screens/payments';
import NotificationSync from '../screens/notifications/NotificationSync';
import VisitReminders from '../screens/hospitals/VisitReminders';

const SCREENS = [
  ...homeScreens,
  ...accountScreens,
  ...hospitalScreens,
  ...matterScreens,
  ...recordScreens,
  ...billScreens,
  ...busScreens,
  ...notificationScreens,
  ...privacyScreens,
  ...mailScreens,
  ...paymentScreens,
];

const Screens = createNativeStackNavigator();

interface Props {
  navigation: NavigationContainerRefWithCurrent<ParamListBase>;
}

const Navigator = ({navigation}: Props) => {
  const {t} = useTranslation();
  const {dark, colors} = useTheme();
  return (
    <NavigationContainer
      ref={navigation}
      onReady={useDevices().hideSplash}
      documentTitle={{formatter: () => t('common.appName')}}
      theme={{
        ...DefaultTheme,
        dark,
        colors: {...DefaultTheme.colors, background: colors.page},
      }}>
      <Screens.Navigator
        initialRouteName={HOME.name}
        screenOptions={{headerShown: false}}>
        {SCREENS.map(entry => (
          <Screens.Screen key={entry.name} {...entry} />
        ))}
      </Screens.Navigator>
      <NotificationSync />
      <VisitReminders />
    </NavigationContainer>
  );
};

export default Navigator;
