import type {ApiClient, QueryParameters} from '../api.types';

export interface ReportPage<Row> {
  rows: Row[];
  totalCount: number;
  nextCursor?: string | null;
}

export function fetchReport<Row>(
  api: ApiClient,
  collection: string,
  query: QueryParameters,
  signal?: AbortSignal,
): Promise<ReportPage<Row>> {
  return api.requestJson({path: `/reports/${collection}`, query, signal});
}
