import type {NoParams, RouteTable} from '../../app/navigation/route.types';
import {AboutScreen} from './screens/AboutScreen';
import {MoreScreen} from './screens/MoreScreen';
import {SettingsScreen} from './screens/SettingsScreen';

export interface SettingsRouteParams {
  More: NoParams;
  Settings: NoParams;
  About: NoParams;
}

export const SETTINGS_ROUTES: RouteTable<SettingsRouteParams> = {
  More: {path: 'more', component: MoreScreen},
  Settings: {path: 'settings', component: SettingsScreen},
  About: {path: 'about', component: AboutScreen},
};
