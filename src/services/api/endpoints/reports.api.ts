import type {ReportCollection, ReportResponse} from '@frondlet/core/reports';
import type {ApiClient, QueryParameters} from '../api.types';

export function fetchReport<Row>(
  api: ApiClient,
  collection: ReportCollection,
  query: QueryParameters,
  signal?: AbortSignal,
): Promise<ReportResponse<Row>> {
  return api.requestJson({path: `/reports/${collection}`, query, signal});
}
