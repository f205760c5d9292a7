import {AppRegistry} from 'react-native';
import {name} from './app.json';
import App from './src/App';
import {createHttpApi} from './src/network/httpApi';
import {phoneDevices} from './src/shared/services/phone';
import {getApiUrl} from './src/shared/services/phone/settings';

const api = createHttpApi(getApiUrl());

const Linban = () => <App api={api} devices={phoneDevices} />;

AppRegistry.registerComponent(name, () => Linban);
