import {AxiosError, getAdapter} from 'axios';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {createAppServices} from '../../src/services/createAppServices';
import {createPreviewDeviceServices} from './previewDeviceServices';

const deviceServices = createPreviewDeviceServices();
const appServices = createAppServices(deviceServices, {
  async adapter(config) {
    if (!deviceServices.connectivity.isConnected()) {
      throw new AxiosError(
        'Airplane mode is on',
        AxiosError.ERR_NETWORK,
        config,
      );
    }
    // Unlike XMLHttpRequest, fetch can omit the office tool's refresh cookie.
    return getAdapter('fetch')({...config, withCredentials: false});
  },
});

// The navigator reads its first route from the URL, and preview-frame.html is not a route.
window.history.replaceState(null, '', '/app/');
// A phone's scroll bars take no width.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>* {scrollbar-width: none}</style>',
);

createRoot(document.getElementById('root')!).render(
  <App deviceServices={deviceServices} appServices={appServices} />,
);
