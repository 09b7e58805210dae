// Must precede every import of uuid, which needs crypto.getRandomValues.
import 'react-native-get-random-values';
// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeDeviceServices} from './src/services/device/native';

const deviceServices = createNativeDeviceServices();

function NativeApp() {
  return <App deviceServices={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
