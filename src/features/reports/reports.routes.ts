import type {
  ListParams,
  OfficeScreens,
  RouteTable,
} from '../../app/navigation/route.types';

export interface ReportRouteParams {
  ConditionList: ListParams;
  ConflictList: ListParams;
  AuditLog: ListParams;
}

export const REPORT_ROUTES: RouteTable<ReportRouteParams> = {};

export const OFFICE_SCREENS: OfficeScreens = {};
