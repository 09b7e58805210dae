import type {
  Language,
  Organisation,
  OrganisationFields,
} from '@frondlet/core/documents';
import type {OrganisationOptions} from '@frondlet/core/users';
import type {ApiClient} from '../api.types';

/** A key whose value is undefined clears that setting. */
export function updateOrganisation(
  api: ApiClient,
  changes: Partial<OrganisationFields>,
): Promise<Organisation> {
  return api.requestJson({
    method: 'PATCH',
    path: '/organisation',
    body: Object.fromEntries(
      Object.entries(changes).map(([name, value]) => [name, value ?? null]),
    ),
  });
}

export function fetchOrganisationOptions(
  api: ApiClient,
  language: Language,
): Promise<OrganisationOptions> {
  return api.requestJson({path: '/organisation/options', query: {language}});
}
