import type {ListParams, RouteTable} from '../../app/navigation/route.types';

export interface CareRouteParams {
  CareList: ListParams;
  RecordCare: {plantId?: string; customerId?: string};
  LogCondition: {plantId: string};
  CareEntryDetail: {entryId: string};
  ConditionEntryDetail: {entryId: string};
}

export const CARE_ROUTES: RouteTable<CareRouteParams> = {};
