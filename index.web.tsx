import {createRoot} from 'react-dom/client';
import {App} from './App';
import {createAppServices} from './src/services/createAppServices';
import {createBrowserDeviceServices} from './src/services/device/browser';
import {registerServiceWorker} from './src/services/device/browser/serviceWorker.service';

const deviceServices = createBrowserDeviceServices();
const appServices = createAppServices(deviceServices);

if (!__DEV__) {
  registerServiceWorker(appServices.session);
}

createRoot(document.getElementById('root')!).render(
  <App deviceServices={deviceServices} appServices={appServices} />,
);
