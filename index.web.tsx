import {createRoot} from 'react-dom/client';
import {App} from './App';
import {createBrowserDeviceServices} from './src/services/device/browser';

createRoot(document.getElementById('root')!).render(
  <App deviceServices={createBrowserDeviceServices()} />,
);
