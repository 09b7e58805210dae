import type {LabelOptions} from '@frondlet/core/labels';
import type {SharedFile} from '../../services/device/device.types';
import type {ApiClient, QueryParameters} from '../../shared/hooks/data';

/** Plants by id, or by the query of GET /reports/plants and its totalCount. */
export type LabelSelection =
  | {plantIds: readonly string[]; filter?: undefined}
  | {plantIds?: undefined; filter: QueryParameters; plantCount: number};

export function downloadLabels(
  api: ApiClient,
  {plantIds, filter}: LabelSelection,
  options: LabelOptions,
): Promise<SharedFile> {
  return api.downloadFile({
    method: 'POST',
    path: '/labels',
    query: filter,
    body: {...options, plantIds},
  });
}
