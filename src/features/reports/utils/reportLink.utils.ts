import type {ReportCollection, ReportQuery} from '@frondlet/core/reports';
import type {RouteTarget} from '../../../app/navigation/route.types';

const LIST_ROUTE_NAMES = {
  plants: 'PlantList',
  rentals: 'RentalList',
  conditionEntries: 'ConditionList',
  customers: 'CustomerList',
  species: 'SpeciesList',
} as const;

export function createReportLink(
  collection: ReportCollection,
  query?: ReportQuery,
): RouteTarget {
  return collection === 'careEntries'
    ? {name: 'CareList', params: {...query, view: 'entries'}}
    : {name: LIST_ROUTE_NAMES[collection], params: query};
}
