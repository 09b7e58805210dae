import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {hasPermission, type Permission} from '@frondlet/core/permissions';
import type {IconName} from '../../shared/components';
import {useSession} from '../../shared/hooks/data';
import type {RouteTarget} from './route.types';

interface MenuEntry {
  icon: IconName;
  permission?: Permission;
}

const MENU_ENTRIES = {
  Overview: {icon: 'view-dashboard-outline'},
  PlantList: {icon: 'sprout-outline'},
  RentalList: {icon: 'truck-outline'},
  CareList: {icon: 'watering-can-outline'},
  More: {icon: 'dots-horizontal-circle-outline'},
  CustomerList: {icon: 'office-building-outline'},
  SpeciesList: {icon: 'leaf'},
  ConditionList: {icon: 'clipboard-check-outline'},
  Statistics: {icon: 'chart-bar', permission: 'statistics.read'},
  Billing: {icon: 'receipt-text-outline', permission: 'billing.manage'},
  UserList: {icon: 'account-multiple-outline', permission: 'users.manage'},
  OrganisationSettings: {
    icon: 'storefront-outline',
    permission: 'organisation.manage',
  },
  ConflictList: {icon: 'source-branch', permission: 'conflicts.resolveAny'},
  AuditLog: {icon: 'history', permission: 'auditLog.read'},
  DeletionRequestList: {
    icon: 'shield-account-outline',
    permission: 'deletionRequests.resolve',
  },
  Settings: {icon: 'cog-outline'},
  Import: {icon: 'file-import-outline', permission: 'data.import'},
  Export: {icon: 'file-export-outline', permission: 'data.export'},
  ChangePassword: {icon: 'lock-outline'},
  RequestDeletion: {icon: 'account-remove-outline'},
  About: {icon: 'information-outline'},
  RentOut: {icon: 'truck-delivery-outline'},
  ReturnRental: {icon: 'keyboard-return'},
  ReplacePlant: {icon: 'swap-horizontal'},
  RecordCare: {icon: 'watering-can-outline'},
  PlantCreate: {icon: 'sprout-outline'},
  ScanPlant: {icon: 'qrcode-scan'},
} satisfies Record<string, MenuEntry>;

export type MenuRouteName = keyof typeof MENU_ENTRIES;

export interface MenuItem {
  label: string;
  description: string;
  icon: IconName;
  link: RouteTarget;
}

/** Returns the items of `routeNames` that the user's role may open. */
export function useMenuItems(routeNames: readonly MenuRouteName[]): MenuItem[] {
  const {t} = useTranslation();
  const {role} = useSession().user;
  return useMemo(
    () =>
      routeNames.flatMap(name => {
        const {icon, permission}: MenuEntry = MENU_ENTRIES[name];
        return permission && !hasPermission(role, permission)
          ? []
          : {
              label: t(`navigation.items.${name}.label`),
              description: t(`navigation.items.${name}.description`),
              icon,
              link: {name} as RouteTarget,
            };
      }),
    [routeNames, role, t],
  );
}
