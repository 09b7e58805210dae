import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RouteMenu} from '../../../app/navigation/RouteMenu';
import {Columns, Screen, Stack} from '../../../shared/components';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {ProfileSummary} from '../components/ProfileSummary';

const ADMINISTRATION_ROUTE_NAMES = [
  'UserList',
  'OrganisationSettings',
  'DeletionRequestList',
  'ConflictList',
  'AuditLog',
] as const;

const PHONE_MENUS = {
  records: ['CustomerList', 'SpeciesList', 'Statistics'],
  administration: [...ADMINISTRATION_ROUTE_NAMES, 'Billing'],
} as const;

const DESKTOP_MENUS = {
  records: ['SpeciesList', 'ConditionList', 'Statistics', 'Import', 'Export'],
  administration: ADMINISTRATION_ROUTE_NAMES,
} as const;

export function MoreScreen(): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  const menus = isDesktop ? DESKTOP_MENUS : PHONE_MENUS;
  return (
    <Screen title={t('navigation.items.More.label')}>
      {!isDesktop && <ProfileSummary />}
      <Columns>
        <RouteMenu
          title={t('navigation.groups.records')}
          routeNames={menus.records}
        />
        <Stack gap="lg">
          <RouteMenu
            title={t('navigation.groups.app')}
            routeNames={['Settings']}
          />
          <RouteMenu
            title={t('navigation.groups.administration')}
            routeNames={menus.administration}
          />
        </Stack>
      </Columns>
    </Screen>
  );
}
