import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RouteMenu} from '../../../app/navigation/RouteMenu';
import {LanguageSwitch, Screen} from '../../../shared/components';
import {ProfileSummary} from '../components/ProfileSummary';
import {SignOutRow} from '../components/SignOutRow';
import {SyncSummaryCard} from '../components/SyncSummaryCard';

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen title={t('navigation.items.Settings.label')} width="form">
      <ProfileSummary />
      <SyncSummaryCard />
      <RouteMenu title={t('settings.data')} routeNames={['Export', 'Import']} />
      <RouteMenu title={t('navigation.groups.app')} routeNames={['About']}>
        <LanguageSwitch variant="menuRow" />
      </RouteMenu>
      <RouteMenu
        title={t('settings.account')}
        routeNames={['ChangePassword', 'RequestDeletion']}>
        <SignOutRow />
      </RouteMenu>
    </Screen>
  );
}
