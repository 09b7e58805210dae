import type {ListParams, RouteTable} from '../../app/navigation/route.types';
import {CareListScreen} from './screens/CareListScreen';
import {
  CareEntryDetailScreen,
  ConditionEntryDetailScreen,
} from './screens/EntryDetailScreen';
import {LogConditionScreen} from './screens/LogConditionScreen';
import {RecordCareScreen} from './screens/RecordCareScreen';

export interface CareRouteParams {
  CareList: ListParams;
  RecordCare: {plantId?: string; customerId?: string};
  LogCondition: {plantId: string};
  CareEntryDetail: {entryId: string};
  ConditionEntryDetail: {entryId: string};
}

export const CARE_ROUTES: RouteTable<CareRouteParams> = {
  CareList: {path: 'care', component: CareListScreen},
  RecordCare: {path: 'care/new', component: RecordCareScreen},
  LogCondition: {path: 'care/conditions/new', component: LogConditionScreen},
  CareEntryDetail: {
    path: 'care/entries/:entryId',
    component: CareEntryDetailScreen,
  },
  ConditionEntryDetail: {
    path: 'care/conditions/:entryId',
    component: ConditionEntryDetailScreen,
  },
};
