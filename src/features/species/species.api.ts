import type {
  SpeciesMergeRequest,
  SpeciesMergeResult,
} from '@frondlet/core/species';
import type {ApiClient} from '../../services/api/api.types';

export function mergeSpecies(
  api: ApiClient,
  speciesId: string,
  body: SpeciesMergeRequest,
): Promise<SpeciesMergeResult> {
  return api.requestJson({
    method: 'POST',
    path: `/species/${speciesId}/merge`,
    body,
  });
}
