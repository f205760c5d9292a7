import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
  type ParamListBase,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {useSignInOutageMonitor} from '../network/signInOutage';
import {accountScreens} from '../screens/account';
import {billScreens} from '../screens/bills';
import {busScreens} from '../screens/buses';
import {homeScreens} from '../screens/home';
import {hospitalScreens} from '../screens/hospitals';
import VisitReminders from '../screens/hospitals/VisitReminders';
import {mailScreens} from '../screens/mail';
import {matterScreens} from '../screens/matters';
import {notificationScreens} from '../screens/notifications';
import NotificationSync from '../screens/notifications/NotificationSync';
import {paymentScreens} from '../screens/payments';
import {privacyScreens} from '../screens/privacy';
import ConsentGate from '../screens/privacy/ConsentGate';
import {recordScreens} from '../screens/records';
import {useAppSelector} from '../shared/redux/hooks';
import {useDevices} from '../shared/services/devices';
import {useTheme} from '../styles/ThemeProvider';
import {HOME} from './home';
import {WELCOME} from './privacy';

export const SCREENS = [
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

const Stack = createNativeStackNavigator();

const STACK_SCREENS = SCREENS.map(({name, component, consent}) => (
  <Stack.Screen
    key={name}
    name={name}
    component={component}
    layout={
      consent &&
      (({children}) => <ConsentGate kind={consent}>{children}</ConsentGate>)
    }
  />
));

interface Props {
  navigation: NavigationContainerRefWithCurrent<ParamListBase>;
}

const Navigator = ({navigation}: Props) => {
  const {t} = useTranslation();
  const {dark, colors} = useTheme();
  const isFirstRun = useAppSelector(state => !state.privacy.noticeAnswer);
  useSignInOutageMonitor();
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
      <Stack.Navigator
        initialRouteName={isFirstRun ? WELCOME.name : HOME.name}
        screenOptions={{headerShown: false}}>
        {STACK_SCREENS}
      </Stack.Navigator>
      <NotificationSync />
      <VisitReminders />
    </NavigationContainer>
  );
};

export default Navigator;
